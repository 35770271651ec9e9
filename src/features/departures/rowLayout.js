import { space } from '../../config/theme';
import { dotted } from '../../format/words';

// Widths in points. Text is estimated, as measuring it would draw every row twice.
const CHARACTER_WIDTH = 5.9;
const TIME_WIDTH = 62 + space.md;
const ICON_BADGE_WIDTH = 36;
// A wider badge, such as a train operator's on a small phone, would squeeze the destination.
const MAX_BADGE_SHARE = 0.225;

const widthOf = (parts) => dotted(...parts.map(({ text }) => text)).length * CHARACTER_WIDTH;
const namedBadgeWidth = (name = '') => name.length * CHARACTER_WIDTH + 24;

function fitted(parts, room) {
  const lastExtra = parts.findLast((part) => part.isExtra);
  if (!lastExtra || widthOf(parts) <= room) return parts;
  return fitted(
    parts.filter((part) => part !== lastExtra),
    room,
  );
}

// Keeps a row's details to one line. The badge goes 'beside' the destination, or 'below' it, where a
// train operator's shrinks to an 'icon' sooner than push out the time or the platform.
export function rowLayout({ parts, line, badgeWidth, rowWidth }) {
  const room = rowWidth - 2 * space.lg - TIME_WIDTH;
  if (badgeWidth <= rowWidth * MAX_BADGE_SHARE) {
    return { badge: 'beside', parts: fitted(parts, room - badgeWidth - space.md) };
  }
  const roomAfterName = room - namedBadgeWidth(line.name);
  return line.mode === 'rail' && widthOf(parts) > roomAfterName
    ? { badge: 'icon', parts: fitted(parts, room - ICON_BADGE_WIDTH) }
    : { badge: 'below', parts: fitted(parts, roomAfterName) };
}

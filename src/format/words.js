export function plural(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function dotted(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function sentence(...parts) {
  return parts.filter(Boolean).join(', ');
}

export const OUTSIDE_COVERAGE = {
  title: 'Outside coverage area',
  text: 'Stopside covers England, Scotland and Wales.',
};

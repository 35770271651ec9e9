import { StyleSheet, View } from 'react-native';
import { Card, Tappable, Text } from '../../components';
import { colours, radius, space, tones } from '../../config/theme';
import { dotted, sentence } from '../../format/words';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AlertLines } from './AlertLines';
import { windowWords } from './alertPeriods';
import { AlertStanding } from './AlertStanding';
import { SEVERITIES } from './severities';
import { useOpenAlert } from './useOpenAlert';

const MOST_BADGES = 6;
// A title this short is often just a place, such as "Leeds, Elland Road".
const TERSE_TITLE_CHARACTERS = 40;

function gistOf({ title, description }) {
  if (title.length > TERSE_TITLE_CHARACTERS) return '';
  const rest = description.startsWith(title) ? description.slice(title.length) : description;
  const repeatsTitle = /^(\.|$)/.test(rest);
  return (repeatsTitle ? rest.slice(1) : description).replace(/\s+/g, ' ').trim();
}

function spokenLines(lines) {
  const names = lines.slice(0, MOST_BADGES).map((line) => line.name);
  const more = lines.length - names.length;
  return names.length > 0 && `affects ${sentence(...names)}${more > 0 ? ` and ${more} more` : ''}`;
}

// `stopName` is the stop that the rider is already looking at.
export function AlertCard({ alert, stopName, now, isUnread }) {
  const openAlert = useOpenAlert();
  const hasLargeText = useHasLargeText();
  const where = alert.stopNames
    ?.filter((name) => name !== stopName && !alert.title.includes(name))
    .join(' and ');
  const detail = dotted(where && `At ${where}`, gistOf(alert));
  const label = sentence(
    isUnread && 'Unread',
    `${SEVERITIES[alert.severity].word}: ${alert.title}`,
    where && `at ${where}`,
    spokenLines(alert.lines),
    windowWords(alert, now),
  );
  return (
    <Card style={styles.card}>
      <Tappable
        label={label}
        onPress={() => openAlert(alert)}
        style={[styles.face, { borderLeftColor: tones[alert.severity].colour }]}
      >
        <AlertStanding alert={alert} now={now}>
          {isUnread && <View style={styles.unread} />}
        </AlertStanding>
        <Text variant="heading" numberOfLines={hasLargeText ? 6 : 3}>
          {alert.title}
        </Text>
        {Boolean(detail) && (
          <Text
            variant="detail"
            colour={colours.muted}
            numberOfLines={hasLargeText ? 4 : 2}
            style={styles.detail}
          >
            {detail}
          </Text>
        )}
        <AlertLines lines={alert.lines} most={MOST_BADGES} />
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginBottom: space.sm },
  face: { borderLeftWidth: 4, padding: space.md, gap: space.sm },
  detail: { marginTop: -space.xs },
  unread: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colours.action },
});

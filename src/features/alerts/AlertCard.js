import { StyleSheet, View } from 'react-native';
import { Card, Tappable, Text } from '../../components';
import { colours, radius, space, tones } from '../../config/theme';
import { sentence } from '../../format/words';
import { AlertLines } from './AlertLines';
import { windowWords } from './alertPeriods';
import { AlertStanding } from './AlertStanding';
import { SEVERITIES } from './severities';

const MOST_BADGES = 6;

function spokenLines(lines) {
  const names = lines.slice(0, MOST_BADGES).map((line) => line.name);
  const more = lines.length - names.length;
  return names.length > 0 && `affects ${sentence(...names)}${more > 0 ? ` and ${more} more` : ''}`;
}

export function AlertCard({ alert, now, isUnread, onPress }) {
  const where = alert.stopNames?.filter((name) => !alert.title.includes(name)).join(' and ');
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
        onPress={onPress}
        style={[styles.face, { borderLeftColor: tones[alert.severity].colour }]}
      >
        <AlertStanding alert={alert} now={now}>
          {isUnread && <View style={styles.unread} />}
        </AlertStanding>
        <Text variant="heading" numberOfLines={3}>
          {alert.title}
        </Text>
        {Boolean(where) && (
          <Text variant="detail" colour={colours.muted}>
            At {where}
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
  unread: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colours.action },
});

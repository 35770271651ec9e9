import ExternalLink from 'lucide-react-native/icons/external-link';
import { StyleSheet, View } from 'react-native';
import { Button, Card, SectionLabel, Text } from '../../components';
import { colours, radius, space } from '../../config/theme';
import { toMs } from '../../format/time';
import { openLink } from '../../services/openLink';
import { AlertLines } from './AlertLines';
import { currentPeriod, dateAndTime, periodWords } from './alertPeriods';
import { AlertStanding } from './AlertStanding';
import { Prose } from './Prose';

function LinkButton({ url, label }) {
  const site = url.split(/[/?#]+/)[1].replace(/^www\./, '');
  return (
    <Button
      role="link"
      variant="secondary"
      small
      icon={ExternalLink}
      label={label ?? site}
      onPress={() => openLink(url)}
    />
  );
}

export function AlertDetails({ alert, now }) {
  const current = currentPeriod(alert, now);
  return (
    <>
      <View style={styles.story}>
        <AlertStanding alert={alert} now={now} />
        <Text role="heading" aria-level={2} variant="headline">
          {alert.title}
        </Text>
        <AlertLines lines={alert.lines} />
        {Boolean(alert.description) && alert.description !== alert.title && (
          <Prose text={alert.description} />
        )}
        {Boolean(alert.advice) && (
          <View style={styles.advice}>
            <Text variant="label" colour={colours.actionDeep}>
              Advice
            </Text>
            <Prose text={alert.advice} />
          </View>
        )}
        {alert.links.map((link) => (
          <LinkButton key={link.url} {...link} />
        ))}
        <Text variant="detail" colour={colours.muted}>
          {`Source: ${alert.source}\nUpdated ${dateAndTime(alert.updatedAt, now)}`}
        </Text>
      </View>
      <SectionLabel>When</SectionLabel>
      <Card padded style={styles.periods}>
        {alert.periods.map((period) => (
          <Text
            key={period.from}
            weight={period === current ? 'semibold' : 'regular'}
            colour={toMs(period.to) <= now ? colours.muted : colours.ink}
          >
            {periodWords(period, now)}
          </Text>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  story: { padding: space.lg, gap: space.md, backgroundColor: colours.surface },
  advice: {
    padding: space.md,
    gap: space.xs,
    borderRadius: radius.card,
    backgroundColor: colours.actionTint,
  },
  periods: { marginHorizontal: space.lg, gap: space.sm },
});

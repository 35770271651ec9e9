import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { badgeWidthFor, Card, EmptyState, LineBadge, ListRow, LoadingRows } from '../../components';
import { colours, space } from '../../config/theme';
import { lineOf } from '../../format/lineColours';
import { AlertCard } from '../alerts/AlertCard';
import { inOrder } from '../alerts/alertOrder';
import { emptyBoardWords } from './boardWords';
import { departureState } from './departureState';

function WorstAlert({ alerts = [], now }) {
  const [worst] = inOrder(alerts, now);
  if (!worst) return null;
  return (
    <View style={styles.alert}>
      <AlertCard alert={worst} now={now} />
    </View>
  );
}

export function EmptyBoard({ query, now, onOpen }) {
  const { next, alerts } = query.data;
  const { title, nextText, isOutOfDate, isInDoubt } = emptyBoardWords(query.data, now);

  if (isOutOfDate && !query.problem) return <LoadingRows label="Loading departures" />;
  if (isOutOfDate) {
    return (
      <EmptyState
        icon={Hourglass}
        tone="neutral"
        title={title}
        text="More will appear as soon as we can load them."
      />
    );
  }
  if (isInDoubt) {
    return (
      <EmptyState icon={TriangleAlert} tone="warning" title={title}>
        <WorstAlert alerts={alerts} now={now} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={Moon} title={title}>
      {nextText && (
        <Card style={styles.next}>
          <ListRow
            leading={
              <LineBadge
                line={lineOf(next)}
                width={badgeWidthFor([next.routeShortName])}
                maxFontSizeMultiplier={1.3}
              />
            }
            title={nextText}
            subtitle={`To ${next.headsign}`}
            chevron
            onPress={() => onOpen(departureState(next, now))}
          />
        </Card>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  alert: { alignSelf: 'stretch', marginHorizontal: -space.lg },
  next: { alignSelf: 'stretch', borderWidth: 1, borderColor: colours.hairline },
});

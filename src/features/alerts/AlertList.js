import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { SectionList, StyleSheet } from 'react-native';
import {
  ConnectionBar,
  LoadingRows,
  NoAnswer,
  Notice,
  retryOf,
  SectionLabel,
  Text,
} from '../../components';
import { colours, space } from '../../config/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { AlertCard } from './AlertCard';
import { coverageOf, uncoveredWords } from './alertCoverage';
import { COULD_NOT_CHECK, NoAlerts } from './NoAlerts';
import { useIsUnread } from './readAlerts';

// Sections of alerts, with what their `queries` could and could not check.
export function AlertList({ sections, queries, stopName, now }) {
  const isUnread = useIsUnread();
  const refetch = () => Promise.all(queries.map((query) => query.refetch()));
  const pull = usePullToRefresh(refetch);

  const withProblem = (kind) => queries.find((query) => query.problem === kind);
  const [offline, refused] = [withProblem('offline'), withProblem('refused')];
  const answered = queries.filter((query) => query.data && query !== refused);
  const coverage = coverageOf(answered.map((query) => query.data));
  const couldNotCheck = Boolean(offline || withProblem('failed')) || coverage.state === 'failed';
  const retry = retryOf({ refetch, isFetching: queries.some((query) => query.isFetching) });
  const hasAlerts = sections.length > 0;

  function renderEmpty() {
    // An earlier answer with no alerts in it is no all-clear for now.
    const isAwaited = (query) => !query.problem && (query.isLoading || query.isPrevious);
    if (!couldNotCheck && queries.some(isAwaited)) {
      return <LoadingRows label="Loading alerts" />;
    }
    if (refused && queries.length === 1) return <NoAnswer query={refused} subject="alerts" />;
    return <NoAlerts coverage={coverage} couldNotCheck={couldNotCheck} retry={retry} now={now} />;
  }

  return (
    <>
      {offline && <ConnectionBar query={offline} />}
      {hasAlerts && couldNotCheck && !offline && (
        <Notice
          tone="warning"
          icon={CircleAlert}
          text={COULD_NOT_CHECK}
          detail={`${coverage.failed ? `Those for ${coverage.failed}` : 'These'} may be out of date.`}
          action={retry}
        />
      )}
      <SectionList
        {...pull}
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        renderSectionHeader={({ section }) => <SectionLabel>{section.title}</SectionLabel>}
        renderItem={({ item }) => (
          <AlertCard alert={item} now={now} isUnread={isUnread(item)} stopName={stopName} />
        )}
        ListEmptyComponent={renderEmpty()}
        ListFooterComponent={
          hasAlerts &&
          Boolean(coverage.uncovered) && (
            <Text variant="detail" colour={colours.muted} centred style={styles.footnote}>
              {uncoveredWords(coverage)}
            </Text>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: space.lg },
  footnote: { padding: space.lg },
});

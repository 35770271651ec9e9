import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components';
import { space } from '../../config/theme';
import { lineColours } from '../../format/lineColours';
import { sentence } from '../../format/words';
import { useLastDefined } from '../../hooks/useLastDefined';
import { CallingAtPicker } from './CallingAtPicker';

// Fewer rows than this are taken in at a glance.
const BUSY_DEPARTURES = 6;

function CallingAtFilter({ stations, chosen, onChoose }) {
  const [isPicking, setIsPicking] = useState(false);

  function pick(station) {
    setIsPicking(false);
    onChoose(station);
  }

  return (
    <View style={[styles.filters, styles.single]}>
      <Chip
        icon={ListFilter}
        label={chosen ? `Calling at ${chosen.name}` : 'Calling at…'}
        filled={Boolean(chosen)}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <CallingAtPicker
          stations={stations}
          chosen={chosen}
          onPick={pick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

function LineChips({ lines, chosen, onChoose }) {
  // The chosen line keeps its chip after its last bus has gone.
  const choices =
    chosen && !lines.some(({ name }) => name === chosen.name) ? [chosen, ...lines] : lines;
  return (
    <>
      <Chip
        label="All"
        aria-label="All lines"
        selected={!chosen}
        onPress={() => onChoose(undefined)}
      />
      {choices.map((line) => {
        const isChosen = line.name === chosen?.name;
        return (
          <Chip
            key={line.name}
            label={line.name}
            dot={lineColours(line).fill}
            selected={isChosen}
            onPress={() => onChoose(isChosen ? undefined : line)}
          />
        );
      })}
    </>
  );
}

export function BoardFilters({ board, filter, onFilter, onCrossRoad }) {
  const { departures, lines = [], callingPoints, opposite } = board;
  const isBusyNow = departures.length >= BUSY_DEPARTURES && (callingPoints ?? lines).length > 1;
  // Once offered, a filter stays for the visit, or the rows would jump as the stop quietens.
  const isBusy = useLastDefined(isBusyNow || undefined);

  if (isBusy && callingPoints) {
    return (
      <CallingAtFilter
        stations={callingPoints}
        chosen={filter.callingAt}
        onChoose={(callingAt) => onFilter({ callingAt })}
      />
    );
  }
  if (!isBusy && !opposite) return null;

  const crossing = opposite && (
    <Chip
      icon={ArrowLeftRight}
      label="Stop opposite"
      aria-label={sentence('Stop opposite', opposite.name, opposite.indicator)}
      onPress={() => onCrossRoad(opposite)}
    />
  );
  return (
    <View style={styles.filters}>
      <ChipRow label="Filter by line" leading={crossing}>
        {isBusy && (
          <LineChips lines={lines} chosen={filter.line} onChoose={(line) => onFilter({ line })} />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { marginTop: -space.xs, paddingBottom: space.xs },
  single: { alignItems: 'flex-start', paddingHorizontal: space.lg },
});

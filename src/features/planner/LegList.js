import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineBadge, MODE_ICONS, Text } from '../../components';
import { colours, space } from '../../config/theme';
import { lineColours, lineOf } from '../../format/lineColours';
import { formatDuration } from '../../format/time';
import { dotted, plural } from '../../format/words';
import { useFormatDistance } from '../settings/useFormatDistance';
import { boardingPoint, isRide, isWalk, minutesBetween } from './legs';
import { RideTiming } from './RideTiming';
import { TimelinePlace, TimelineStretch } from './Timeline';

const durationOf = (leg) => formatDuration(Math.max(1, minutesBetween(leg.startTime, leg.endTime)));

// A walk, a change between two rides, or both.
function OnFoot({ walk, before, after }) {
  const formatDistance = useFormatDistance();
  const isChange = Boolean(before && after);
  const Icon = isChange ? ArrowRightLeft : MODE_ICONS.walk;
  const walking = walk && `Walk about ${formatDistance(walk.distance)} · ${durationOf(walk)}`;
  const spare =
    isChange && formatDuration(minutesBetween((walk ?? before).endTime, after.startTime));
  return (
    <TimelineStretch>
      <View style={styles.onFoot}>
        <Icon size={16} color={colours.muted} />
        <View style={styles.fill}>
          {isChange && <Text weight="medium">{`Change · ${spare} to spare`}</Text>}
          {walk && <Text colour={colours.muted}>{walking}</Text>}
        </View>
      </View>
    </TimelineStretch>
  );
}

function Ride({ ride, now }) {
  const colour = lineColours(lineOf(ride)).fill;
  return (
    <>
      <TimelinePlace
        time={ride.startTime}
        name={ride.fromName}
        detail={boardingPoint(ride)}
        below={colour}
      />
      <TimelineStretch colour={colour}>
        <View style={styles.wrapping}>
          <LineBadge line={lineOf(ride)} small withIcon />
          <Text weight="medium" style={styles.shrinking}>{`towards ${ride.headsign}`}</Text>
        </View>
        <Text variant="detail" colour={colours.muted}>
          {dotted(
            plural(ride.stopCount, 'stop'),
            durationOf(ride),
            ride.operatorName !== ride.routeShortName && ride.operatorName,
          )}
        </Text>
        <View style={styles.wrapping}>
          <RideTiming ride={ride} now={now} />
        </View>
      </TimelineStretch>
      <TimelinePlace
        time={ride.endTime}
        name={ride.toName}
        detail={ride.toIndicator}
        above={colour}
      />
    </>
  );
}

export function LegList({ legs, now }) {
  const [first, last] = [legs[0], legs.at(-1)];
  return (
    <View style={styles.list}>
      {isWalk(first) && <TimelinePlace time={first.startTime} name={first.fromName} />}
      {legs.map((leg, index) => {
        const [before, after] = [legs[index - 1], legs[index + 1]];
        if (isWalk(leg)) return <OnFoot key={index} walk={leg} before={before} after={after} />;
        return (
          <Fragment key={index}>
            {before && isRide(before) && <OnFoot before={before} after={leg} />}
            <Ride ride={leg} now={now} />
          </Fragment>
        );
      })}
      {isWalk(last) && <TimelinePlace time={last.endTime} name={last.toName} />}
      {legs.some(isWalk) && (
        <Text variant="detail" colour={colours.muted} style={styles.note}>
          Walks are approximate: the dotted lines show the direction, not the streets.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg },
  fill: { flex: 1 },
  shrinking: { flexShrink: 1 },
  onFoot: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrapping: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xxs,
  },
  note: { marginTop: space.lg },
});

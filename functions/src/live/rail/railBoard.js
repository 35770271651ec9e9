import { group, min } from 'd3-array';
import { asScheduled, SCHEDULED_GRACE_SECONDS } from '../../boards/scheduled.js';
import { MINUTE } from '../../time/london.js';
import { isFresh } from '../onDemand/forecasts.js';
import { pairNearest } from '../onDemand/pairNearest.js';
import { stationIndex } from '../onDemand/stationIndex.js';
import { UNLISTED } from './remarks.js';
import { extraRow, layOver } from './reportedRow.js';
import { WINDOW_MINUTES } from './stationReports.js';
import { timetabledTrains } from './timetabledTrains.js';

// A UID runs once a day, so the call nearest in time is the run that Darwin means, whichever day
// the timetable files it under. This allows for retiming, and for the repeated autumn hour.
const MOST_RETIMED = 90 * MINUTE;

function pairByUid(services, trains) {
  const runs = trains.flatMap((train) => train.uids.map((uid) => ({ uid, train })));
  const runsByUid = group(runs, ({ uid }) => uid);
  const trainsOf = ({ uid }) => runsByUid.get(uid)?.map(({ train }) => train) ?? [];
  return pairNearest(services, trainsOf, ({ call }, train) => {
    const seconds = Math.abs(call.booked - train.scheduledTime);
    return seconds <= MOST_RETIMED ? seconds : Infinity;
  });
}

const isShown = ({ isPassenger, call }) =>
  isPassenger && call.bookedDeparture && !call.isSuppressed && !call.hasLeft;

/** The rows that Darwin has not spoken of, without their platforms, which it may be hiding. */
function unreportedRows(trains, report, now) {
  const listedUntil = isFresh(report, now) ? report.completeUntil : 0;
  return trains.map((train) => {
    // The timetable knows nothing of bank holidays, nor of changes made since last night.
    const isMissing = train.mode === 'rail' && train.scheduledTime < listedUntil;
    train.platform = undefined;
    train.remark = isMissing ? UNLISTED : undefined;
    return asScheduled(train);
  });
}

/** A station's rows, each with its `onward` stops: Darwin's `report`, if any, over the timetable. */
export async function railRows({ timetable, stop, now, until }, report) {
  const services = report?.services ?? [];
  const from = min([now - SCHEDULED_GRACE_SECONDS, ...services.map(({ call }) => call.booked)]);
  const margin = services.length > 0 ? MOST_RETIMED : 0;
  const trains = await timetabledTrains(timetable, stop.id, from - margin, until + margin);
  const context = { stop, now, stations: services.length > 0 && (await stationIndex(timetable)) };

  const trainOf = pairByUid(services, trains);
  const reported = new Set(trainOf.values());
  const rows = [
    ...services
      .filter(isShown)
      .map((service) =>
        trainOf.has(service)
          ? layOver(trainOf.get(service), service, context)
          : extraRow(service, trains, context),
      ),
    ...unreportedRows(
      trains.filter((train) => !reported.has(train)),
      report,
      now,
    ),
  ];

  const withheldUntil = report?.isWithheld ? report.seenAt + WINDOW_MINUTES * MINUTE : 0;
  return rows.filter((row) => {
    const time = row.scheduledTime ?? row.expectedTime;
    return row.keepUntil >= now && time <= until && now > withheldUntil;
  });
}

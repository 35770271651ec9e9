import { DateTime } from 'luxon';
import { likelyRid } from '../../../functions/src/feeds/darwin.js';
import {
  DAY,
  dayToDate,
  HOUR,
  LONDON,
  londonDay,
  MINUTE,
  parseInstant,
} from '../../../functions/src/time/london.js';
import { railStations } from '../layout/railLines.js';
import { runsBetween } from './trackRuns.js';
import { OPERATOR, REASONS, trains } from './trains.js';

const PLATFORM_SHOWN_FROM = 45 * MINUTE;
const LISTED_AFTER_LEAVING = 2 * MINUTE;

const LIFT_NOTICE = {
  category: 'Station',
  severity: 'Normal',
  xhtmlMessage: '<p>The lift to platform 2 is out of order. Ask staff for the step-free route.</p>',
};

const inLondon = (instant) => DateTime.fromSeconds(instant, { zone: LONDON });

const timeFields = (times) =>
  Object.fromEntries(
    Object.entries(times).flatMap(([field, instant]) => [
      [field, instant ? inLondon(instant).toFormat("yyyy-MM-dd'T'HH:mm:ss") : undefined],
      [`${field}Specified`, Boolean(instant)],
    ]),
  );

const placeOf = ({ name, crs, tiploc }) => ({ locationName: name, crs, tiploc });
const lastCallOf = ({ calls, endsAt }) =>
  calls.find(({ station }) => station.crs === endsAt) ?? calls.at(-1);
const ridOf = ({ uid, startsAt }) => likelyRid(uid, londonDay(startsAt));

function locationOf(train, { station, seq, offset }, now) {
  const booked = train.startsAt + offset;
  const lastSeq = lastCallOf(train).seq;
  const isCancelled = Boolean(train.isCancelled) || seq > lastSeq;
  const arrival = !isCancelled && seq > 0 && booked + train.late - 30;
  const departure = !isCancelled && seq < lastSeq && booked + train.late;
  const isUnknown = train.isHeld && now < train.startsAt + train.late;
  const typeOf = (time) => (time <= now ? 'Actual' : isUnknown ? 'Delayed' : 'Forecast');
  const ifType = (type, time) => time && typeOf(time) === type && time;
  return {
    ...placeOf(station),
    isCancelled,
    platform: train.movedAt === station.crs ? '3' : train.platform,
    platformIsHidden: booked > now + PLATFORM_SHOWN_FROM,
    serviceIsSupressed: false,
    ...timeFields({
      sta: seq > 0 && booked,
      ata: ifType('Actual', arrival),
      eta: ifType('Forecast', arrival),
      std: seq < train.calls.length - 1 && booked,
      atd: ifType('Actual', departure),
      etd: ifType('Forecast', departure),
    }),
    arrivalType: arrival ? typeOf(arrival) : undefined,
    departureType: departure ? typeOf(departure) : undefined,
  };
}

const serviceOf = (train) => ({
  rid: ridOf(train),
  uid: train.uid,
  sdd: dayToDate(londonDay(train.startsAt)),
  operator: OPERATOR.name,
  operatorCode: OPERATOR.code,
  isPassengerService: true,
  cancelReason: train.cancelCode && { Value: train.cancelCode },
  delayReason: train.delayCode && { Value: train.delayCode },
});

export function railBoards({ now, operation, crs, time, query }) {
  const station = railStations.find((one) => one.crs === crs || one.tiploc === crs);
  if (!station) return undefined;
  const { numRows = 10, timeWindow = 120, services = 'P' } = query;
  const from = parseInstant(time);
  const until = from + timeWindow * MINUTE;

  const due = runsBetween(services === 'P' ? trains : [], from - HOUR, until)
    .map((train) => {
      const call = train.calls.find((one) => one.station === station);
      return { train, call, booked: train.startsAt + call.offset };
    })
    .filter(({ train, call, booked }) => {
      const isListed = booked <= until && booked + train.late >= from - LISTED_AFTER_LEAVING;
      return isListed && call !== train.calls.at(-1);
    })
    .sort((a, b) => a.booked - b.booked);

  const rows = due.slice(0, numRows).map(({ train, call }) => {
    const { locationName, crs, tiploc, ...times } = locationOf(train, call, now);
    const later = train.calls.slice(call.seq + 1);
    return {
      ...serviceOf(train),
      ...times,
      origin: [placeOf(train.calls[0].station)],
      destination: [placeOf(lastCallOf(train).station)],
      futureCancellation: Boolean(train.endsAt),
      subsequentLocations: operation.endsWith('WithDetails')
        ? later.map((next) => locationOf(train, next, now))
        : undefined,
    };
  });

  return {
    trainServices: rows.length > 0 ? rows : undefined,
    isTruncated: due.length > rows.length,
    generatedAt: inLondon(now).toISO(),
    locationName: station.name,
    crs: station.crs,
    nrccMessages: station.crs === 'WBX' ? [LIFT_NOTICE] : undefined,
    platformsAreHidden: false,
    servicesAreUnavailable: false,
  };
}

export function railServices({ now, rid }) {
  const train = runsBetween(trains, now - DAY, now + DAY).find((one) => ridOf(one) === rid);
  return (
    train && {
      ...serviceOf(train),
      serviceType: 'train',
      generatedAt: inLondon(now).toISO(),
      locations: train.calls.map((call) => locationOf(train, call, now)),
    }
  );
}

export const railReasons = () =>
  Object.entries(REASONS).map(([code, cause]) => ({
    code: Number(code),
    lateReason: `This train has been delayed by ${cause}`,
    cancReason: `This train has been cancelled because of ${cause}`,
  }));

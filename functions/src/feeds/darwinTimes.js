// Darwin gives London clock times with no offset, so each one in the repeated autumn hour has two readings.
import { DateTime } from 'luxon';
import { DAY, LONDON, londonDay, MINUTE, serviceDayStart } from '../time/london.js';

const MOST_EARLY = 10 * MINUTE;

function readingsOf(instant) {
  const day = londonDay(instant);
  const clocksGoBack = serviceDayStart(day) - serviceDayStart(day - 1) > DAY;
  if (!clocksGoBack) return [instant];
  return DateTime.fromSeconds(instant, { zone: LONDON })
    .getPossibleOffsets()
    .map((reading) => reading.toSeconds())
    .sort((a, b) => a - b);
}

const nearest = (instant, anchor) =>
  instant && readingsOf(instant).sort((a, b) => Math.abs(a - anchor) - Math.abs(b - anchor))[0];

// A train may be any amount late, but only a little early.
function firstFrom(instant, earliest) {
  if (!instant) return undefined;
  const readings = readingsOf(instant);
  return readings.find((reading) => reading >= earliest - MOST_EARLY) ?? readings.at(-1);
}

/** The call with its booked times read nearest to `anchor`, and the others to agree with them. */
export function settleTimes(call, { anchor, seenAt }) {
  const bookedArrival = nearest(call.bookedArrival, anchor);
  const bookedDeparture = nearest(call.bookedDeparture, anchor);
  const booked = bookedDeparture ?? bookedArrival ?? anchor;
  const earliest = (hasHappened) => (hasHappened ? booked : Math.max(booked, seenAt));
  return {
    ...call,
    booked,
    bookedArrival,
    bookedDeparture,
    arrival: firstFrom(call.arrival, earliest(call.hasArrived)),
    departure: firstFrom(call.departure, earliest(call.hasLeft)),
  };
}

/** The form in which Darwin takes a board's time. */
export const toDarwinTime = (instant) =>
  DateTime.fromSeconds(instant, { zone: LONDON }).toFormat("yyyyMMdd'T'HHmmss");

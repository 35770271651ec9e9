import { Router } from 'express';
import { z } from 'zod';
import { metresBetween } from '../geo/distance.js';
import { parseInput, Refusal } from '../middleware/refusals.js';
import { DAYS_BACK } from '../planner/graph.js';
import { londonDay, parseInstant } from '../time/london.js';
import { DAYS_AHEAD } from '../timetable/serviceDays.js';
import { requireBritain, stopId } from './inputs.js';

const ALREADY_THERE_METRES = 100;
const LONGEST_NAME = 200;

function degrees(most) {
  const error = `must be a number from ${-most} to ${most}`;
  return z.number({ error }).min(-most, { error }).max(most, { error });
}

// Clients commonly send null for what they leave out.
const optional = (schema) => schema.nullish().transform((value) => value ?? undefined);

const end = (defaultName) =>
  z.object(
    {
      lat: degrees(90),
      lon: degrees(180),
      name: optional(
        z
          .string({ error: 'must be text' })
          .trim()
          .max(LONGEST_NAME, { error: `may have ${LONGEST_NAME} characters at most` }),
      ).transform((name) => name || defaultName),
      stopId: optional(stopId),
    },
    { error: 'must be a place, with lat and lon' },
  );

function planRequest(clock) {
  const error = 'must be an ISO 8601 date and time';
  const daysAhead = (instant) => londonDay(instant) - londonDay(clock.now());
  const time = z
    .string({ error })
    .trim()
    .toUpperCase()
    // A date alone would silently mean midnight, and a time alone the server's own date.
    .regex(/^[\d-]{8,10}[T ]\d/, { error })
    .transform((text) => parseInstant(text.replace(' ', 'T')))
    .pipe(
      z
        .number({ error })
        .refine((instant) => daysAhead(instant) <= DAYS_AHEAD, {
          error: `must be today or within the next ${DAYS_AHEAD} days`,
        })
        .refine((instant) => daysAhead(instant) >= -DAYS_BACK, { error: 'is in the past' }),
    );
  return z
    .strictObject({
      from: end('Start'),
      to: end('Destination'),
      departAt: optional(time),
      arriveBy: optional(time),
    })
    .refine(({ departAt, arriveBy }) => departAt === undefined || arriveBy === undefined, {
      error: 'Give departAt or arriveBy, not both',
    });
}

export function planRoutes({ planner, clock }) {
  const schema = planRequest(clock);
  return Router().post('/plan', async (request, response) => {
    const wanted = parseInput(schema, request.body ?? {});
    requireBritain(wanted.from);
    requireBritain(wanted.to);
    if (metresBetween(wanted.from, wanted.to) <= ALREADY_THERE_METRES) {
      throw new Refusal(422, 'already_there', "You're already there");
    }
    response.json({ itineraries: await planner.plan(wanted) });
  });
}

import { Router } from 'express';
import { z } from 'zod';
import { badRequest, currentTimetable, notFound, parseInput } from '../middleware/refusals.js';
import { dateToDay, dayToDate, londonDay, toIso } from '../time/london.js';
import { DAYS_AHEAD } from '../timetable/serviceDays.js';
import { latParam, listParam, lonParam, numberParam, recordId, requireBritain } from './inputs.js';

const nearQuery = z.object({
  near: listParam(z.tuple([latParam, lonParam], { error: 'must be lat,lon' })),
  radius: numberParam(1, 5000).default(800),
});

const scheduleQuery = z.object({
  id: recordId,
  date: z.iso.date({ error: 'must be a date in the form YYYY-MM-DD' }).optional(),
});

const routeAnswer = (route) => ({
  id: route.id,
  shortName: route.shortName,
  longName: route.longName,
  mode: route.mode,
  operatorName: route.operatorName,
  operatorCode: route.operatorCode,
  colour: route.colour,
  directions: route.directions,
});

const directionAnswer = (direction) => ({
  ...direction,
  trips: direction.trips.map((trip) => ({ ...trip, departureTime: toIso(trip.departureTime) })),
});

/** In order of each route's nearest stop. */
async function routesAround(timetable, area) {
  const found = new Map();
  for (const { id, name, lat, lon, routeIds } of await timetable.stopsNear(area)) {
    if (routeIds.every((routeId) => found.has(routeId))) continue;
    for (const route of await timetable.routesAt(id)) {
      if (found.has(route.id)) continue;
      found.set(route.id, { ...routeAnswer(route), nearestStop: { id, name, lat, lon } });
    }
  }
  return [...found.values()];
}

export function routeRoutes({ timetables, clock }) {
  return Router()
    .get('/routes', async (request, response) => {
      const {
        near: [lat, lon],
        radius,
      } = parseInput(nearQuery, request.query);
      requireBritain({ lat, lon });
      const timetable = await currentTimetable(timetables);
      response.json({ routes: await routesAround(timetable, { lat, lon, radius }) });
    })

    .get('/routes/:id/schedule', async (request, response) => {
      const { id, date } = parseInput(scheduleQuery, { ...request.query, id: request.params.id });
      const today = londonDay(clock.now());
      const day = date ? dateToDay(date) : today;
      if (day < today || day > today + DAYS_AHEAD) {
        throw badRequest(
          `date: must be from ${dayToDate(today)} to ${dayToDate(today + DAYS_AHEAD)}`,
        );
      }
      const schedule = await (await currentTimetable(timetables)).schedule(id, day);
      if (!schedule) throw notFound('route');
      response.json({
        route: routeAnswer(schedule.route),
        date: dayToDate(day),
        directions: schedule.directions.map(directionAnswer),
      });
    });
}

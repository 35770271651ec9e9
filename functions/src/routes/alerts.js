import { Router } from 'express';
import { z } from 'zod';
import { createAlertLists } from '../alerts/serving/alertLists.js';
import { notFound, parseInput } from '../middleware/refusals.js';
import {
  latParam,
  listParam,
  lonParam,
  numberParam,
  recordId,
  requireBritain,
  stopIdList,
} from './inputs.js';

const circleQuery = z.object({
  lat: latParam,
  lon: lonParam,
  radius: numberParam(1, 50_000).default(5000),
});
const stopsQuery = z.object({
  stopIds: listParam(stopIdList).refine((ids) => ids.length > 0, { error: 'must name a stop' }),
  lat: z.never({ error: 'cannot be given with stopIds' }).optional(),
});
const alertInput = z.object({ id: recordId });

export function alertRoutes({ timetables, clock, ...parts }) {
  const lists = createAlertLists(parts);

  function parseQuestion(query) {
    if (query.stopIds !== undefined) return [lists.atStops, parseInput(stopsQuery, query)];
    const circle = parseInput(circleQuery, query);
    requireBritain(circle);
    return [lists.around, { circle }];
  }

  return Router()
    .get('/alerts', async (request, response) => {
      const [list, question] = parseQuestion(request.query);
      const timetable = await timetables.current();
      response.json(await list({ ...question, timetable, now: clock.now() }));
    })

    .get('/alerts/:id', async (request, response) => {
      const { id } = parseInput(alertInput, request.params);
      const alert = await lists.inFull({ id, now: clock.now() });
      if (!alert) throw notFound('alert');
      response.json({ alert });
    });
}

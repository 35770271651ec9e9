import { Router } from 'express';
import { z } from 'zod';
import { BOARD_ROWS } from '../boards/createBoards.js';
import { currentTimetable, notFound, parseInput } from '../middleware/refusals.js';
import { boardAnswer } from './answers.js';
import {
  latParam,
  listParam,
  lonParam,
  numberParam,
  requireBritain,
  stopId,
  stopIdList,
} from './inputs.js';

const MAX_PINS = 200;

const aroundQuery = z.object({
  lat: latParam,
  lon: lonParam,
  radius: numberParam(1, 10_000).default(800),
});

const boxQuery = z.object({
  bbox: listParam(
    z
      .tuple([lonParam, latParam, lonParam, latParam], { error: 'must be west,south,east,north' })
      .refine(([west, south, east, north]) => west < east && south < north, {
        error: 'west must be less than east, and south less than north',
      }),
  ),
});

const boardQuery = z.object({
  id: stopId,
  line: z.string().trim().max(60).optional(),
  callingAt: stopId.optional(),
});

const cardsQuery = z.object({
  stopIds: listParam(stopIdList),
  rows: numberParam(1, BOARD_ROWS).default(3),
});

function parseArea(query) {
  if (query.bbox === undefined) {
    const around = parseInput(aroundQuery, query);
    return { centre: around, find: (stops) => stops.stopsNear({ ...around, limit: MAX_PINS }) };
  }
  const [west, south, east, north] = parseInput(boxQuery, query).bbox;
  return {
    centre: { lat: (south + north) / 2, lon: (west + east) / 2 },
    find: (stops) => stops.stopsInBox({ west, south, east, north, limit: MAX_PINS }),
  };
}

export function stopRoutes({ timetables, boards, clock }) {
  return Router()
    .get('/stops/:id/departures', async (request, response) => {
      const query = parseInput(boardQuery, { ...request.query, id: request.params.id });
      const timetable = await currentTimetable(timetables);
      const stop = await timetable.stop(query.id);
      if (!stop) throw notFound('stop');
      const { line, callingAt } = query;
      const board = await boards.fullBoard({ timetable, stop, now: clock.now(), line, callingAt });
      response.json(boardAnswer(board));
    })

    .get('/stops', async (request, response) => {
      const { centre, find } = parseArea(request.query);
      const timetable = await currentTimetable(timetables);
      const now = clock.now();
      const found = await find(timetable);
      if (found.length === 0) requireBritain(centre);
      const withDepartures = async (stop) =>
        boardAnswer({ ...stop, ...(await boards.pin({ timetable, stop, now })) });
      response.json({ stops: await Promise.all(found.map(withDepartures)) });
    })

    .get('/departures', async (request, response) => {
      const { stopIds, rows } = parseInput(cardsQuery, request.query);
      const timetable = await currentTimetable(timetables);
      const now = clock.now();
      const stops = await Promise.all(stopIds.map((id) => timetable.stop(id)));
      const cards = await Promise.all(
        stops.filter(Boolean).map((stop) => boards.card({ timetable, stop, now, rows })),
      );
      response.json({
        boards: cards.map(boardAnswer),
        missing: stopIds.filter((_id, index) => !stops[index]),
      });
    });
}

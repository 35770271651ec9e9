import { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../middleware/refusals.js';
import { latParam, lonParam, requireBritain } from './inputs.js';

const error = 'must have 2 to 100 characters';

const searchQuery = z
  .object({
    q: z.string({ error }).trim().min(2, { error }).max(100, { error }),
    lat: latParam.optional(),
    lon: lonParam.optional(),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    error: 'lat and lon must be given together',
  });

export function searchRoutes({ search }) {
  return Router().get('/search', async (request, response) => {
    const { q, lat, lon } = parseInput(searchQuery, request.query);
    const near = lat === undefined ? undefined : { lat, lon };
    if (near) requireBritain(near);
    response.json({ results: await search.find(q, near) });
  });
}

import { Router } from 'express';
import { z } from 'zod';
import { currentTimetable, notFound, parseInput } from '../middleware/refusals.js';
import { tripAnswer, vehicleAnswer } from './answers.js';
import { recordId } from './inputs.js';

const tripInput = z.object({ tripId: recordId });

export function tripRoutes({ timetables, boards, alerts, clock }) {
  async function findJourney(input) {
    const { tripId } = parseInput(tripInput, input);
    const timetable = await currentTimetable(timetables);
    const now = clock.now();
    const journey = await boards.journey({ timetable, tripId, now });
    if (!journey) throw notFound('trip');
    return { ...journey, timetable, now };
  }

  return Router()
    .get('/trips/:tripId', async (request, response) => {
      const { trip, vehicle, feed, timetable, now } = await findJourney(request.params);
      response.json({
        trip: tripAnswer(trip),
        vehicle: vehicle ? vehicleAnswer(vehicle) : undefined,
        feed,
        alerts: await alerts.forTrip({ timetable, trip, now }),
      });
    })

    .get('/vehicles', async (request, response) => {
      const { vehicle } = await findJourney(request.query);
      response.json({ vehicles: vehicle ? [vehicleAnswer(vehicle)] : [] });
    });
}

import { least } from 'd3-array';
import { departureAt } from '../matching/runs.js';
import { journeyFor } from './journeys.js';

/** Where a journey calls at the stop twice, the call's time decides, or else its place in order. */
function seqOf(run, { stopId, order, time }) {
  const visits = run.path.stopIds.flatMap((id, seq) => (id === stopId ? seq : []));
  if (!time && !order) return visits;
  const gap = (seq) => Math.abs(time ? departureAt(run, seq) - time : seq + 1 - order);
  return least(visits, gap) ?? [];
}

/** The calls that are cancelled, or undefined for all. Operators may list only the ends of a journey. */
function cancelledSeqs(run, { missed, stillRuns }) {
  const seqs = missed.flatMap((call) => seqOf(run, call));
  const calls = run.path.stopIds.length;
  const fromStart = missed.length === 0 || missed[0].order === 1 || seqs.includes(0);
  const toEnd = missed.length <= 1 || missed.length >= calls || seqs.includes(calls - 1);
  return !stillRuns && fromStart && toEnd ? undefined : seqs;
}

/**
 * Replaces the cancellations with those of a good delivery. One that the feed drops because its
 * period has run out was not withdrawn, and so it stays.
 */
export function applyCancellations(fleet, { standing, withdrawn }, now) {
  for (const journey of fleet.journeys.values()) {
    const { situation, validUntil } = journey.cancellation ?? {};
    const hasRunOut = validUntil <= now;
    if (!hasRunOut || withdrawn.has(situation)) journey.cancellation = undefined;
  }

  const found = new Map();
  for (const { situation, validUntil, ...named } of standing) {
    const match = fleet.schedule.byDeparture(named);
    if (!match) continue;
    const journey = journeyFor(fleet, match);
    const seqs = cancelledSeqs(journey.run, named);
    if (seqs?.length === 0) continue;
    const earlier = found.get(journey) ?? { seqs: [] };
    found.set(journey, { situation, validUntil, seqs: seqs && earlier.seqs?.concat(seqs) });
  }
  for (const [journey, cancellation] of found) journey.cancellation = cancellation;
}

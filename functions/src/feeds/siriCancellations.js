import { codeAt, eachSiriRecord, instantAt, lineOf } from './siri.js';
import { elementsAt, textAt } from './xml.js';

const NOT_RUNNING = ['cancelled', 'noservice'];
const NOT_CALLING = ['notstopping', 'cancelled'];

const wordsAt = (element, ...names) =>
  elementsAt(element, ...names).map((found) => textAt(found)?.toLowerCase());

function toCall(call) {
  const conditions = wordsAt(call, 'CallCondition');
  return {
    stopId: codeAt(call, 'StopPointRef'),
    order: Number(textAt(call, 'Order')) || undefined,
    time: instantAt(call, 'AimedDepartureTime') ?? instantAt(call, 'AimedArrivalTime'),
    cancelled: conditions.some((word) => NOT_CALLING.includes(word)),
  };
}

function toCancellation(situation, journey) {
  const conditions = [
    ...wordsAt(situation, 'Consequences', 'Consequence', 'Condition'),
    ...wordsAt(journey, 'JourneyCondition'),
  ];
  if (conditions.includes('normalservice')) return [];

  const calls = elementsAt(journey, 'Calls', 'Call').map(toCall);
  const skipped = calls.filter((call) => call.cancelled);
  const saysCancelled = conditions.some((word) => NOT_RUNNING.includes(word));
  if (!saysCancelled && skipped.length === 0) return [];

  const first = calls.find((call) => call.order === 1);
  return {
    operator: codeAt(journey, 'Operator', 'OperatorRef'),
    line: lineOf(journey),
    originId:
      codeAt(journey, 'Origins', 'StopPointRef') ??
      codeAt(journey, 'Origins', 'AffectedStopPoint', 'StopPointRef') ??
      first?.stopId,
    originTime: instantAt(journey, 'OriginAimedDepartureTime') ?? first?.time,
    viaIds: calls.flatMap((call) => call.stopId ?? []),
    missed: skipped.map(({ stopId, order, time }) => ({ stopId, order, time })),
    // "Cancelled" is also said of part of a journey, which only its calls give away.
    stillRuns: !saysCancelled || (skipped.length > 0 && skipped.length < calls.length),
    validUntil: instantAt(situation, 'ValidityPeriod', 'EndTime'),
  };
}

/**
 * Reads a SIRI-SX delivery as `{ producedAt, standing, withdrawn }`: the cancellations in force, and
 * the ids of situations that cancel nothing now. A cancellation lists the calls that are marked
 * as `missed`, and has `stillRuns` when it says that the journey makes others.
 */
export async function parseSiriCancellations(chunks) {
  const latest = new Map();
  const producedAt = await eachSiriRecord(chunks, 'PtSituationElement', (situation) => {
    const number = textAt(situation, 'SituationNumber') ?? latest.size;
    const id = `${textAt(situation, 'ParticipantRef')} ${number}`;
    const version = Number(textAt(situation, 'Version') ?? 0);
    if (version < latest.get(id)?.version) return;

    const journeys = wordsAt(situation, 'Progress').includes('closed')
      ? []
      : elementsAt(situation, 'Affects', 'VehicleJourneys', 'AffectedVehicleJourney');
    const cancelled = journeys.flatMap((journey) => toCancellation(situation, journey));
    latest.set(id, { version, cancelled });
  });

  const standing = [];
  const withdrawn = new Set();
  for (const [situation, { cancelled }] of latest) {
    if (cancelled.length === 0) withdrawn.add(situation);
    for (const cancellation of cancelled) standing.push({ situation, ...cancellation });
  }
  return { producedAt, standing, withdrawn };
}

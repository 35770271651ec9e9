const MOST_NAMED_STOPS = 4;
const either = new Intl.ListFormat('en-GB', { type: 'disjunction' });

export const UNLISTED = 'Not on the live board, so it may not run';

/** Darwin's sentences all begin "This train has been", which a row has no room for. */
const brief = (reason) =>
  reason?.replace(/^This \w+ has been (\w)/, (_all, letter) => letter.toUpperCase());

function missedStops({ skipped, mayMissStops }) {
  if (skipped.length > MOST_NAMED_STOPS) return `Not calling at ${skipped.length} of its stops`;
  if (skipped.length > 0) return `Not calling at ${either.format(skipped.map(({ name }) => name))}`;
  return mayMissStops && 'Some stops are cancelled';
}

function division({ divides, dividesAt }) {
  if (!divides && !dividesAt) return undefined;
  return `Divides ${dividesAt ? `at ${dividesAt.name}` : 'on the way'}: check which part you need`;
}

/** What a list of later calls, each with `name` and `isCancelled`, says has changed. */
export function changesIn(calls) {
  const last = calls.findLastIndex((call) => !call.isCancelled);
  return {
    endsAt: last < calls.length - 1 ? calls[last] : undefined,
    insteadOf: calls.at(-1),
    skipped: calls.slice(0, Math.max(last, 0)).filter((call) => call.isCancelled),
    dividesAt: calls.find((call) => call.divides && !call.isCancelled),
  };
}

/** The words for a train, with what decides whether to board it first. */
export function remarkOn(service, changes, { isCancelled, isLate }) {
  const { endsAt, insteadOf } = changes;
  const sentences = isCancelled
    ? [brief(service.cancelReason)]
    : [
        endsAt && `Ends at ${endsAt.name}, not ${insteadOf.name}`,
        missedStops(changes),
        division(changes),
        isLate && brief(service.delayReason),
      ];
  return sentences.filter(Boolean).join('. ') || undefined;
}

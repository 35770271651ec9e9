import { useQueryClient } from '@tanstack/react-query';

// What `pick` finds in an answer that another screen fetched, so that this one opens with something to show.
export function useEarlierAnswer(pick) {
  for (const [, answer] of useQueryClient().getQueriesData({})) {
    const found = answer?.body && pick(answer.body);
    if (found) return { found, receivedAt: answer.receivedAt };
  }
  return {};
}

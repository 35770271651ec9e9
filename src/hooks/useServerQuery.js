import { hashKey, skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { paramsToSend } from '../services/coarsePositions';
import { readSavedAnswer, saveAnswer } from '../services/savedAnswers';
import { useIsInView } from './useIsInView';
import { useIsOffline } from './useIsOffline';
import { useLastDefined } from './useLastDefined';

const savedKey = (name) => ['saved', name];

// One GET for a screen. It is fetched, and polled if `everyMs` is given, only while the screen is in view,
// and its last answer stays through any failure.
//   keepPrevious  also keeps that answer while the path or parameters change
//   saveAs        keeps the answer on the device under this name, for use before the first fetch succeeds
export function useServerQuery({
  path,
  params,
  everyMs,
  staleMs,
  enabled = true,
  keepPrevious,
  saveAs,
}) {
  const { api, serverClock } = useServices();
  const isInView = useIsInView();
  const isOffline = useIsOffline();
  const queryKey = ['server', path, paramsToSend(params)];

  const query = useQuery({
    queryKey,
    queryFn: async ({ signal, client }) => {
      const answer = {
        body: await api.get(path, { params, signal }),
        receivedAt: serverClock.now(),
      };
      if (saveAs) {
        client.setQueryData(savedKey(saveAs), answer);
        // The copy is a convenience: a full disk must not spoil a good answer.
        saveAnswer(saveAs, answer).catch(() => {});
      }
      return answer;
    },
    enabled: enabled && isInView,
    refetchInterval: everyMs,
    ...(staleMs !== undefined && { staleTime: staleMs }),
  });
  const saved = useQuery({
    queryKey: savedKey(saveAs),
    queryFn: saveAs && enabled ? () => readSavedAnswer(saveAs) : skipToken,
    staleTime: 'static',
  });

  const previous = useLastDefined(query.data);
  const answer =
    query.data ?? (enabled ? saved.data : undefined) ?? (keepPrevious ? previous : undefined);

  // React Query forgets the error of a query with no data while it tries again, which would flash a spinner.
  const lastError = useLastDefined(query.error, hashKey(queryKey));
  const error = (query.isSuccess ? undefined : lastError) ?? undefined;
  const problem = isOffline && enabled ? 'offline' : error && (error.kind ?? 'failed');

  return {
    data: answer?.body,
    updatedAt: answer?.receivedAt,
    isPrevious: Boolean(answer) && !query.data,
    isLoading: enabled && !answer && (!problem || saved.isLoading),
    isFetching: query.isFetching,
    problem,
    error,
    refetch: query.refetch,
  };
}

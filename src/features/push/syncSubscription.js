import { z } from 'zod';
import { createDeviceStore, listOf } from '../../services/deviceStore';

// The server forgets a subscription that is not renewed for 90 days.
const RENEW_AFTER_MS = 7 * 24 * 3_600_000;

// `sentTokens` may have a subscription on the server: a call can arrive although its answer is lost.
const useSubscription = createDeviceStore('subscription', {
  sentTokens: listOf(z.string()),
  confirmed: z.object({ content: z.string(), at: z.number() }).nullable().catch(null),
});

// Makes the server hold just this subscription, or none if it has no token or no stops.
export async function syncSubscription(api, { token, stopIds }, now) {
  const wanted = token && stopIds.length > 0 ? token : null;
  const send = (body) => api.put('/alert-subscriptions', body);

  for (const old of useSubscription.getState().sentTokens.filter((sent) => sent !== wanted)) {
    useSubscription.setState({ confirmed: null });
    await send({ token: old, stopIds: [] }).catch((error) => {
      // A token that the server refuses never had a subscription.
      if (error.kind !== 'refused') throw error;
    });
    useSubscription.setState(({ sentTokens }) => ({
      sentTokens: sentTokens.filter((sent) => sent !== old),
    }));
  }
  if (!wanted) return;

  const content = [token, ...stopIds].join(' ');
  const { confirmed } = useSubscription.getState();
  if (confirmed?.content === content && now - confirmed.at < RENEW_AFTER_MS) return;
  useSubscription.setState({ sentTokens: [token], confirmed: null });
  await send({ token, stopIds });
  useSubscription.setState({ confirmed: { content, at: now } });
}

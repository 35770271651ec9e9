import axios from 'axios';
import { z } from 'zod';

const MAX_ANSWER_BYTES = 1_000_000;

const answerTo = (messages) =>
  z.object({ results: z.array(z.enum(['sent', 'dead', 'failed'])).length(messages.length) });

/** Posts each batch to the publisher's gateway. Throws when the whole batch went unanswered. */
export function createGatewaySender({ url, key, timeoutSeconds = 10 }) {
  return {
    async send(messages) {
      const signal = AbortSignal.timeout(timeoutSeconds * 1000);
      const { data } = await axios
        .post(
          url,
          { messages },
          {
            headers: key ? { Authorization: `Bearer ${key}` } : {},
            // A redirect would hand riders' tokens to another address.
            maxRedirects: 0,
            maxContentLength: MAX_ANSWER_BYTES,
            signal,
          },
        )
        .catch(({ response, code }) => {
          // Axios's own error holds the key and the tokens.
          const cause = response
            ? `HTTP ${response.status}`
            : signal.aborted
              ? 'no answer in time'
              : code;
          throw new Error(`The push gateway failed: ${cause}`);
        });
      const answer = answerTo(messages).safeParse(data);
      if (!answer.success) throw new Error('The push gateway gave no result for each message');
      return answer.data.results;
    },
  };
}

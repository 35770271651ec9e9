import { FeedError } from './download.js';

export function parseJson(bytes, feedName) {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    // The parser's own message quotes the body, and a refusal may quote our key.
    throw new FeedError(`${feedName} did not answer in JSON`);
  }
}

/** The dev push sender: it keeps each token's messages until the local PushService collects them. */
export function createPushInbox() {
  let waiting = [];
  return {
    async send(messages) {
      waiting = waiting.concat(messages);
      return messages.map(() => 'sent');
    },
    collect(token) {
      const collected = waiting.filter((message) => message.token === token);
      waiting = waiting.filter((message) => message.token !== token);
      return collected;
    },
  };
}

import { act } from '@testing-library/react-native';

function listeners() {
  const all = new Set();
  return {
    add(listener) {
      all.add(listener);
      return () => void all.delete(listener);
    },
    tell: (value) => act(async () => all.forEach((listener) => listener(value))),
  };
}

// `answer` is what the rider says to the system's prompt.
export function standInLocation({ permission, answer = 'granted', canAskAgain = true, position }) {
  const watchers = listeners();
  const failures = listeners();
  return {
    getPermission: async () => ({ status: permission, canAskAgain }),
    requestPermission: jest.fn(async () => ({ status: (permission = answer), canAskAgain })),
    openSettings: jest.fn(),
    watch: jest.fn((_options, onPosition, onError) => {
      const stops = [watchers.add(onPosition), failures.add(onError)];
      const firstFix = setTimeout(() => position && onPosition(position));
      return () => {
        clearTimeout(firstFix);
        stops.forEach((stop) => stop());
      };
    }),
    setPermission: (status) => (permission = status),
    moveTo: (point) => watchers.tell((position = { accuracy: 5, ...point })),
    fail: () => failures.tell(new Error('No fix')),
  };
}

export function standInPush() {
  const notifications = listeners();
  const tokens = listeners();
  let scheduled = 0;
  return {
    register: jest.fn(async () => 'token-0123456789abcdef'),
    requestPermission: jest.fn(async () => true),
    onNotification: notifications.add,
    onTokenChange: tokens.add,
    scheduleLocal: jest.fn(async () => `local-${++scheduled}`),
    cancelLocal: jest.fn(async () => {}),
    deliver: notifications.tell,
    changeToken: tokens.tell,
  };
}

// Makes a mocked system `addEventListener` keep its listeners. `wrap` shapes what it returns.
export function systemEvents(addEventListener, wrap) {
  const events = listeners();
  addEventListener.mockImplementation((...args) => wrap(events.add(args.at(-1))));
  return events;
}

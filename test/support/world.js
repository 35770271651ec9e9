import { createMemoryStore } from '../../dev/memoryStore.js';
import { startLocalBackend } from '../../dev/replay/localBackend.js';
import { createManualClock } from '../../dev/replay/manualClock.js';
import { parseInstant } from '../../functions/src/time/london.js';

/** A log that keeps its `entries` as `{ level, message, ...fields }`. */
export function createRecordingLog() {
  const entries = [];
  const record = (level) => (message, fields) => entries.push({ level, message, ...fields });
  return { entries, info: record('info'), warn: record('warn'), error: record('error') };
}

/**
 * The whole backend on a feed source that the test may change as it goes, stopped when test `t`
 * ends. Run its `jobs`, move it with `setTime`, and call it over HTTP. `newInstance` gives another
 * one with empty memory on the same store, clock and source.
 */
export async function startWorld(t, { at, source = {}, store = createMemoryStore(), ...parts }) {
  const clock = createManualClock(parseInstant(at));
  const log = createRecordingLog();
  const pushes = [];
  const pushSender = {
    async send(messages) {
      pushes.push(...messages);
      return messages.map(() => 'sent');
    },
  };
  const shared = { source, clock, store, log, pushSender, ...parts };
  t.after(() => store.close?.());

  async function newInstance(overrides) {
    const backend = await startLocalBackend({ ...shared, ...overrides });
    t.after(backend.close);
    return {
      ...shared,
      ...overrides,
      ...backend,
      pushes,
      newInstance,
      setTime: (time) => clock.set(parseInstant(time)),
      get: (path) => backend.ask({ path }),
      post: (path, body) => backend.ask({ method: 'POST', path, body }),
      put: (path, body) => backend.ask({ method: 'PUT', path, body }),
    };
  }
  return newInstance();
}

import { randomUUID } from 'node:crypto';

/**
 * Runs `work` unless another run holds the lease, in which case it gives undefined.
 * A killed run's lease lapses after `seconds`, so pass no less than the function's time-out.
 */
export async function withLease({ store, clock }, name, seconds, work) {
  const path = `leases/${name}`;
  const holder = randomUUID();
  const taken = await store.update(path, (lease) =>
    lease && lease.until > clock.now() ? undefined : { holder, until: clock.now() + seconds },
  );
  if (!taken) return undefined;
  try {
    return await work();
  } finally {
    await store.update(path, (lease) => (lease?.holder === holder ? null : undefined));
  }
}

// For one address on one instance. A mobile network puts thousands of riders behind one address,
// and a rider with the app open makes about six calls a minute.
export const CALLS_PER_MINUTE = { api: 12_000, finder: 3000, planner: 300 };

export const failuresOf = (sources) =>
  Object.entries(sources).flatMap(([name, { error }]) => (error ? `${name}: ${error}` : []));

/** An import publishes the sources that it could read. Failing afterwards gets the rest retried. */
export function requireEverySource(report) {
  const failures = failuresOf(report?.sources ?? {});
  if (failures.length > 0) throw new Error(failures.join('. '));
}

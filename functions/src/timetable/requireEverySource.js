/** An import publishes the sources that it could read. Failing afterwards gets the rest retried. */
export function requireEverySource(report) {
  const failed = Object.entries(report?.sources ?? {}).filter(([, source]) => source.error);
  if (failed.length > 0) {
    throw new Error(failed.map(([name, { error }]) => `${name}: ${error}`).join('. '));
  }
}

import { useState } from 'react';

// A list's refresh props. The spinner answers a pull only, since showing it for a poll would jolt the rows.
export function usePullToRefresh(refetch) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}

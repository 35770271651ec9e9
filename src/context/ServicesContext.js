import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { createApiClient } from '../services/apiClient';
import { createQueryClient } from '../services/queryClient';
import { createServerClock } from '../services/serverClock';
import { watchConnection } from '../services/watchConnection';

const ServicesContext = createContext(null);

function withServerAccess(services) {
  const serverClock = createServerClock(services.clock);
  const connection = createStore(() => ({ isOffline: false }));
  const api = createApiClient({ serverUrl: services.serverUrl, serverClock, connection });
  return { ...services, api, serverClock, connection };
}

// services/interfaces.md describes what an entry point hands in.
export function ServicesProvider({ services, children }) {
  const [all] = useState(() => withServerAccess(services));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const onRecovery = () =>
      queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
    return watchConnection({ api: all.api, connection: all.connection, onRecovery });
  }, [all, queryClient]);

  return (
    <ServicesContext value={all}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices() {
  return useContext(ServicesContext);
}

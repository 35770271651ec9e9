import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

export function useIsOffline() {
  return useStore(useServices().connection, (state) => state.isOffline);
}

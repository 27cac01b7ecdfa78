import { createContext, useContext } from 'react';
import type { Adapters } from '@/services/device/adapters';

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) {
    throw new Error('useAdapters requires an AppServicesProvider');
  }
  return adapters;
}

import { useState } from 'react';

import type { Renewal } from '@/types/api';

import { RenewalDialog } from './RenewalDialog';

export function useRenewalDialog() {
  const [renewal, setRenewal] = useState<Partial<Renewal>>();
  const dialog = renewal && <RenewalDialog renewal={renewal} onClose={() => setRenewal(undefined)} />;
  return { dialog, open: setRenewal };
}

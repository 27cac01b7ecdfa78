import { useState } from 'react';

import { listRenewals } from '@/database/queries/renewals';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { Renewal } from '@/types/api';

import { RenewalDialog } from './RenewalDialog';

/** Holds the state of a RenewalsCard in its screen, because rotation remounts a side panel. */
export function useRenewals() {
  const query = useLiveQuery(listRenewals);
  const [renewal, setRenewal] = useState<Partial<Renewal>>();
  const dialog = renewal && <RenewalDialog renewal={renewal} onClose={() => setRenewal(undefined)} />;
  return { cardProps: { query, onOpen: setRenewal }, dialog };
}

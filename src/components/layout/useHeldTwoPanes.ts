import { useState } from 'react';

import { useLayout } from '@/hooks/useLayout';

import { useHasOpenDialog } from '../overlay/dialogStack';

/**
 * Returns `hasTwoPanes`, which it holds at its last value while a dialog is open. With one pane SplitView unmounts its
 * detail, which would close a dialog that it owns and lose the typed text.
 */
export function useHeldTwoPanes(): boolean {
  const { hasTwoPanes } = useLayout();
  const hasOpenDialog = useHasOpenDialog();
  const [heldValue, setHeldValue] = useState(hasTwoPanes);
  if (!hasOpenDialog && heldValue !== hasTwoPanes) {
    setHeldValue(hasTwoPanes);
  }
  return heldValue;
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { requestConfirmation } from '@/components/overlay/confirmation';

/** Resolves to true if `isDirty` is false or the user agrees to discard the changes. Use it before closing a Dialog. */
export async function confirmDiscard(isDirty: boolean): Promise<boolean> {
  if (!isDirty) {
    return true;
  }
  return requestConfirmation({
    title: 'Discard your changes?',
    message: 'What you’ve changed here hasn’t been saved.',
    confirmLabel: 'Discard changes',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** Asks before the screen is removed while `isDirty`. Call `allowRemoval` after a save and before navigating away. */
export function useUnsavedChangesGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isRemovalAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmDiscard(!isRemovalAllowed.current)) {
      navigation.dispatch(data.action);
    }
  });

  function allowRemoval() {
    isRemovalAllowed.current = true;
  }

  return { allowRemoval };
}

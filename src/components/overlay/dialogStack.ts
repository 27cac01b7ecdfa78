import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

const useDialogStack = create<{ dialogIds: string[] }>(() => ({ dialogIds: [] }));

/** Registers the caller as an open dialog while it is mounted. Returns true if a later dialog covers it. */
export function useDialogRegistration(): boolean {
  const dialogId = useId();

  useLayoutEffect(() => {
    useDialogStack.setState(({ dialogIds }) => ({ dialogIds: [...dialogIds, dialogId] }));
    return () => useDialogStack.setState(({ dialogIds }) => ({ dialogIds: dialogIds.filter((id) => id !== dialogId) }));
  }, [dialogId]);

  return useDialogStack(({ dialogIds }) => dialogIds.slice(0, -1).includes(dialogId));
}

export function useHasOpenDialog(): boolean {
  return useDialogStack(({ dialogIds }) => dialogIds.length > 0);
}

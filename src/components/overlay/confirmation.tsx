import { useEffect } from 'react';
import { create } from 'zustand';

import { colors } from '@/styles/tokens';

import { Text } from '../Text';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationRequest extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

const useConfirmationStore = create<{ request: ConfirmationRequest | null }>(() => ({ request: null }));

function settleRequest(isConfirmed: boolean) {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}

/** Resolves to true if the user confirms, and to false if they cancel or another request replaces this one. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  settleRequest(false);
  return new Promise((resolve) => useConfirmationStore.setState({ request: { ...options, resolve } }));
}

export function ConfirmationHost() {
  const request = useConfirmationStore((state) => state.request);
  // A request must not outlive the session that made it.
  useEffect(() => () => settleRequest(false), []);

  if (!request) {
    return null;
  }
  return (
    <Dialog
      title={request.title}
      onClose={() => settleRequest(false)}
      footer={
        <DialogActions
          confirmLabel={request.confirmLabel}
          cancelLabel={request.cancelLabel}
          isDestructive={request.isDestructive}
          onConfirm={() => settleRequest(true)}
          onCancel={() => settleRequest(false)}
        />
      }
    >
      <Text color={colors.textMuted}>{request.message}</Text>
    </Dialog>
  );
}

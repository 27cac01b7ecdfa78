import { useState } from 'react';
import { Button } from '@/components/Button';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAuth } from '@/hooks/useAuth';
import { DeleteAccountDialog } from '@/screens/account/DeleteAccountDialog';

/** Sign-out and account deletion for a user without a membership. */
export function AccountExitButtons() {
  const { session, signOut } = useAuth();
  const signOutAction = useAsyncAction(signOut);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  return (
    <>
      <Button label="Sign out" variant="muted" onPress={signOutAction.run} />
      <Button label="Delete account" variant="muted" onPress={() => setIsDeleteDialogOpen(true)} />
      {isDeleteDialogOpen && session && (
        <DeleteAccountDialog session={session} onClose={() => setIsDeleteDialogOpen(false)} />
      )}
    </>
  );
}

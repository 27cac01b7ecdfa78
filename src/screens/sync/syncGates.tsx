import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { useSyncState } from '@/hooks/useSyncState';
import { useWorkspace } from '@/hooks/useWorkspace';
import { useSignOut } from '@/screens/account/useSignOut';
import { getErrorMessage } from '@/services/api/errorMessages';
import { colors } from '@/styles/tokens';

interface FirstSyncProgressProps {
  title: string;
  message: string;
  /** Rendered under the progress bar or the retry button. */
  action?: ReactNode;
}

function FirstSyncProgress({ title, message, action }: FirstSyncProgressProps) {
  const { syncScheduler } = useWorkspace();
  const fraction = useSyncState((state) => state.fraction);
  const isOnline = useSyncState((state) => state.isOnline);
  const lastError = useSyncState((state) => state.lastError);

  if (!isOnline || lastError !== null) {
    const reason = isOnline ? getErrorMessage(lastError) : 'Connect to the internet to finish. This only happens once.';
    return (
      <EmptyState title={title} message={reason}>
        <Button label="Try again" icon="refresh" variant="outline" onPress={() => syncScheduler.requestRun()} />
        {action}
      </EmptyState>
    );
  }
  return (
    <EmptyState title={title} message={message}>
      <View style={styles.progress}>
        <ProgressBar label={title} progress={fraction} />
      </View>
      {action}
    </EmptyState>
  );
}

function SignOutButton() {
  const signOut = useSignOut();
  return <Button label="Sign out" variant="muted" isLoading={signOut.isRunning} onPress={signOut.run} />;
}

/** Renders children once the setting and its recent records are on this device. */
export function FirstSyncGate({ children }: { children: ReactNode }) {
  const hasRecentRecords = useSyncState((state) => state.hasRecentRecords);
  if (hasRecentRecords) {
    return children;
  }
  return (
    <View style={styles.screen}>
      <FirstSyncProgress
        title="Fetching your records"
        message="After this, Wellies works without a signal too."
        action={<SignOutButton />}
      />
    </View>
  );
}

/** Renders children once every record is on this device, so that a bill or a report is never built from part of them. */
export function HistoryGate({ children }: { children: ReactNode }) {
  const hasHistory = useSyncState((state) => state.hasHistory);
  return hasHistory ? (
    children
  ) : (
    <FirstSyncProgress title="Fetching older records" message="This page needs all of them, so that it adds up." />
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background, flex: 1, justifyContent: 'center' },
  progress: { width: 260 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { paperTheme } from '@/styles/themes';

import { ActionMenuHost } from './overlay/actionMenu';
import { ConfirmationHost } from './overlay/confirmation';
import { useHasOpenDialog } from './overlay/dialogStack';
import { ToastHost } from './overlay/toast';

/** Provides the theme and hosts dialogs and toasts. Requires a SafeAreaProvider above it. */
export function UiProvider({ children }: { children: ReactNode }) {
  const hasOpenDialog = useHasOpenDialog();
  return (
    <>
      <PaperProvider theme={paperTheme}>
        <View aria-hidden={hasOpenDialog} collapsable={false} style={styles.content}>
          {children}
        </View>
        <ActionMenuHost />
        <ConfirmationHost />
      </PaperProvider>
      <ToastHost />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { paperTheme } from '@/styles/themes';

import { ActionMenuHost } from './overlay/actionMenu';
import { ConfirmationHost } from './overlay/confirmation';
import { useHasOpenDialog } from './overlay/dialogStack';
import { ToastHost } from './overlay/toast';

/** Provides the theme and keyboard tracking, and hosts dialogs and toasts. Requires a SafeAreaProvider above it. */
export function UiProvider({ children }: { children: ReactNode }) {
  const hasOpenDialog = useHasOpenDialog();
  return (
    <KeyboardProvider>
      <PaperProvider theme={paperTheme}>
        <View aria-hidden={hasOpenDialog} collapsable={false} style={styles.content}>
          {children}
        </View>
        <ActionMenuHost />
        <ConfirmationHost />
      </PaperProvider>
      <ToastHost />
    </KeyboardProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

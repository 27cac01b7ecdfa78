import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { paperTheme } from '@/styles/themes';

import { Icon, type IconName } from './Icon';
import { ActionMenuHost } from './overlay/actionMenu';
import { ConfirmationHost } from './overlay/confirmation';
import { useHasOpenDialog } from './overlay/dialogStack';
import { ToastHost } from './overlay/toast';

/** The Ionicons glyphs that replace the Material icons of the calendar, the only Paper component that shows any. */
const PAPER_ICON_NAMES: Record<string, IconName> = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
};

const PAPER_SETTINGS = {
  icon: ({ name }: { name: string }) => PAPER_ICON_NAMES[name] && <Icon name={PAPER_ICON_NAMES[name]} />,
};

/** Provides the theme and hosts dialogs and toasts. Requires a SafeAreaProvider above it. */
export function UiProvider({ children }: { children: ReactNode }) {
  const hasOpenDialog = useHasOpenDialog();
  return (
    <>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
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

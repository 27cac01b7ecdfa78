import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';
import { SyncBanner } from '@/screens/sync/SyncBanner';
import { colors } from '@/styles/tokens';

import { BottomTabBar } from './BottomTabBar';
import { TabRail } from './TabRail';
import type { TabItem } from './tabs';

interface TabShellProps {
  items: readonly TabItem[];
  hasPushedScreen: boolean;
  children: ReactNode;
}

/** Frames the selected tab with the rail or the bottom bar, and passes on only the safe-area insets that remain. */
export function TabShell({ items, hasPushedScreen, children }: TabShellProps) {
  const { isPhone } = useLayout();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasBottomBar = isPhone && !hasPushedScreen && !isKeyboardVisible;
  const bottomInset = hasBottomBar ? 0 : insets.bottom;
  const contentInsets = useMemo(() => ({ top: 0, right: 0, bottom: bottomInset, left: 0 }), [bottomInset]);

  return (
    <View style={[styles.shell, { paddingRight: insets.right, paddingTop: insets.top }]}>
      {!isPhone && <TabRail items={items} />}
      <View style={styles.content}>
        <SyncBanner />
        <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
        {hasBottomBar && <BottomTabBar items={items} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { backgroundColor: colors.header, flex: 1, flexDirection: 'row' },
  content: { backgroundColor: colors.background, flex: 1, overflow: 'hidden' },
});

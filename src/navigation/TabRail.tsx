import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/Illustration';
import { colors, sizes, spacing } from '@/styles/tokens';

import { TabButton } from './TabButton';
import type { TabItem } from './tabs';

export function TabRail({ items }: { items: readonly TabItem[] }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.rail, { paddingBottom: insets.bottom, paddingLeft: insets.left, width: sizes.rail + insets.left }]}
    >
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
        <View style={styles.logo}>
          <Logo width={46} />
        </View>
        <View role="tablist" aria-label="Main" style={styles.tabs}>
          {items.map((item) => (
            <TabButton key={item.label} {...item} style={[styles.tab, item.isPinnedToEnd && styles.pinnedTab]} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { backgroundColor: colors.header },
  content: { flexGrow: 1, paddingBottom: spacing.lg, paddingHorizontal: spacing.sm },
  logo: { alignItems: 'center', height: sizes.rail, justifyContent: 'center' },
  tabs: { flexGrow: 1, gap: spacing.xs + 2 },
  tab: { minHeight: 61 },
  pinnedTab: { marginTop: 'auto' },
});

import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { showActionMenu } from '@/components/overlay/actionMenu';
import { colors, spacing } from '@/styles/tokens';

import { TabButton } from './TabButton';
import type { TabItem } from './tabs';

const MAX_TAB_COUNT = 5;

export function BottomTabBar({ items }: { items: readonly TabItem[] }) {
  const insets = useSafeAreaInsets();
  const overflowItems = items.length > MAX_TAB_COUNT ? items.filter((item) => item.isSecondary) : [];

  return (
    <View role="tablist" aria-label="Main" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {items
        .filter((item) => !overflowItems.includes(item))
        .map((item) => (
          <TabButton key={item.label} {...item} style={styles.tab} />
        ))}
      {overflowItems.length > 0 && (
        <TabButton
          label="More"
          icon="grid"
          isSelected={overflowItems.some((item) => item.isSelected)}
          onPress={() => showActionMenu({ title: 'More', actions: overflowItems })}
          style={styles.tab}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.header, flexDirection: 'row', paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  tab: { flex: 1 },
});

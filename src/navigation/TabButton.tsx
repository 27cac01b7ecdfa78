import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radii, shadows, spacing } from '@/styles/tokens';
import { fonts } from '@/styles/typography';

import type { TabIconName } from './tabs';

interface TabButtonProps {
  label: string;
  icon: TabIconName;
  isSelected: boolean;
  onPress: () => void;
  useBadgeCount?: () => number;
  style?: StyleProp<ViewStyle>;
}

export function TabButton({ label, icon, isSelected, onPress, useBadgeCount = () => 0, style }: TabButtonProps) {
  const badgeCount = useBadgeCount();
  const color = isSelected ? colors.primary : colors.text;
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected, style]}
    >
      <View>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
        <View style={styles.badge}>
          <Badge count={badgeCount} />
        </View>
      </View>
      <Text
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={1.15}
        numberOfLines={1}
        style={!isSelected && styles.unselectedLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.tile, gap: spacing.xs, justifyContent: 'center', minHeight: 56 },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.raised },
  badge: { left: 17, position: 'absolute', top: -6 },
  unselectedLabel: { fontFamily: fonts.semiBold },
});

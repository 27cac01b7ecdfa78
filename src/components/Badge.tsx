import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/styles/tokens';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing when `count` is 0. */
export function Badge({ count }: { count: number }) {
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Text variant="captionStrong" color={colors.textInverse} maxFontSizeMultiplier={1.3}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    backgroundColor: colors.badge,
    borderRadius: radii.pill,
    justifyContent: 'center',
    minHeight: 20,
    minWidth: 20,
    paddingHorizontal: spacing.xs + 1,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/styles/tokens';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  hint?: string;
  action?: ReactNode;
}

export function SectionHeader({ title, hint, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text variant="subheading" role="heading" style={styles.text}>
        {title}
      </Text>
      {hint !== undefined && (
        <Text variant="bodySmall" color={colors.textMuted} style={styles.text}>
          {hint}
        </Text>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
  text: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/styles/tokens';

import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  /** Displayed, muted, when `value` is empty. */
  placeholder?: string;
}

export function ValueRow({ label, value, placeholder }: ValueRowProps) {
  return (
    <View style={styles.row}>
      <Text variant="bodySmall" color={colors.textMuted} style={styles.text}>
        {label}
      </Text>
      <Text
        variant={value ? 'label' : 'bodySmall'}
        color={value ? colors.text : colors.textMuted}
        align="right"
        style={styles.text}
      >
        {value || placeholder}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, justifyContent: 'space-between' },
  text: { flexShrink: 1 },
});

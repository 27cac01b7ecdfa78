import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/styles/tokens';

import { Text } from './Text';

export function ValueRow({ label, value }: { label: string; value: string }) {
  return (
    <View style={styles.row}>
      <Text variant="bodySmall" color={colors.textMuted} style={styles.text}>
        {label}
      </Text>
      <Text variant="label" align="right" style={styles.text}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, justifyContent: 'space-between' },
  text: { flexShrink: 1 },
});

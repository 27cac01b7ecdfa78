import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tileColors, type Color } from '@/styles/tokens';

import { Text } from './Text';

export interface Bar {
  label: string;
  value: number;
  /** The formatted `value`. */
  valueText: string;
  color?: Color;
}

/** Horizontal bars, scaled to the largest value. Every value is also shown as text. */
export function BarChart({ bars }: { bars: readonly Bar[] }) {
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <View style={styles.chart}>
      {bars.map(({ label, value, valueText, color = tileColors.teal }) => (
        <View key={label} accessible style={styles.item}>
          <View style={styles.labels}>
            <Text variant="caption" color={colors.textMuted} style={styles.label}>
              {label}
            </Text>
            <Text variant="captionStrong">{valueText}</Text>
          </View>
          <View style={styles.track}>
            <View
              style={[styles.bar, { backgroundColor: color, width: `${(Math.max(value, 0) / maxValue) * 100}%` }]}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  item: { gap: spacing.xs },
  labels: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  track: { backgroundColor: colors.border, borderRadius: radii.pill },
  bar: { borderRadius: radii.pill, height: spacing.sm },
});

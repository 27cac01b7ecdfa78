import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/**
 * A status or tag. It is as wide as its label inside a Row, and stretches inside a column. The label is truncated after
 * `lineCount` lines.
 */
export function Chip({ label, tone, icon, lineCount = 1 }: ChipProps & { lineCount?: number }) {
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="captionStrong" color={text} numberOfLines={lineCount} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: radii.tile,
    flexDirection: 'row',
    flexShrink: 1,
    gap: 5,
    maxWidth: '100%',
    minHeight: 25,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});

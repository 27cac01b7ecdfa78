import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, sizes, spacing } from '@/styles/tokens';
import type { FigureLink } from './useFigureLink';

export function FigureRow({ label, link, leading }: { label: string; link: FigureLink; leading?: ReactNode }) {
  return (
    <Touchable aria-label={`${label}, ${link.amount}`} onPress={link.open} style={styles.row}>
      {leading}
      <Text variant="bodySmall" color={colors.textMuted} style={styles.label}>
        {label}
      </Text>
      <Text variant="label">{link.amount}</Text>
      <Icon name="chevron-forward" size={16} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, minHeight: sizes.touchTarget },
  label: { flex: 1 },
});

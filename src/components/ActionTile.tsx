import { StyleSheet } from 'react-native';

import { radii, shadows, spacing, tileColors } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionTileProps {
  label: string;
  icon: IconName;
  color: keyof typeof tileColors;
  onPress: () => void;
}

export function ActionTile({ label, icon, color, onPress }: ActionTileProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.tile, { backgroundColor: tileColors[color] }]}>
      <Icon name={icon} size={26} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: radii.tile,
    boxShadow: shadows.card,
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: 74,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});

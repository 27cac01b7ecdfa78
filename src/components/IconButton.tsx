import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, tones, type Color } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { color: colors.text, backgroundColor: colors.transparent },
  filled: { color: tones.grey.text, backgroundColor: tones.grey.fill },
  soft: { color: colors.primary, backgroundColor: colors.primarySoft },
  primary: { color: colors.textInverse, backgroundColor: colors.primary },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: Color;
  isRound?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  isRound,
  style,
  ...touchableProps
}: IconButtonProps) {
  const { color: variantColor, backgroundColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor }, isRound && styles.round, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={color ?? variantColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.button,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  round: { borderRadius: radii.pill },
});

import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, tones, type Color } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: colors.textInverse, style: { backgroundColor: colors.primary } },
  outline: {
    color: colors.primary,
    style: { backgroundColor: colors.surface, borderColor: colors.accent, borderWidth: 1 },
  },
  soft: { color: colors.primary, style: { backgroundColor: colors.primarySoft } },
  surface: { color: colors.primary, style: { backgroundColor: colors.surface } },
  text: { color: colors.primary, style: { paddingHorizontal: spacing.md } },
  muted: { color: colors.textMuted, style: {} },
  dashed: {
    color: colors.primary,
    style: { borderColor: colors.header, borderStyle: 'dashed', borderWidth: 2, paddingHorizontal: spacing.sm },
  },
  danger: { color: colors.textInverse, style: { backgroundColor: colors.danger } },
  dangerSoft: { color: tones.red.text, style: { backgroundColor: tones.red.fill } },
} as const satisfies Record<string, { color: Color; style: ViewStyle }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'large';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when several buttons share one label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps) {
  const { color, style: variantStyle } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, size === 'large' && styles.large, variantStyle, style]}
    >
      {isLoading && <ActivityIndicator color={color} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <Text variant={size === 'large' ? 'bodyStrong' : 'label'} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.button,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
  },
  large: { minHeight: sizes.largeButton, paddingHorizontal: spacing.xl },
  label: { flexShrink: 1 },
});

import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/styles/tokens';

import { Icon } from '../Icon';
import { Text } from '../Text';

export interface FieldFrameProps {
  label: string;
  /** Leaves `label` to screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) {
    return null;
  }
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={16} color={colors.danger} />
      <Text variant="captionStrong" color={colors.danger} style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

/** Puts a label above a control, and its error or hint below. The control carries its own accessibility label. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  style,
  children,
  ref,
}: FieldFrameProps & { children: ReactNode; ref?: Ref<View> }) {
  return (
    <View ref={ref} collapsable={false} style={[styles.frame, style]}>
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      <FieldError message={errorMessage} />
      {!errorMessage && hint !== undefined && (
        <Text variant="caption" color={colors.textMuted}>
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The outline that text inputs and selects share. An inset shadow does not move the content, as a wider border would. */
export const fieldStyles = StyleSheet.create({
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderRadius: radii.field,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + 2,
    paddingHorizontal: spacing.md + 2,
  },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
});

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  error: { flexDirection: 'row', gap: spacing.xs, paddingTop: 2 },
  errorText: { flex: 1, minWidth: 0 },
});

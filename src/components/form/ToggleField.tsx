import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/styles/tokens';

import { Checkbox } from '../Checkbox';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { FieldBinding } from './fieldBinding';
import { FieldError } from './FieldFrame';

interface ToggleRowProps {
  label: string;
  description?: string;
  role?: 'switch' | 'checkbox';
  /** Rendered before the label, such as an Avatar. */
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A switch or checkbox whose whole row is the touch target. */
export function ToggleRow({
  label,
  description,
  role = 'switch',
  leading,
  value,
  onChange,
  isDisabled,
}: ToggleRowProps) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {role === 'checkbox' && <Checkbox isChecked={value} />}
      {leading}
      <View style={styles.text}>
        <Text variant="label">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color={colors.textMuted}>
            {description}
          </Text>
        )}
      </View>
      {role === 'switch' && (
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb}>{value && <Icon name="checkmark" size={16} color={colors.primary} />}</View>
        </View>
      )}
    </Touchable>
  );
}

export function ToggleField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FieldBinding<Values, Output> & Omit<ToggleRowProps, 'value' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <ToggleRow value={field.value} onChange={field.onChange} {...rowProps} />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  track: { backgroundColor: colors.inputBorder, borderRadius: radii.pill, padding: 3, width: 50 },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
    height: 24,
    justifyContent: 'center',
    width: 24,
  },
});

import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/styles/tokens';

import { Icon } from './Icon';
import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  option: Option<unknown>;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

function ChoiceChip({ option, role, isSelected, onPress }: ChoiceChipProps) {
  const color = isSelected ? colors.textInverse : colors.text;
  const icon = isSelected && role === 'checkbox' && !option.leading ? 'checkmark' : option.icon;
  return (
    <Touchable role={role} aria-label={option.label} aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, option.leading !== undefined && styles.withLeading, isSelected && styles.selected]}>
        {option.leading}
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="labelMedium" color={color} style={styles.label}>
          {option.label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChoiceChipsProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceChips<Value>({ label, options, value, onChange }: ChoiceChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <ChoiceChip
          key={String(option.value)}
          option={option}
          role="radio"
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface MultiChoiceChipsProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChoiceChips<Value>({ label, options, values, onChange }: MultiChoiceChipsProps<Value>) {
  function toggleValue(toggledValue: Value) {
    onChange(
      values.includes(toggledValue) ? values.filter((value) => value !== toggledValue) : [...values, toggledValue],
    );
  }

  return (
    <View role="group" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <ChoiceChip
          key={String(option.value)}
          option={option}
          role="checkbox"
          isSelected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  target: { maxWidth: '100%', minWidth: sizes.touchTarget, paddingVertical: spacing.xs },
  chip: {
    alignItems: 'center',
    backgroundColor: colors.border,
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.xs + 2,
    justifyContent: 'center',
    minHeight: sizes.touchTarget - spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  withLeading: { paddingLeft: spacing.sm },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { colors, radii } from '@/styles/tokens';

interface PeriodStepperProps {
  /** Completes the buttons' labels, as in "Previous month". */
  periodName: string;
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
}

export function PeriodStepper({ periodName, label, value, minimum, maximum, onChange }: PeriodStepperProps) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${periodName}`}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="label" align="center" aria-live="polite" style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={`Next ${periodName}`}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.button,
    borderWidth: 1,
    flexDirection: 'row',
  },
  label: { minWidth: 68 },
});

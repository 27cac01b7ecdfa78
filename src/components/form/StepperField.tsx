import { useController, type FieldValues } from 'react-hook-form';

import { colors } from '@/styles/tokens';

import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

type StepperFieldProps<Values extends FieldValues, Output> = TextFieldProps<Values, Output> & {
  limits: { minimum: number; maximum: number };
};

/** An integer that can be typed or stepped. The form value is its text. */
export function StepperField<Values extends FieldValues, Output>({
  limits,
  ...fieldProps
}: StepperFieldProps<Values, Output>) {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const currentValue = Number.parseInt(field.value, 10) || 0;

  function addToValue(step: number) {
    field.onChange(String(Math.min(Math.max(currentValue + step, limits.minimum), limits.maximum)));
  }

  return (
    <TextField
      inputMode="numeric"
      isCentered
      selectTextOnFocus
      leadingButton={
        <IconButton
          icon="remove-circle"
          label={`Decrease ${fieldProps.label.toLowerCase()}`}
          color={colors.primary}
          isDisabled={currentValue <= limits.minimum}
          onPress={() => addToValue(-1)}
        />
      }
      trailingButton={
        <IconButton
          icon="add-circle"
          label={`Increase ${fieldProps.label.toLowerCase()}`}
          color={colors.primary}
          isDisabled={currentValue >= limits.maximum}
          onPress={() => addToValue(1)}
        />
      }
      {...fieldProps}
    />
  );
}

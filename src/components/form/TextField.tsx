import { useController, type FieldValues } from 'react-hook-form';

import type { FieldBinding } from './fieldBinding';
import { Input, type InputProps } from './Input';

export type TextFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<InputProps, 'value' | 'onChangeText' | 'errorMessage' | 'ref'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  onBlur,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      ref={ref}
      value={value}
      errorMessage={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  return <TextField icon="mail-outline" inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function MoneyField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  return <TextField prefix="£" inputMode="decimal" selectTextOnFocus {...props} />;
}

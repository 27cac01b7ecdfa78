import type { FieldValues } from 'react-hook-form';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';

export function CodeField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  return (
    <TextField
      icon="key-outline"
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  return (
    <PasswordField
      autoComplete="new-password"
      hint={`At least ${SCHEMA_LIMITS.Password.minLength} characters.`}
      {...props}
    />
  );
}

import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Binds a field to react-hook-form. `Values` holds what the user typed, and `Output` what the schema parsed. */
export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

import { useController, type FieldValues } from 'react-hook-form';

import { parseTime } from '@/domain/time/parseTime';

import { TextField, type TextFieldProps } from './TextField';

/** A typed time, such as "830" or "8.30", that is rewritten as HH:mm on blur. */
export function TimeField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <TextField
      icon="time-outline"
      inputMode="decimal"
      placeholder="hh:mm"
      selectTextOnFocus
      onBlur={() => field.onChange(parseTime(field.value) ?? field.value)}
      {...props}
    />
  );
}

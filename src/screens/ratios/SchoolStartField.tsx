import type { FieldValues } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import type { FieldBinding } from '@/components/form/fieldBinding';

export function SchoolStartField<Values extends FieldValues, Output>(binding: FieldBinding<Values, Output>) {
  return (
    <DateField
      {...binding}
      label="Started school (optional)"
      hint="Their first full school day, even if it’s still to come. It can change how they count in your ratios."
    />
  );
}

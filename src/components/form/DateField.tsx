import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { formatDate } from '@/domain/time/formatDate';
import { parseTypedDate } from '@/domain/time/parseTypedDate';
import { colors } from '@/styles/tokens';

import { IconButton } from '../IconButton';
import { CalendarDialog, type DateLimits } from './CalendarDialog';
import type { FieldBinding } from './fieldBinding';
import type { FieldFrameProps } from './FieldFrame';
import { Input, type InputProps } from './Input';

interface DateInputProps extends FieldFrameProps, DateLimits, Pick<InputProps, 'ref'> {
  /** yyyy-MM-dd, or the typed text while that is not a date. */
  value: string;
  onChange: (value: string) => void;
}

/** A date that can be typed or picked. `minDate` and `maxDate` limit the calendar only; the schema checks typed dates. */
export function DateInput({ value, onChange, minDate, maxDate, ...inputProps }: DateInputProps) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const date = parseTypedDate(value);
  const isTypedTextCurrent = typedText !== null && (parseTypedDate(typedText) ?? typedText) === value;
  const formattedText = date ? formatDate(date, 'year') : value;

  return (
    <>
      <Input
        autoCorrect={false}
        inputMode="decimal"
        placeholder="dd.mm.yyyy"
        selectTextOnFocus
        value={isTypedTextCurrent ? typedText : formattedText}
        onChangeText={(text) => {
          setTypedText(text);
          onChange(parseTypedDate(text) ?? text);
        }}
        onBlur={() => setTypedText(null)}
        leadingButton={
          <IconButton
            icon="calendar-outline"
            label="Open calendar"
            color={colors.primary}
            onPress={() => setIsCalendarOpen(true)}
          />
        }
        {...inputProps}
      />
      {isCalendarOpen && (
        <CalendarDialog
          title={inputProps.label}
          date={date}
          minDate={minDate}
          maxDate={maxDate}
          onClose={() => setIsCalendarOpen(false)}
          onSelect={(selectedDate) => {
            setIsCalendarOpen(false);
            onChange(selectedDate);
          }}
        />
      )}
    </>
  );
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldBinding<Values, Output> & FieldFrameProps & DateLimits) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <DateInput ref={ref} value={value} onChange={onChange} errorMessage={fieldState.error?.message} {...inputProps} />
  );
}

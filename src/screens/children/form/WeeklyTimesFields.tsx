import {
  useFieldArray,
  useFormState,
  useWatch,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { MultiChoiceChips } from '@/components/ChoiceChips';
import { FieldError } from '@/components/form/FieldFrame';
import { TimeField } from '@/components/form/TimeField';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import {
  copyWeekdayTimes,
  getShortWeekdayName,
  getWeekdayName,
  listBookedWeekdays,
  setBookedWeekdays,
  WEEKDAYS,
} from '@/domain/child/bookings';
import { useLayout } from '@/hooks/useLayout';
import { colors, sizes, spacing } from '@/styles/tokens';
import type { Booking } from '@/types/api';

const WEEKDAY_OPTIONS = WEEKDAYS.map((weekday) => ({ value: weekday, label: getShortWeekdayName(weekday) }));

interface WeeklyTimesFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** A top-level array of bookings. */
  name?: FieldPathByValue<Values, Booking[]>;
  /** Tells apart the accessibility labels of two instances in one form, such as "Holiday ". */
  labelPrefix?: string;
}

export function WeeklyTimesFields<Values extends FieldValues, Output>(props: WeeklyTimesFieldsProps<Values, Output>) {
  // react-hook-form cannot resolve the paths of a generic form, and Control is invariant in its values.
  const control = props.control as unknown as Control<Record<string, Booking[]>>;
  const name: string = props.name ?? 'bookings';
  const { labelPrefix = '' } = props;
  const { isPhone } = useLayout();
  const { fields, insert, remove, replace } = useFieldArray({ control, name });
  const bookings = useWatch({ control, name });
  const { errors } = useFormState({ control, name });
  const weekdays = listBookedWeekdays(fields);
  const [firstWeekday] = weekdays;

  const rows = fields.map(({ id, weekday }, index) => {
    const dayIndexes = fields.flatMap((field, fieldIndex) => (field.weekday === weekday ? [fieldIndex] : []));
    const sessionIndex = dayIndexes.indexOf(index);
    const dayName = labelPrefix + getWeekdayName(weekday);
    const label = sessionIndex === 0 ? dayName : `${dayName} session ${sessionIndex + 1}`;
    const timeProps = { control, isLabelHidden: true, style: styles.time, ...(isPhone && { icon: undefined }) };
    return (
      <Row key={id} align="flex-start">
        <View style={[styles.cell, { width: isPhone ? 40 : 104 }]}>
          {sessionIndex === 0 && (
            <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
              {isPhone ? getShortWeekdayName(weekday) : getWeekdayName(weekday)}
            </Text>
          )}
        </View>
        <TimeField name={`${name}.${index}.start`} label={`${label} start`} {...timeProps} />
        <View style={styles.cell}>
          <Text variant="bodySmall" color={colors.textMuted}>
            to
          </Text>
        </View>
        <TimeField name={`${name}.${index}.end`} label={`${label} end`} {...timeProps} />
        {sessionIndex === 0 ? (
          <IconButton
            icon="add"
            variant="soft"
            label={`Add another session on ${dayName}`}
            onPress={() => insert(index + dayIndexes.length, { weekday, start: '', end: '' })}
          />
        ) : (
          <IconButton icon="close" variant="filled" label={`Remove ${label}`} onPress={() => remove(index)} />
        )}
      </Row>
    );
  });

  return (
    <>
      <MultiChoiceChips
        label={`${labelPrefix}Days`}
        options={WEEKDAY_OPTIONS}
        values={weekdays}
        onChange={(newWeekdays) => replace(setBookedWeekdays(bookings, newWeekdays))}
      />
      {rows}
      <FieldError message={errors[name]?.root?.message ?? errors[name]?.message} />
      {firstWeekday !== undefined && weekdays.length > 1 && (
        <Button
          label={`Copy ${getWeekdayName(firstWeekday)} to other days`}
          icon="copy-outline"
          variant="soft"
          onPress={() => replace(copyWeekdayTimes(bookings, firstWeekday))}
          style={styles.copyButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'center', minHeight: sizes.touchTarget + 2 },
  time: { flex: 1, minWidth: 0 },
  copyButton: { alignSelf: 'flex-start', marginTop: spacing.xs },
});

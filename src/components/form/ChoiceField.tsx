import { useController, type FieldValues } from 'react-hook-form';

import { ChoiceChips, MultiChoiceChips } from '../ChoiceChips';
import { useScrollOnFocus } from '../layout/ScrollArea';
import type { Option } from '../option';
import { SegmentedControl } from '../SegmentedControl';
import type { FieldBinding } from './fieldBinding';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output>, FieldFrameProps {
  options: readonly Option<unknown>[];
  /** With `multiple`, the form value is an array. */
  variant?: 'segments' | 'chips' | 'multiple';
  /** Wraps segments into equal columns. */
  columnCount?: number;
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  variant = 'segments',
  columnCount,
  ...frameProps
}: ChoiceFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const frameRef = useScrollOnFocus(field.ref);
  const groupProps = { label: frameProps.label, options, onChange: field.onChange };
  return (
    <FieldFrame ref={frameRef} errorMessage={fieldState.error?.message} {...frameProps}>
      {variant === 'segments' && <SegmentedControl {...groupProps} columnCount={columnCount} value={field.value} />}
      {variant === 'chips' && <ChoiceChips {...groupProps} value={field.value} />}
      {variant === 'multiple' && <MultiChoiceChips {...groupProps} values={field.value} />}
    </FieldFrame>
  );
}

import { useState, type Ref } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/styles/tokens';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { useScrollOnFocus } from '../layout/ScrollArea';
import { ListRow } from '../ListRow';
import type { Option } from '../option';
import { Dialog } from '../overlay/Dialog';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { FieldBinding } from './fieldBinding';
import { FieldFrame, fieldStyles, type FieldFrameProps } from './FieldFrame';

interface SelectProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  isDisabled?: boolean;
  ref?: Ref<View>;
}

function getLeading({ leading, icon }: Option<unknown>) {
  return leading ?? (icon && <Icon name={icon} color={colors.textMuted} />);
}

export function Select<Value>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  isDisabled,
  ...frameProps
}: SelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const displayedText = selectedOption?.label ?? placeholder;
  const closeDialog = () => setIsOpen(false);

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}, ${displayedText}`}
        aria-expanded={isOpen}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.box, Boolean(frameProps.errorMessage) && fieldStyles.invalid]}
      >
        {selectedOption && getLeading(selectedOption)}
        <Text color={selectedOption ? colors.text : colors.textMuted} numberOfLines={1} style={styles.value}>
          {displayedText}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isOpen && (
        <Dialog
          title={frameProps.label}
          onClose={closeDialog}
          footer={<Button label="Cancel" variant="soft" onPress={closeDialog} />}
        >
          <View>
            {options.map((option) => (
              <ListRow
                key={String(option.value)}
                title={option.label}
                subtitle={option.description}
                leading={getLeading(option)}
                trailing={option === selectedOption && <Icon name="checkmark-circle" color={colors.primary} />}
                isSelected={option === selectedOption}
                onPress={() => {
                  closeDialog();
                  onChange(option.value);
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </FieldFrame>
  );
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...selectProps
}: FieldBinding<Values, Output> & Omit<SelectProps<unknown>, 'value' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name });
  const frameRef = useScrollOnFocus(field.ref);
  return (
    <Select<unknown>
      ref={frameRef}
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
      {...selectProps}
    />
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});

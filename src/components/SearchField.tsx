import { colors } from '@/styles/tokens';

import { Input } from './form/Input';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The accessibility label, such as "Search children". */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
}

export function SearchField({ placeholder = 'Search', ...inputProps }: SearchFieldProps) {
  return (
    <Input
      {...inputProps}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      icon="search"
      isLabelHidden
      placeholder={placeholder}
      role="searchbox"
      trailingButton={
        inputProps.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear"
            color={colors.textMuted}
            onPress={() => inputProps.onChangeText('')}
          />
        )
      }
    />
  );
}

import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { colors } from '@/styles/tokens';

import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailingButton={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          color={colors.textMuted}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

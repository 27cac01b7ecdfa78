import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, sizes, spacing } from '@/styles/tokens';
import { typography } from '@/styles/typography';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { FieldFrame, fieldStyles, type FieldFrameProps } from './FieldFrame';
import { useImmediateText } from './useImmediateText';

export interface InputProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  /** An IconButton at the start of the box. */
  leadingButton?: ReactNode;
  /** An IconButton at the end of the box. */
  trailingButton?: ReactNode;
  isCentered?: boolean;
  ref?: Ref<TextInput>;
}

/** A labelled text input. TextField binds it to a form. */
export function Input({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  style,
  icon,
  prefix,
  suffix,
  leadingButton,
  trailingButton,
  isCentered,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...textInputProps
}: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const textProps = useImmediateText(value, onChangeText);
  const isInvalid = Boolean(errorMessage);

  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} errorMessage={errorMessage} style={style}>
      <View style={[fieldStyles.box, isFocused && fieldStyles.focused, isInvalid && fieldStyles.invalid]}>
        {leadingButton ? <View style={styles.leadingButton}>{leadingButton}</View> : null}
        {icon && <Icon name={icon} color={colors.textMuted} />}
        {prefix !== undefined && <Text color={colors.textMuted}>{prefix}</Text>}
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          accessibilityHint={errorMessage ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          selectionColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, textInputProps.multiline && styles.multiline, isCentered && styles.centered]}
          {...textProps}
          {...textInputProps}
        />
        {suffix !== undefined && (
          <Text variant="bodySmall" color={colors.textMuted}>
            {suffix}
          </Text>
        )}
        {trailingButton ? <View style={styles.trailingButton}>{trailingButton}</View> : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    // The box shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
  },
  multiline: {
    lineHeight: typography.body.lineHeight,
    maxHeight: 280,
    minHeight: 4 * typography.body.lineHeight + 2 * spacing.md,
    paddingBottom: spacing.md,
    paddingTop: spacing.md,
    textAlignVertical: 'top',
  },
  centered: { textAlign: 'center' },
  leadingButton: { marginLeft: -spacing.lg, marginRight: -spacing.md },
  trailingButton: { alignSelf: 'flex-end', marginLeft: -spacing.md, marginRight: -spacing.lg },
});

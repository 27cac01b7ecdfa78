import { addMinutes } from 'date-fns/addMinutes';
import { useState } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/form/FieldFrame';
import { Column } from '@/components/layout/Stack';
import { toLocalDate, toLocalTime, toTimestamp } from '@/domain/time/londonTime';
import { parseTime } from '@/domain/time/parseTime';
import { colors, radii, spacing } from '@/styles/tokens';
import { typography } from '@/styles/typography';
import type { Timestamp } from '@/types/api';

const STEP_MINUTES = 5;
const MAX_TYPED_LENGTH = 8;
/** From this font scale, the buttons no longer fit beside the time. */
const STACKED_FONT_SCALE = 1.3;

interface TimeStepperProps {
  label: string;
  initialValue: Timestamp;
  /** Receives an instant on the date of initialValue, or null while the typed text is not a time. */
  onChange: (value: Timestamp | null) => void;
  errorMessage: string | undefined;
}

/** A large time that can be typed or stepped. */
export function TimeStepper({ label, initialValue, onChange, errorMessage }: TimeStepperProps) {
  const isStacked = useWindowDimensions().fontScale >= STACKED_FONT_SCALE;
  const [lastValidValue, setLastValidValue] = useState(initialValue);
  const [text, setText] = useState(toLocalTime(initialValue));
  const [isFocused, setIsFocused] = useState(false);
  const date = toLocalDate(initialValue);

  function changeText(typedText: string) {
    const time = parseTime(typedText);
    const value = time && toTimestamp(date, time);
    setText(typedText);
    setLastValidValue(value ?? lastValidValue);
    onChange(value);
  }

  function renderStepButton(minuteCount: number) {
    const value = addMinutes(lastValidValue, minuteCount).toISOString();
    return (
      <Button
        label={`${minuteCount < 0 ? '−' : '+'}${STEP_MINUTES} min`}
        aria-label={`${STEP_MINUTES} minutes ${minuteCount < 0 ? 'earlier' : 'later'}`}
        variant="outline"
        isDisabled={toLocalDate(value) !== date}
        onPress={() => {
          setText(toLocalTime(value));
          setLastValidValue(value);
          onChange(value);
        }}
        style={styles.stepButton}
      />
    );
  }

  return (
    <Column gap="sm">
      <View style={[styles.panel, isStacked && styles.stackedPanel]}>
        {renderStepButton(-STEP_MINUTES)}
        <TextInput
          aria-label={label}
          aria-invalid={errorMessage !== undefined}
          inputMode="decimal"
          maxFontSizeMultiplier={2}
          maxLength={MAX_TYPED_LENGTH}
          selectTextOnFocus
          cursorColor={colors.primary}
          selectionColor={colors.accent}
          value={text}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            setText(parseTime(text) ?? text);
          }}
          style={[styles.time, !isStacked && styles.inlineTime, isFocused && styles.focusedTime]}
        />
        {renderStepButton(STEP_MINUTES)}
      </View>
      <FieldError message={errorMessage} />
    </Column>
  );
}

const { lineHeight: _lineHeight, ...displayFont } = typography.display;

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    backgroundColor: colors.surfaceTint,
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  stackedPanel: { alignItems: 'stretch', flexDirection: 'column' },
  stepButton: { paddingHorizontal: spacing.md + 2 },
  time: {
    ...displayFont,
    borderColor: colors.transparent,
    borderRadius: radii.field,
    borderWidth: 2,
    color: colors.text,
    minHeight: 62,
    outlineWidth: 0,
    padding: 0,
    textAlign: 'center',
  },
  inlineTime: { flex: 1, minWidth: 0 },
  focusedTime: { backgroundColor: colors.surface, borderColor: colors.primary },
});

import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { colors, type Color } from '@/styles/tokens';
import { typography, type TextVariant } from '@/styles/typography';

const MAX_FONT_SCALE = 2;
/** Large variants grow less, as the platforms' own headings do, so that a word still fits on a phone's line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.5,
  subheading: 1.8,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: Color;
  align?: TextStyle['textAlign'];
}

export function Text({ variant = 'body', color, align, style, ...textProps }: TextProps) {
  const defaultColor = variant === 'eyebrow' ? colors.primary : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { color: color ?? defaultColor, textAlign: align }, style]}
      {...textProps}
    />
  );
}

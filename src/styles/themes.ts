import type { Theme } from '@react-navigation/native';
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colors, tones } from './tokens';
import { fonts } from './typography';

const paperFonts = configureFonts({ config: { fontFamily: fonts.semiBold, fontWeight: 'normal' } });

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  // The calendar sets its days in bodySmall, whose default size is 12.
  fonts: { ...paperFonts, bodySmall: paperFonts.bodyMedium },
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.textInverse,
    primaryContainer: colors.primarySoft,
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    secondaryContainer: colors.primarySoft,
    onSecondaryContainer: colors.primary,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: tones.grey.fill,
    onSurfaceVariant: colors.textMuted,
    outline: colors.inputBorder,
    outlineVariant: colors.border,
    error: colors.danger,
    elevation: {
      level0: colors.transparent,
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
};

export const navigationTheme: Theme = {
  dark: false,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.header,
    text: colors.text,
    border: colors.border,
    notification: colors.badge,
  },
  fonts: {
    regular: { fontFamily: fonts.medium, fontWeight: 'normal' },
    medium: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
    bold: { fontFamily: fonts.bold, fontWeight: 'normal' },
    heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
  },
};

import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Illustration } from '@/components/Illustration';
import { Text } from '@/components/Text';
import { useLayout } from '@/hooks/useLayout';
import { colors, spacing } from '@/styles/tokens';

const CORNER_RADIUS = 48;

/** The illustration and name: beside the form with two panes, and above it otherwise. */
export function BrandPanel() {
  const { isPhone, hasTwoPanes } = useLayout();
  const insets = useSafeAreaInsets();
  const stackedWidth = isPhone ? 132 : 260;
  const paddingVertical = isPhone ? spacing.xl : 2 * spacing.xl;

  return (
    <View
      style={[
        styles.panel,
        hasTwoPanes ? styles.beside : styles.above,
        isPhone && styles.phone,
        { paddingBottom: paddingVertical, paddingTop: insets.top + paddingVertical },
      ]}
    >
      <Illustration width={hasTwoPanes ? 334 : stackedWidth} />
      <View style={styles.text}>
        <Text
          variant="display"
          align={isPhone ? 'left' : 'center'}
          maxFontSizeMultiplier={1}
          style={!isPhone && styles.largeName}
        >
          wellies
        </Text>
        <Text variant="labelMedium" align={isPhone ? 'left' : 'center'} style={!isPhone && styles.largeTagline}>
          Your register, diary and invoices, done before the last pick-up.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    backgroundColor: colors.header,
    borderBottomRightRadius: CORNER_RADIUS,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  beside: { borderTopRightRadius: CORNER_RADIUS, gap: spacing.xxl, width: '47.5%' },
  above: { borderBottomLeftRadius: CORNER_RADIUS, gap: spacing.lg },
  phone: { flexDirection: 'row' },
  text: { flexShrink: 1, gap: spacing.xs, maxWidth: 320 },
  largeName: { fontSize: 60, letterSpacing: -2, lineHeight: 72 },
  largeTagline: { fontSize: 18, lineHeight: 27 },
});

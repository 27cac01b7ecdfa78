import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shadows, spacing } from '@/styles/tokens';

import { Text } from './Text';

/** The width below which the action moves under the title, at the default font scale. */
const MIN_TITLE_WIDTH = 110;

interface CardProps {
  children?: ReactNode;
  /** `lead` is the screen's headline figure; `list` has the smaller padding that ListRow children need; `form` spaces fields as a dialog does. */
  variant?: 'regular' | 'lead' | 'list' | 'form';
  eyebrow?: string;
  title?: string;
  /** Rendered at the end of the title row. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, variant = 'regular', eyebrow, title, action, style }: CardProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[cardStyles.card, styles[variant], style]}>
      {eyebrow !== undefined && <Text variant="eyebrow">{eyebrow}</Text>}
      {title !== undefined && (
        <View
          style={[
            styles.titleRow,
            variant === 'list' && [styles.listTitleRow, Boolean(action) && styles.listActionRow],
          ]}
        >
          <Text variant="bodyStrong" role="heading" style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
            {title}
          </Text>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}

/** `card` gives a Touchable the look of a Card; `row` also fits it to one ListRow. */
export const cardStyles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: shadows.card,
    gap: spacing.md,
    padding: spacing.lg,
  },
  row: { paddingVertical: spacing.xs },
});

const styles = StyleSheet.create({
  regular: {},
  lead: { borderColor: colors.leadBorder, padding: spacing.lg + spacing.xs },
  list: { gap: 0, paddingVertical: spacing.xs },
  form: { gap: spacing.lg },
  titleRow: { alignItems: 'center', columnGap: spacing.md, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  listTitleRow: { paddingTop: spacing.md },
  listActionRow: { paddingBottom: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/styles/tokens';

interface CardRowProps {
  children: ReactNode;
  index: number;
  rowCount: number;
}

/** Draws one row's part of a card, so that a PagedList with dividers looks like a Card. */
export function CardRow({ children, index, rowCount }: CardRowProps) {
  return (
    <View style={[styles.row, index === 0 && styles.firstRow, index === rowCount - 1 && styles.lastRow]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: spacing.lg,
  },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderTopWidth: 1,
    paddingTop: spacing.xs,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    borderBottomWidth: 1,
    paddingBottom: spacing.xs,
  },
});

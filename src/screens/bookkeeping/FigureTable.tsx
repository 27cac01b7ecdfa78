import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DividedList } from '@/components/DividedList';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLayout } from '@/hooks/useLayout';
import { colors, radii, sizes, spacing } from '@/styles/tokens';
import type { FigureLink } from './useFigureLink';

const CELL_WIDTH = { phone: 106, tablet: 140 };
const MIN_LABEL_WIDTH = 100;

interface FigureColumn {
  title: string;
  /** Highlights the column, with this text above its title. */
  badge?: string;
}

interface FigureTableRow {
  label: string;
  caption?: string;
  isTotal?: boolean;
  /** One for each column. */
  links: FigureLink[];
}

/** A table whose every amount opens its records. Where a label does not fit beside them, it goes above. */
export function FigureTable({ columns, rows }: { columns: FigureColumn[]; rows: FigureTableRow[] }) {
  const { isPhone } = useLayout();
  const { fontScale } = useWindowDimensions();
  const cellsStyle = [styles.cells, { width: columns.length * CELL_WIDTH[isPhone ? 'phone' : 'tablet'] * fontScale }];
  const getCellStyle = (index: number) => [styles.cell, columns[index]?.badge !== undefined && styles.highlighted];

  return (
    <DividedList>
      <View aria-hidden style={styles.row}>
        <View style={cellsStyle}>
          {columns.map(({ title, badge }, index) => (
            <View key={title} style={[getCellStyle(index), styles.headerCell]}>
              {badge !== undefined && (
                <Text variant="captionStrong" color={colors.primary} align="right">
                  {badge}
                </Text>
              )}
              <Text variant="caption" color={colors.textMuted} align="right">
                {title}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {rows.map(({ label, caption, isTotal, links }) => (
        <View key={label} style={styles.row}>
          <View style={styles.label}>
            <Text variant={isTotal ? 'label' : 'bodySmall'}>{label}</Text>
            {caption !== undefined && (
              <Text variant="caption" color={colors.textMuted}>
                {caption}
              </Text>
            )}
          </View>
          <View style={cellsStyle}>
            {links.map(({ amount, open }, index) => (
              <Touchable
                key={index}
                aria-label={`${label}, ${columns[index]?.title}, ${amount}`}
                onPress={open}
                style={getCellStyle(index)}
              >
                <Text variant={isTotal ? 'label' : 'labelMedium'} color={colors.primary} align="right">
                  {amount}
                </Text>
              </Touchable>
            ))}
          </View>
        </View>
      ))}
    </DividedList>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  label: {
    flexBasis: MIN_LABEL_WIDTH,
    flexGrow: 1,
    justifyContent: 'center',
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  cells: { flexDirection: 'row', maxWidth: '100%' },
  cell: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  headerCell: {
    borderTopLeftRadius: radii.field,
    borderTopRightRadius: radii.field,
    justifyContent: 'flex-end',
    minHeight: 0,
    paddingVertical: spacing.sm,
  },
  highlighted: { backgroundColor: colors.primarySoft },
});

import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DividedList } from '@/components/DividedList';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { formatQuantity } from '@/domain/invoice/invoiceLines';
import { formatPence } from '@/domain/money/pence';
import { preventLineBreaks } from '@/domain/text/formatText';
import { useLayout } from '@/hooks/useLayout';
import { colors, spacing, type Tone } from '@/styles/tokens';
import type { InvoiceLine, InvoiceLineCategory } from '@/types/api';

export const CATEGORY_ICONS: Record<InvoiceLineCategory, { icon: IconName; tone: Tone }> = {
  fundedHours: { icon: 'school', tone: 'lime' },
  paidHours: { icon: 'time', tone: 'teal' },
  extraHours: { icon: 'add-circle', tone: 'teal' },
  lateFee: { icon: 'alarm', tone: 'yellow' },
  food: { icon: 'restaurant', tone: 'pink' },
  consumables: { icon: 'basket', tone: 'purple' },
  activities: { icon: 'bus', tone: 'purple' },
  other: { icon: 'pricetag', tone: 'grey' },
  deduction: { icon: 'remove-circle', tone: 'lime' },
  equalPayments: { icon: 'repeat', tone: 'purple' },
  credit: { icon: 'wallet', tone: 'lime' },
  refund: { icon: 'arrow-undo', tone: 'yellow' },
};

const ADJUSTMENT_ICON = { icon: 'swap-vertical', tone: 'yellow' } as const;

/** The width below which the figures move under the description, at the default font scale. */
const MIN_DESCRIPTION_WIDTH = 110;

interface InvoiceLineListProps {
  lines: readonly InvoiceLine[];
  /** Puts the quantity and unit price under the label. Phones always do. */
  isCompact?: boolean;
  /** Returns the control at the end of a row. */
  renderAction?: (line: InvoiceLine) => ReactNode;
}

function InvoiceLineRow({ line, isCompact }: { line: InvoiceLine; isCompact: boolean }) {
  const { fontScale } = useWindowDimensions();
  const quantity = formatQuantity(line);
  const unitPrice = formatPence(line.unitPence);
  const amount = formatPence(line.amountPence);
  const calculation = `${quantity} × ${unitPrice}`;
  const isSingleItem = line.unit === 'items' && line.quantityHundredths === 100;
  const subtitle = [line.detail, isCompact && !isSingleItem && preventLineBreaks(calculation)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Row
      accessible
      role="group"
      aria-label={[line.label, line.detail, calculation, amount].filter(Boolean).join(', ')}
      gap="md"
      style={styles.line}
    >
      <IconTile {...(line.source === 'adjustment' ? ADJUSTMENT_ICON : CATEGORY_ICONS[line.category])} />
      <Row gap="md" isWrapping style={styles.content}>
        <View style={[styles.description, { flexBasis: MIN_DESCRIPTION_WIDTH * fontScale }]}>
          <Text variant="label">{line.label}</Text>
          {subtitle !== '' && (
            <Text variant="caption" color={colors.textMuted}>
              {subtitle}
            </Text>
          )}
        </View>
        {!isCompact && (
          <>
            <Text variant="bodySmall" align="right">
              {quantity}
            </Text>
            <Text variant="bodySmall" color={colors.textMuted} align="right" style={styles.priceColumn}>
              {unitPrice}
            </Text>
          </>
        )}
        <Text variant="label" align="right" style={!isCompact && styles.priceColumn}>
          {amount}
        </Text>
      </Row>
    </Row>
  );
}

export function InvoiceLineList({ lines, isCompact = false, renderAction }: InvoiceLineListProps) {
  const { isPhone } = useLayout();
  return (
    <DividedList>
      {lines.map((line, index) => (
        // A line has no id, and a row holds no state.
        <Row key={index} gap="xs">
          <InvoiceLineRow line={line} isCompact={isCompact || isPhone} />
          {renderAction?.(line)}
        </Row>
      ))}
    </DividedList>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, rowGap: 0 },
  description: { flexGrow: 1, flexShrink: 1 },
  line: { flex: 1, minHeight: 60, paddingVertical: spacing.sm },
  priceColumn: { minWidth: 68 },
});

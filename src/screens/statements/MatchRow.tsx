import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { cardStyles } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatPence } from '@/domain/money/pence';
import { describeAllocation, describeMatch } from '@/domain/statement/describeMatch';
import type { Allocation } from '@/domain/statement/ledger';
import type { Match } from '@/domain/statement/matchCredits';
import { formatDate } from '@/domain/time/formatDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { colors, radii, spacing } from '@/styles/tokens';
import { MATCH_STATUS_CHIPS } from './matchStatuses';

function AllocationRow({ allocation, isRecorded }: { allocation: Allocation; isRecorded: boolean }) {
  const { invoice } = allocation;
  const { isPhone } = useLayout();
  const Stack = isPhone ? Column : Row;
  return (
    <Row gap="md" style={styles.allocation}>
      <Avatar id={invoice.childId} name={invoice.childName} size={32} />
      <Stack justify="space-between" gap="xs" style={styles.fill}>
        <Text variant="labelMedium" style={styles.shrink}>{`${invoice.childName} · ${invoice.number}`}</Text>
        <Text variant="caption" color={colors.textMuted}>
          {isRecorded ? formatPence(allocation.amountPence) : describeAllocation(allocation)}
        </Text>
      </Stack>
    </Row>
  );
}

/** A credit that was recorded from this row opens its invoice, where it can be reversed. Any other can be assigned. */
export function MatchRow({ match, onAssign }: { match: Match; onAssign: () => void }) {
  const navigation = useAppNavigation();
  const { credit, status, allocations, earlierPaymentDate } = match;
  const chip = MATCH_STATUS_CHIPS[status];
  const description = credit.description || 'No description';
  const amount = formatPence(credit.amountPence);
  const detail = `${formatDate(credit.date, 'year')} · ${describeMatch(match)}`;
  const recordedInvoiceId = status === 'recorded' && !earlierPaymentDate ? allocations[0]?.invoice.id : undefined;
  const invoiceNumbers = allocations.map(({ invoice }) => invoice.number);

  return (
    <Touchable
      aria-label={[description, amount, detail, ...invoiceNumbers, chip.label].join(', ')}
      onPress={
        recordedInvoiceId ? () => navigation.navigate('InvoiceDetail', { invoiceId: recordedInvoiceId }) : onAssign
      }
      style={[cardStyles.card, styles.card]}
    >
      <Row gap="md">
        <Column gap="xs" style={styles.fill}>
          <Text variant="label" numberOfLines={2}>
            {description}
          </Text>
          <Text variant="caption" color={colors.textMuted}>
            {detail}
          </Text>
        </Column>
        <Column gap="xs" align="flex-end">
          <Text variant="bodyStrong">{amount}</Text>
          <Chip {...chip} />
        </Column>
        <Icon name="chevron-forward" size={18} color={colors.textMuted} />
      </Row>
      {allocations.map((allocation, index) => (
        <AllocationRow key={index} allocation={allocation} isRecorded={status === 'recorded'} />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  allocation: {
    backgroundColor: colors.background,
    borderRadius: radii.field,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});

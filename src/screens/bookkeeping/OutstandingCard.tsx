import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { getInvoiceTotals } from '@/database/queries/invoices';
import { formatPence } from '@/domain/money/pence';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';

/** What families owe today, whichever tax year is displayed. */
export function OutstandingCard() {
  const navigation = useAppNavigation();
  const { data: totals } = useLiveQuery(getInvoiceTotals, useToday());
  if (!totals) {
    return null;
  }
  const { outstandingPence, overduePence } = totals;
  const isSettled = outstandingPence === 0;
  const overdueText = overduePence > 0 ? `${formatPence(overduePence)} of it is overdue` : 'None of it is overdue';
  return (
    <Card variant="list">
      <ListRow
        title={isSettled ? 'Nothing outstanding' : `${formatPence(outstandingPence)} outstanding`}
        subtitle={isSettled ? 'No family owes you anything' : overdueText}
        leading={<IconTile icon={isSettled ? 'checkmark-circle' : 'hourglass'} tone={isSettled ? 'teal' : 'yellow'} />}
        onPress={() => navigation.navigate('Invoices')}
      />
    </Card>
  );
}

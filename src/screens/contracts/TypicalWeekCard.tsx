import { Card } from '@/components/Card';
import { Divider } from '@/components/DividedList';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { dependsOnTerms, estimateWeek } from '@/domain/billing/contractEstimates';
import { getEqualPaymentPence } from '@/domain/billing/equalPayments';
import { formatPence } from '@/domain/money/pence';
import { CategoryTotals } from '@/screens/invoices/CategoryTotals';
import type { Contract } from '@/types/api';

export function TypicalWeekCard({ contract }: { contract: Contract }) {
  const termWeek = estimateWeek(contract, 'term');
  const hasHolidayPrice = dependsOnTerms(contract);
  const annualPence = contract.equalPaymentsAnnualPence;

  return (
    <Card variant="lead" eyebrow={hasHolidayPrice ? 'A week in term time' : 'A typical week'}>
      <Text variant="display">{formatPence(termWeek.totalPence)}</Text>
      <CategoryTotals lines={termWeek.lines} />
      {(hasHolidayPrice || annualPence !== null) && <Divider />}
      {hasHolidayPrice && (
        <ValueRow label="A holiday week" value={formatPence(estimateWeek(contract, 'holiday').totalPence)} />
      )}
      {annualPence !== null && (
        <>
          <ValueRow label="The year" value={formatPence(annualPence)} />
          <ValueRow label="Each month" value={formatPence(getEqualPaymentPence(annualPence, 0))} />
        </>
      )}
    </Card>
  );
}

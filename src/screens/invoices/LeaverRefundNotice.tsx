import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { recordRefund } from '@/database/commands/refunds';
import { findRefund, listLeaverCredits, type LeaverCredit } from '@/database/queries/refunds';
import type { RecordWriter } from '@/database/RecordWriter';
import { getRefundPence } from '@/domain/invoice/invoiceLines';
import { formatPence } from '@/domain/money/pence';
import { formatDate } from '@/domain/time/formatDate';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Invoice } from '@/types/api';

/** Until the other invoices are paid, the credit cannot be marked refunded, since the record is for all of it. */
function OffsetCreditNotice({ credit: { creditPence, owedPence, refundDuePence } }: { credit: LeaverCredit }) {
  const offset = formatPence(creditPence - refundDuePence);
  return (
    <Notice
      variant={refundDuePence > 0 ? 'warning' : 'info'}
      title={refundDuePence > 0 ? `${formatPence(refundDuePence)} refund due` : 'No refund due yet'}
      message={`The family has ${formatPence(creditPence)} of credit, but still owes ${formatPence(owedPence)} on other invoices. To set one against the other, record ${offset} as paid on those. Once they’re settled, mark the credit refunded here.`}
    />
  );
}

function RefundState({ invoice }: { invoice: Invoice }) {
  const { database } = useWorkspace();
  const today = useToday();
  const { data: refund } = useLiveQuery(findRefund, invoice.childId, invoice.id);
  const { data: credits } = useLiveQuery(listLeaverCredits);
  const write = useAsyncAction((command: (writer: RecordWriter) => Promise<void>) => database.write(command));
  const credit = credits?.find((candidate) => candidate.invoice.id === invoice.id);

  if (refund) {
    return (
      <Notice
        variant="info"
        icon="checkmark-circle"
        message={`You refunded ${formatPence(refund.amountPence)} on ${formatDate(refund.date, 'year')}.`}
        action={
          <Button
            label="Undo"
            aria-label="Undo refund"
            variant="surface"
            onPress={() => write.run((writer) => writer.delete('refund', refund.id))}
          />
        }
      />
    );
  }
  if (!credit) {
    return null;
  }
  if (credit.owedPence > 0) {
    return <OffsetCreditNotice credit={credit} />;
  }
  return (
    <Notice
      variant="warning"
      title={`${formatPence(credit.refundDuePence)} refund due`}
      message="The contract has ended with the family in credit. Pay back any that you haven’t set against another invoice, then mark it here."
      action={
        <Button
          label="Mark refunded"
          variant="surface"
          onPress={() => write.run((writer) => recordRefund(writer, invoice, today))}
        />
      }
    />
  );
}

export function LeaverRefundNotice({ invoice }: { invoice: Invoice }) {
  return invoice.status === 'sent' && getRefundPence(invoice.lines) > 0 ? <RefundState invoice={invoice} /> : null;
}

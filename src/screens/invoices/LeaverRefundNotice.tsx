import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { recordRefund } from '@/database/commands/refunds';
import { findRefund } from '@/database/queries/refunds';
import type { RecordWriter } from '@/database/RecordWriter';
import { getRefundPence } from '@/domain/invoice/invoiceLines';
import { formatPence } from '@/domain/money/pence';
import { formatDate } from '@/domain/time/formatDate';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Invoice } from '@/types/api';

function RefundState({ invoice }: { invoice: Invoice }) {
  const { database } = useWorkspace();
  const today = useToday();
  const { data: refund } = useLiveQuery(findRefund, invoice.childId, invoice.id);
  const write = useAsyncAction((command: (writer: RecordWriter) => Promise<void>) => database.write(command));
  const amount = formatPence(getRefundPence(invoice.lines));

  if (refund === undefined) {
    return null;
  }
  return refund ? (
    <Notice
      variant="info"
      icon="checkmark-circle"
      message={`You refunded ${amount} on ${formatDate(refund.date, 'year')}.`}
      action={
        <Button
          label="Undo"
          aria-label="Undo refund"
          variant="surface"
          onPress={() => write.run((writer) => writer.delete('refund', refund.id))}
        />
      }
    />
  ) : (
    <Notice
      variant="warning"
      title={`${amount} refund due`}
      message="The contract has ended with the family in credit. Once their earlier invoices are paid, pay this back and mark it here."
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

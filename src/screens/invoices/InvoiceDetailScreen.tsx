import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryFallback';
import { findInvoice } from '@/database/queries/invoices';
import { formatRecipientNames, listUndeliveredNames } from '@/domain/invoice/invoiceEvents';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routes';
import { InvoicePayments } from '@/screens/payments/InvoicePayments';
import { SyncMark } from '@/screens/sync/SyncMark';
import type { Id } from '@/types/api';
import { InvoiceCalendarCard } from './InvoiceCalendarCard';
import { InvoiceHistoryCard } from './InvoiceHistoryCard';
import { InvoiceLineList } from './InvoiceLineList';
import { formatInvoicePeriod } from './InvoiceRow';
import { InvoiceStatusChip } from './InvoiceStatusChip';
import { InvoiceSummaryCard } from './InvoiceSummaryCard';
import { LeaverRefundNotice } from './LeaverRefundNotice';

/** One invoice. Without onBack it is the detail pane of a SplitView. */
export function InvoicePane({ invoiceId, onBack }: { invoiceId: Id; onBack?: () => void }) {
  const today = useToday();
  const { data: invoice, error, retry } = useLiveQuery(findInvoice, invoiceId);
  const variant = onBack ? 'form' : 'scroll';

  if (!invoice) {
    return (
      <Screen variant={variant} header={<ScreenHeader title="Invoice" onBack={onBack} />}>
        {invoice === null && <EmptyState title="This draft was deleted" />}
        {invoice === undefined && <QueryFallback error={error} onRetry={retry} />}
      </Screen>
    );
  }

  const { events = [], lines } = invoice;
  const undeliveredNames = listUndeliveredNames(invoice);
  return (
    <Screen
      variant={variant}
      header={
        <ScreenHeader
          eyebrow={invoice.number ?? 'No number yet'}
          title={invoice.childName}
          subtitle={formatInvoicePeriod(invoice)}
          onBack={onBack}
          actions={
            <>
              <SyncMark recordId={invoice.id} />
              <InvoiceStatusChip invoice={invoice} today={today} />
            </>
          }
        />
      }
    >
      {invoice.status === 'sent' && undeliveredNames.length > 0 && (
        <Notice
          variant="error"
          title={`The email to ${formatRecipientNames(undeliveredNames)} didn’t arrive`}
          message="Check their email address and resend it, or share the PDF yourself."
        />
      )}
      <InvoiceSummaryCard invoice={invoice} today={today} onDeleted={onBack} />
      <LeaverRefundNotice invoice={invoice} />
      <InvoicePayments invoice={invoice} />
      {lines.length > 0 && (
        <Card variant="list" title="Lines">
          <InvoiceLineList lines={lines} />
        </Card>
      )}
      <InvoiceCalendarCard calendar={invoice.calendar} />
      {events.length > 0 && <InvoiceHistoryCard events={events} today={today} />}
    </Screen>
  );
}

export function InvoiceDetailScreen({ route }: ScreenProps<{ invoiceId: Id }>) {
  const navigation = useAppNavigation();
  return <InvoicePane invoiceId={route.params.invoiceId} onBack={navigation.goBack} />;
}

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { IconTile } from '@/components/IconTile';
import { PagedList } from '@/components/layout/PagedList';
import { SectionHeader } from '@/components/SectionHeader';
import { listChildInvoices } from '@/database/queries/invoices';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { Child } from '@/types/api';
import { formatInvoicePeriod, INVOICE_CARD_HEIGHT, InvoiceRow } from './InvoiceRow';

/** The child's header, the tabs and the section header. */
const HEIGHT_ABOVE_INVOICES = 260;

export function ChildInvoicesTab({ child }: { child: Child }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { data: invoices, error, retry, loadMore } = usePagedQuery(listChildInvoices, child.id);

  if (error) {
    return <ErrorState onRetry={retry} />;
  }
  return (
    <PagedList
      items={invoices}
      getKey={(invoice) => invoice.id}
      estimatedRowHeight={INVOICE_CARD_HEIGHT}
      reservedHeight={HEIGHT_ABOVE_INVOICES}
      onEndReached={loadMore}
      header={
        <SectionHeader
          title="Invoices"
          action={
            <Button
              label="New invoice"
              icon="add"
              onPress={() => navigation.navigate('InvoiceBuilder', { childId: child.id })}
            />
          }
        />
      }
      emptyState={
        <EmptyState
          isCompact
          title="No invoices yet"
          message={`${child.firstName}’s hours fill in from your register.`}
        />
      }
      renderItem={(invoice) => (
        <InvoiceRow
          invoice={invoice}
          title={invoice.number ?? 'No number yet'}
          subtitle={formatInvoicePeriod(invoice)}
          today={today}
          leading={<IconTile icon="receipt" tone="purple" size={40} />}
          onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
        />
      )}
    />
  );
}

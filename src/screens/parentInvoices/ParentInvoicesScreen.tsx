import { useState } from 'react';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SplitView } from '@/components/layout/SplitView';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { listParentInvoices } from '@/database/queries/parentInvoices';
import { getBalancePence } from '@/domain/invoice/invoiceStatus';
import { formatPence, sumBy } from '@/domain/money/pence';
import { formatCount, getFirstName } from '@/domain/text/formatText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { formatInvoicePeriod, INVOICE_CARD_HEIGHT, InvoiceRow } from '@/screens/invoices/InvoiceRow';
import { colors } from '@/styles/tokens';
import type { Id, ParentInvoice } from '@/types/api';
import { ParentInvoicePane } from './ParentInvoiceScreen';

/** The screen's header and the balance card. */
const HEIGHT_ABOVE_INVOICES = 245;

function BalanceCard({ invoices }: { invoices: readonly ParentInvoice[] }) {
  const unpaidCount = invoices.filter((invoice) => getBalancePence(invoice) > 0).length;
  return (
    <Card variant="lead">
      <Column gap="xs">
        <Text variant="eyebrow">Total to pay</Text>
        <Text variant="title">{formatPence(sumBy(invoices, getBalancePence))}</Text>
        <Text variant="bodySmall" color={colors.textMuted}>
          {unpaidCount === 0 ? 'You’re all paid up. Thank you!' : formatCount(unpaidCount, 'unpaid invoice')}
        </Text>
      </Column>
    </Card>
  );
}

export function ParentInvoicesScreen() {
  const navigation = useAppNavigation();
  const { hasTwoPanes } = useLayout();
  const today = useToday();
  const { data: invoices, error, retry, loadMore } = usePagedQuery(listParentInvoices, null);
  const [selectedId, setSelectedId] = useState<Id>();
  const header = <ScreenHeader title="Invoices" />;

  // The first selection is stored, because paying an invoice moves it down the list.
  if (selectedId === undefined && invoices?.[0]) {
    setSelectedId(invoices[0].id);
  }

  if (error) {
    return (
      <Screen header={header}>
        <ErrorState onRetry={retry} />
      </Screen>
    );
  }
  if (invoices?.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState title="No invoices yet" message="When your childminder sends one, you can see and pay it here." />
      </Screen>
    );
  }

  function renderInvoice(invoice: ParentInvoice) {
    return (
      <InvoiceRow
        invoice={invoice}
        title={`${getFirstName(invoice.childName)} · ${invoice.number}`}
        subtitle={formatInvoicePeriod(invoice)}
        today={today}
        leading={!hasTwoPanes && <Avatar id={invoice.childId} name={invoice.childName} size={40} />}
        isForParent
        isSelected={hasTwoPanes ? invoice.id === selectedId : undefined}
        onPress={() =>
          hasTwoPanes ? setSelectedId(invoice.id) : navigation.navigate('ParentInvoice', { invoiceId: invoice.id })
        }
      />
    );
  }

  return (
    <SplitView
      list={
        <Screen variant="fixed" header={header}>
          {invoices && <BalanceCard invoices={invoices} />}
          <PagedList
            items={invoices}
            getKey={(invoice) => invoice.id}
            renderItem={renderInvoice}
            estimatedRowHeight={INVOICE_CARD_HEIGHT}
            reservedHeight={HEIGHT_ABOVE_INVOICES}
            onEndReached={loadMore}
          />
        </Screen>
      }
      detail={selectedId && <ParentInvoicePane key={selectedId} invoiceId={selectedId} />}
    />
  );
}

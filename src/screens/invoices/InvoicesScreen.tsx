import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/ChoiceChips';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SplitView } from '@/components/layout/SplitView';
import { Column } from '@/components/layout/Stack';
import type { Option } from '@/components/option';
import { SearchField } from '@/components/SearchField';
import {
  getInvoiceTotals,
  listInvoices,
  type InvoiceStatusFilter,
  type NamedInvoice,
} from '@/database/queries/invoices';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { spacing } from '@/styles/tokens';
import { InvoicePane } from './InvoiceDetailScreen';
import { FundingButton, InvoiceListActions, StatementButton } from './InvoiceListActions';
import { formatInvoicePeriod, InvoiceRow } from './InvoiceRow';
import { InvoiceTotalsRow } from './InvoiceTotalsRow';
import { useInvoiceSelection } from './useInvoiceSelection';

const STATUS_OPTIONS: Option<InvoiceStatusFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'draft', label: 'Draft' },
  { value: 'sent', label: 'Sent' },
  { value: 'overdue', label: 'Overdue' },
  { value: 'paid', label: 'Paid' },
  { value: 'void', label: 'Void' },
];

export function InvoicesScreen() {
  const navigation = useAppNavigation();
  const { hasTwoPanes, isPhone } = useLayout();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const [status, setStatus] = useState<InvoiceStatusFilter>('all');
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(listInvoices, { status, searchText, today });
  const { latestData: invoices, error, retry, loadMore } = query;
  const { selectedId, setSelectedId } = useInvoiceSelection(query, status, searchText);
  const { data: totals } = useLiveQuery(getInvoiceTotals, today);

  const isFiltered = status !== 'all' || searchText.trim() !== '';
  const hasNoInvoices = invoices?.length === 0 && !isFiltered;

  function clearFilters() {
    setStatus('all');
    setSearchText('');
  }

  /** The new invoice will be the first row, which is selected when no other is. */
  function startInvoice() {
    clearFilters();
    setSelectedId(undefined);
    navigation.navigate('InvoiceBuilder', {});
  }

  function renderRow(invoice: NamedInvoice) {
    const number = invoice.number ?? 'No number yet';
    return (
      <InvoiceRow
        invoice={invoice}
        title={invoice.childName}
        subtitle={hasTwoPanes || isPhone ? number : `${number} · ${formatInvoicePeriod(invoice)}`}
        today={today}
        leading={<Avatar id={invoice.childId} name={invoice.childName} size={40} />}
        isSelected={hasTwoPanes ? invoice.id === selectedId : undefined}
        onPress={() =>
          hasTwoPanes ? setSelectedId(invoice.id) : navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })
        }
      />
    );
  }

  if (hasNoInvoices) {
    return (
      <Screen header={<ScreenHeader title="Invoices" actions={<FundingButton />} />}>
        <EmptyState
          title="No invoices yet"
          message="Choose a child, and the hours fill in from your register or their contract."
        >
          <InvoiceListActions onNewInvoice={startInvoice} />
        </EmptyState>
      </Screen>
    );
  }

  const filters = (
    <Column gap={hasTwoPanes ? 'sm' : 'md'}>
      {!hasTwoPanes && <InvoiceTotalsRow totals={totals} onSelect={setStatus} />}
      <SearchField
        label="Search invoices"
        placeholder="Name or number"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChoiceChips label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
    </Column>
  );
  const noMatches = (
    <EmptyState isCompact={!hasTwoPanes} title="No invoices match" message="Try another name, number or status.">
      <Button label="Show all" variant="soft" onPress={clearFilters} />
    </EmptyState>
  );
  const listEmptyState = hasTwoPanes ? undefined : noMatches;

  return (
    <SplitView
      list={
        <Screen
          variant="fixed"
          header={
            <ScreenHeader
              title="Invoices"
              actions={
                <>
                  <FundingButton />
                  <StatementButton />
                </>
              }
            />
          }
          // While loading, the empty state may still replace these buttons and drop a press.
          footer={(invoices !== undefined || Boolean(error)) && <InvoiceListActions onNewInvoice={startInvoice} />}
        >
          <PagedList
            items={error ? [] : invoices}
            getKey={(invoice) => invoice.id}
            renderItem={renderRow}
            onEndReached={loadMore}
            header={filters}
            emptyState={error ? <ErrorState onRetry={retry} /> : listEmptyState}
          />
        </Screen>
      }
      detail={
        <>
          <View style={[styles.totals, { marginTop: insets.top }]}>
            <InvoiceTotalsRow totals={totals} onSelect={setStatus} />
          </View>
          <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
            {selectedId && <InvoicePane key={selectedId} invoiceId={selectedId} />}
            {invoices?.length === 0 && !selectedId && noMatches}
          </SafeAreaInsetsContext>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
});

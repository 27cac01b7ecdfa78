import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { QueryFallback } from '@/components/QueryFallback';
import { listBillableChildren } from '@/database/queries/billing';
import { findInvoice } from '@/database/queries/invoices';
import { getSetting } from '@/database/queries/setting';
import type { RecordReader } from '@/database/RecordReader';
import type { DateRange } from '@/domain/time/localDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useSyncState } from '@/hooks/useSyncState';
import type { ScreenProps } from '@/navigation/routes';
import { HistoryGate } from '@/screens/sync/syncGates';
import type { Id, LocalDate } from '@/types/api';
import { InvoiceBuilder } from './InvoiceBuilder';

async function loadBuilder(reader: RecordReader, invoiceId: Id | null, childId: Id | null, today: LocalDate) {
  const savedInvoice = await findInvoice(reader, invoiceId);
  const billableChildren = await listBillableChildren(reader, savedInvoice?.childId ?? childId, today);
  return { savedInvoice, billableChildren, setting: await getSetting(reader) };
}

/** Edits the draft invoiceId, or starts an invoice for childId and period. */
export function InvoiceBuilderScreen({ route }: ScreenProps<{ invoiceId?: Id; childId?: Id; period?: DateRange }>) {
  const { invoiceId = null, childId = null, period = null } = route.params;
  const navigation = useAppNavigation();
  const hasHistory = useSyncState((state) => state.hasHistory);
  const { data, error, retry } = useLiveQuery(loadBuilder, invoiceId, childId, useToday());

  if (data && hasHistory) {
    const [firstChild, secondChild] = data.billableChildren;
    const onlyChildId = firstChild && !secondChild ? firstChild.child.id : null;
    return <InvoiceBuilder {...data} initialChildId={childId ?? onlyChildId} initialPeriod={period} />;
  }
  return (
    <Screen
      header={
        <ScreenHeader eyebrow="Invoices" title={invoiceId ? 'Edit draft' : 'New invoice'} onBack={navigation.goBack} />
      }
    >
      <HistoryGate>
        <QueryFallback error={error} onRetry={retry} />
      </HistoryGate>
    </Screen>
  );
}

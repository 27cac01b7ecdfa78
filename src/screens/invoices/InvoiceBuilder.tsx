import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import type { BillableChild } from '@/database/queries/billing';
import { findInvoice } from '@/database/queries/invoices';
import type { DateRange } from '@/domain/time/localDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { Id, Invoice, Setting } from '@/types/api';
import { DraftActions } from './DraftActions';
import { DraftLinesCard } from './DraftLinesCard';
import { DraftNotices } from './DraftNotices';
import { DraftPeriodCard } from './DraftPeriodCard';
import { DraftSummary } from './DraftSummary';
import { InvoiceCalendarCard } from './InvoiceCalendarCard';
import { STATUS_CHIPS } from './InvoiceStatusChip';
import { useDraftSubmission } from './useDraftSubmission';
import { useInvoiceDraft } from './useInvoiceDraft';

interface InvoiceBuilderProps {
  savedInvoice: Invoice | null;
  initialChildId: Id | null;
  initialPeriod: DateRange | null;
  billableChildren: BillableChild[];
  setting: Setting;
}

export function InvoiceBuilder({
  savedInvoice,
  initialChildId,
  initialPeriod,
  billableChildren,
  setting,
}: InvoiceBuilderProps) {
  const navigation = useAppNavigation();
  const state = useInvoiceDraft(savedInvoice, initialChildId, initialPeriod);
  const { invoiceId, saveAction, sendAction } = useDraftSubmission(savedInvoice?.id ?? null, state);
  const { data: invoice } = useLiveQuery(findInvoice, invoiceId);

  const { draft, recordsQuery } = state;
  const records = recordsQuery.data;
  const { child, contract } = billableChildren.find((item) => item.child.id === state.childId) ?? {};
  const headerProps = {
    eyebrow: invoice?.number ?? 'Invoices',
    title: savedInvoice ? 'Edit draft' : 'New invoice',
    onBack: navigation.goBack,
  };

  if (invoice && invoice.status !== 'draft' && !sendAction.isRunning) {
    return (
      <Screen header={<ScreenHeader {...headerProps} />}>
        <EmptyState
          title="This invoice is no longer a draft"
          message="It has been sent or voided, so it can’t be changed."
        >
          <Button label="Open invoice" onPress={() => navigation.replace('InvoiceDetail', { invoiceId: invoice.id })} />
        </EmptyState>
      </Screen>
    );
  }
  if (billableChildren.length === 0) {
    return (
      <Screen header={<ScreenHeader {...headerProps} />}>
        <EmptyState title="Nobody to invoice yet" message="Add a child, and their hours will appear here.">
          <Button label="Add a child" icon="add" onPress={() => navigation.navigate('ChildForm', {})} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={<ScreenHeader {...headerProps} actions={<Chip {...STATUS_CHIPS.draft} />} />}
      sidePanel={<DraftSummary fields={draft?.fields} recipients={records?.recipients} setting={setting} />}
      footer={
        <DraftActions
          fields={draft?.fields}
          recipients={records?.recipients ?? []}
          saveAction={saveAction}
          sendAction={sendAction}
        />
      }
    >
      <DraftPeriodCard state={state} billableChildren={billableChildren} isChildLocked={invoiceId !== null} />
      {draft && records && <DraftNotices state={state} draft={draft} records={records} invoiceId={invoiceId} />}
      <DraftLinesCard
        state={state}
        hasContract={contract !== undefined}
        ratePence={contract?.ratePence ?? child?.ratePenceOverride ?? setting.defaultRatePence}
      />
      <InvoiceCalendarCard calendar={draft?.fields.calendar} />
    </Screen>
  );
}

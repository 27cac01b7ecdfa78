import { useState } from 'react';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { saveDraft } from '@/database/commands/invoices';
import { loadBillingRun, type BillingRun } from '@/database/queries/billingRun';
import type { RecordReader } from '@/database/RecordReader';
import type { RecordWriter } from '@/database/RecordWriter';
import type { RunItem } from '@/domain/billing/billingRun';
import { formatPence, sumBy } from '@/domain/money/pence';
import { formatCount } from '@/domain/text/formatText';
import type { DateRange } from '@/domain/time/localDate';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import { getErrorMessage } from '@/services/api/errorMessages';
import { sendSavedDraft } from '@/services/session/sendSavedDraft';
import type { Workspace } from '@/services/session/Workspace';
import type { Id, LocalDate } from '@/types/api';

export type SendResult =
  { kind: 'sent'; invoiceId: Id; number: string | undefined } | { kind: 'failed'; message: string };

/** The invoices that were confirmed, as they were on screen, with a result for each one that has been tried. */
export interface Batch {
  items: RunItem[];
  results: SendResult[];
}

/** While a batch is shown, nothing is loaded, so that each send does not price every child again. */
async function findBillingRun(
  reader: RecordReader,
  isPaused: boolean,
  ...runArguments: [DateRange | null, Record<Id, LocalDate>, LocalDate]
): Promise<BillingRun | null> {
  return isPaused ? null : loadBillingRun(reader, ...runArguments);
}

async function sendItem(workspace: Workspace, { savedDraft, fields }: RunItem): Promise<SendResult> {
  try {
    const { id } = await workspace.database.write((writer: RecordWriter) =>
      saveDraft(writer, savedDraft?.id ?? null, fields),
    );
    await sendSavedDraft(workspace, id);
    const invoice = await workspace.database.read((reader: RecordReader) => reader.find('invoice', id));
    return { kind: 'sent', invoiceId: id, number: invoice?.number };
  } catch (error) {
    return { kind: 'failed', message: getErrorMessage(error) };
  }
}

export function sumTotals(items: readonly RunItem[]): number {
  return sumBy(items, ({ fields }) => fields.totalPence);
}

export function useBillingRun() {
  const workspace = useWorkspace();
  const [chosenPeriod, setChosenPeriod] = useState<DateRange | null>(null);
  const [startsByChildId, setStartsByChildId] = useState<Record<Id, LocalDate>>({});
  const [choicesByChildId, setChoicesByChildId] = useState<Record<Id, boolean>>({});
  const [batch, setBatch] = useState<Batch | null>(null);
  const query = useLiveQuery(findBillingRun, batch !== null, chosenPeriod, startsByChildId, useToday());

  const period = chosenPeriod ?? query.latestData?.period;
  const isSelected = ({ child, state, warnings }: RunItem) =>
    state === 'ready' && (choicesByChildId[child.id] ?? !warnings.some(({ needsReview }) => needsReview));
  const selectedItems = query.data?.items.filter(isSelected) ?? [];

  const sendAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Send ${formatCount(selectedItems.length, 'invoice')}?`,
      message: `They come to ${formatPence(sumTotals(selectedItems))}. Each family gets their own by email, with a PDF.`,
      confirmLabel: 'Send now',
    });
    if (!isConfirmed) {
      return;
    }
    setChosenPeriod(period ?? null);
    const results: SendResult[] = [];
    setBatch({ items: selectedItems, results: [] });
    for (const item of selectedItems) {
      results.push(await sendItem(workspace, item));
      setBatch({ items: selectedItems, results: [...results] });
    }
  });

  return {
    query,
    period,
    selectedItems,
    batch,
    sendAction,
    isSelected,
    setSelected: (childId: Id, value: boolean) => setChoicesByChildId((choices) => ({ ...choices, [childId]: value })),
    setStart: (childId: Id, start: LocalDate) => setStartsByChildId((starts) => ({ ...starts, [childId]: start })),
    setPeriod(newPeriod: DateRange) {
      setChosenPeriod(newPeriod);
      setStartsByChildId({});
      setChoicesByChildId({});
    },
    closeBatch: () => setBatch(null),
  };
}

export type BillingRunState = ReturnType<typeof useBillingRun>;

import { useState } from 'react';
import { getBillingRecords } from '@/database/queries/billing';
import type { RecordReader } from '@/database/RecordReader';
import { buildDraftFromRecords, type BillingRecords } from '@/domain/billing/billingRecords';
import { getDraftEdits, NO_EDITS, type DraftEdits } from '@/domain/billing/buildDraft';
import { getPeriodErrors } from '@/domain/invoice/draftValidation';
import type { DateRange } from '@/domain/time/localDate';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import type { Id, Invoice, InvoiceLine, LocalDate } from '@/types/api';

interface DraftValues extends DraftEdits {
  childId: Id | null;
  /** As typed. Null follows the suggested period. */
  period: DateRange | null;
}

function getInitialValues(invoice: Invoice | null, childId: Id | null, initialPeriod: DateRange | null): DraftValues {
  if (!invoice) {
    return { ...NO_EDITS, childId, period: initialPeriod };
  }
  const period = { start: invoice.periodStart, end: invoice.periodEnd };
  return { ...getDraftEdits(invoice.lines), childId: invoice.childId, period };
}

async function findBillingRecords(
  reader: RecordReader,
  childId: Id | null,
  today: LocalDate,
  period: DateRange | null,
): Promise<BillingRecords | null> {
  return childId === null ? null : getBillingRecords(reader, childId, today, period);
}

/** Holds what the user chose. The computed lines follow the records, so they are never out of date on this device. */
export function useInvoiceDraft(
  savedInvoice: Invoice | null,
  initialChildId: Id | null,
  initialPeriod: DateRange | null,
) {
  const [values, setValues] = useState(() => getInitialValues(savedInvoice, initialChildId, initialPeriod));
  const [isDirty, setIsDirty] = useState(false);
  const { childId, manualLines, waivedLateFees, waivedLateFeeDates = [] } = values;
  const periodErrors = values.period && getPeriodErrors(values.period);
  const recordsQuery = useLiveQuery(findBillingRecords, periodErrors ? null : childId, useToday(), values.period);

  const records = recordsQuery.data;
  const period = values.period ?? records?.period ?? null;
  const draft = childId && records ? buildDraftFromRecords(childId, records, values) : null;

  function editValues(changes: Partial<DraftValues>) {
    setValues((current) => ({ ...current, ...changes }));
    setIsDirty(true);
  }

  return {
    childId,
    period,
    periodErrors,
    recordsQuery,
    /** Null until a child and a valid period are chosen and the records have loaded. */
    draft,
    isDirty,
    setPeriod: (newPeriod: DateRange) => editValues({ period: newPeriod }),
    setChildId(newChildId: Id) {
      setValues((current) => ({ ...current, childId: newChildId }));
    },
    /** Replaces previousLine, or appends line if previousLine is null. */
    saveManualLine(previousLine: InvoiceLine | null, line: InvoiceLine) {
      const replacedLines = manualLines.map((item) => (item === previousLine ? line : item));
      editValues({ manualLines: previousLine ? replacedLines : [...manualLines, line] });
    },
    removeManualLine: (line: InvoiceLine) => editValues({ manualLines: manualLines.filter((item) => item !== line) }),
    waiveLateFee({ attendance, date }: InvoiceLine) {
      editValues({
        waivedLateFees: attendance ? [...waivedLateFees, attendance] : waivedLateFees,
        waivedLateFeeDates: date ? [...waivedLateFeeDates, date] : waivedLateFeeDates,
      });
    },
    restoreLateFees: () => editValues({ waivedLateFees: [], waivedLateFeeDates: [] }),
    /** Fixes the period, which would otherwise move on once the attendance is billed. */
    markSaved() {
      setValues((current) => ({ ...current, period }));
      setIsDirty(false);
    },
  };
}

export type InvoiceDraftState = ReturnType<typeof useInvoiceDraft>;

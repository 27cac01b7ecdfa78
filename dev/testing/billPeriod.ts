import { buildDraft, type DraftEdits, type DraftFields } from '@/domain/billing/buildDraft';
import { buildContractAccount } from '@/domain/billing/contractBill';
import { getLedgerRange, type IssuedInvoice } from '@/domain/billing/ledger';
import type { Schedule } from '@/domain/schedule/scheduledDay';
import type { DateRange } from '@/domain/time/localDate';
import type { Attendance, Id } from '@/types/api';

export interface BillingScenario {
  childId: Id;
  schedule: Schedule;
  attendance?: readonly Attendance[];
  /** The child's sent invoices, in the order of their periods. */
  invoices?: readonly IssuedInvoice[];
  edits?: DraftEdits;
}

/** Builds a draft as the app does, from records in memory in place of the device's database. */
export function billPeriod(
  { childId, schedule, attendance = [], invoices = [], edits }: BillingScenario,
  period: DateRange,
): DraftFields {
  const range = getLedgerRange(period, schedule.contracts, invoices[invoices.length - 1] ?? null);
  const visits = attendance.filter((record) => record.childId === childId);
  const contractAccount = buildContractAccount({ childId, schedule, visits }, invoices, range);
  return buildDraft({ childId, period, attendance, contractAccount, edits }).fields;
}

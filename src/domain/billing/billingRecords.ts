import type { DateRange } from '@/domain/time/localDate';
import type { Guardian, Id } from '@/types/api';
import { buildDraft, type Draft, type DraftEdits } from './buildDraft';
import type { ContractAccount } from './contractBill';
import type { UnbilledRecords } from './draftWarnings';

/** Everything that a child's invoice for period depends on. */
export interface BillingRecords extends UnbilledRecords {
  period: DateRange;
  contractAccount: ContractAccount;
  hasRefusedScheduleChange: boolean;
  /** True if the child's contract depends on term dates that have not been entered for period. */
  lacksTermDates: boolean;
  recipients: Guardian[];
}

export function buildDraftFromRecords(childId: Id, records: BillingRecords, edits: DraftEdits): Draft {
  const { period, billableAttendance, contractAccount } = records;
  return buildDraft({ childId, period, attendance: billableAttendance, contractAccount, edits });
}

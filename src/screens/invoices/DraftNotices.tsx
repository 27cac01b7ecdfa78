import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { BillingRecords } from '@/domain/billing/billingRecords';
import type { Draft } from '@/domain/billing/buildDraft';
import { getDraftWarnings } from '@/domain/billing/draftWarnings';
import { formatCount } from '@/domain/text/formatText';
import { formatDate } from '@/domain/time/formatDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { TermDatesNotice } from '@/screens/contracts/TermDatesNotice';
import type { Attendance, Id } from '@/types/api';
import type { InvoiceDraftState } from './useInvoiceDraft';

/** Returns "the visit on Mon 4 Jan" or "3 visits". */
function describeVisits([firstRecord, ...otherRecords]: Attendance[]): string {
  return firstRecord && otherRecords.length === 0
    ? `the visit on ${formatDate(firstRecord.date)}`
    : formatCount(otherRecords.length + 1, 'visit');
}

interface DraftNoticesProps {
  state: InvoiceDraftState;
  draft: Draft;
  records: BillingRecords;
  invoiceId: Id | null;
}

/** Points out what the draft leaves out or repeats. */
export function DraftNotices({ state, draft, records, invoiceId }: DraftNoticesProps) {
  const navigation = useAppNavigation();
  const { childId, periodEnd } = draft.fields;
  const warnings = getDraftWarnings({ ...draft.fields, id: invoiceId }, records);
  const { openAttendance, openContractAttendance, refusedAttendance, earlierAttendance, overlappingDraft } = warnings;
  const [earliestRecord] = earlierAttendance;
  const [earliestDate] = draft.earlierDates;
  const registerButton = (
    <Button label="Open register" variant="surface" onPress={() => navigation.push('ChildDetail', { childId })} />
  );

  return (
    <>
      {records.hasRefusedScheduleChange && (
        <Notice
          variant="error"
          message="A change to the contract or the planner wasn’t saved, so these lines may be wrong."
          action={<Button label="Review" variant="surface" onPress={() => navigation.navigate('RefusedChanges')} />}
        />
      )}
      {records.lacksTermDates && (
        <TermDatesNotice message="Your term dates don’t cover all these days, so the rest are priced as holidays." />
      )}
      {refusedAttendance.length > 0 && (
        <Notice
          variant="error"
          message={`Left out until you review a change that wasn’t saved: ${describeVisits(refusedAttendance)}.`}
          action={<Button label="Review" variant="surface" onPress={() => navigation.navigate('RefusedChanges')} />}
        />
      )}
      {openAttendance.length > 0 && (
        <Notice
          variant="warning"
          message={`Left out, with no check-out yet: ${describeVisits(openAttendance)}.`}
          action={registerButton}
        />
      )}
      {openContractAttendance.length > 0 && (
        <Notice
          variant="warning"
          message={`Any extra hours or late fee are left out, with no check-out yet: ${describeVisits(openContractAttendance)}.`}
          action={registerButton}
        />
      )}
      {earliestRecord && (
        <Notice
          variant="warning"
          message={`Not yet invoiced, before these dates: ${describeVisits(earlierAttendance)}.`}
          action={
            <Button
              label="Include"
              variant="surface"
              onPress={() => state.setPeriod({ start: earliestRecord.date, end: periodEnd })}
            />
          }
        />
      )}
      {earliestDate && (
        <Notice
          variant="warning"
          message={`Not yet invoiced, before these dates: ${formatCount(draft.earlierDates.length, 'booked day')} from ${formatDate(earliestDate)}.`}
          action={
            <Button
              label="Include"
              aria-label="Include earlier booked days"
              variant="surface"
              onPress={() => state.setPeriod({ start: earliestDate, end: periodEnd })}
            />
          }
        />
      )}
      {overlappingDraft && (
        <Notice
          variant="info"
          message={`${overlappingDraft.number ?? 'Another draft'} also has some of these ${draft.fields.entries.length > 0 ? 'days' : 'visits'}. Only the first one you send will charge for them.`}
          action={
            <Button
              label="Open draft"
              variant="surface"
              onPress={() => navigation.replace('InvoiceBuilder', { invoiceId: overlappingDraft.id })}
            />
          }
        />
      )}
      {draft.waivedLines.length > 0 && (
        <Notice
          variant="info"
          message={`${formatCount(draft.waivedLines.length, 'late fee')} removed.`}
          action={<Button label="Put back" variant="surface" onPress={state.restoreLateFees} />}
        />
      )}
    </>
  );
}

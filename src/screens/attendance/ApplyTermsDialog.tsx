import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { DateField } from '@/components/form/DateField';
import { ErrorNotice } from '@/components/Notice';
import { Dialog } from '@/components/overlay/Dialog';
import { DialogActions } from '@/components/overlay/DialogActions';
import { showToast } from '@/components/overlay/toast';
import { Text } from '@/components/Text';
import { applyTermsChange } from '@/database/commands/attendance';
import type { RecordWriter } from '@/database/RecordWriter';
import type { TermName, TermsChange } from '@/domain/attendance/termsChange';
import { formatCount, formatList } from '@/domain/text/formatText';
import { formatDate } from '@/domain/time/formatDate';
import { getMonthRange } from '@/domain/time/localDate';
import { dateSchema } from '@/domain/validation/fieldSchemas';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import { colors } from '@/styles/tokens';
import type { LocalDate } from '@/types/api';

const TERM_LABELS: Record<TermName, string> = {
  ratePence: 'hourly rate',
  lateFeePence: 'late fee',
  bookings: 'booked times',
};

export interface TermsOffer {
  change: TermsChange;
  /** The date of each record that change would alter. */
  recordDates: LocalDate[];
  earliestDate: LocalDate;
  latestDate: LocalDate;
  onClose: () => void;
}

export function ApplyTermsDialog({ change, recordDates, earliestDate, latestDate, onClose }: TermsOffer) {
  const { database } = useWorkspace();
  const countRecordsFrom = (fromDate: LocalDate) => recordDates.filter((date) => date >= fromDate).length;
  const fromDateSchema = dateSchema.refine(
    (date) => date <= latestDate,
    `Choose ${formatDate(latestDate, 'year')} or earlier. There are no later visits to change.`,
  );
  const { control, handleSubmit } = useForm({
    defaultValues: { fromDate: getMonthRange(latestDate).start },
    resolver: zodResolver(z.object({ fromDate: fromDateSchema })),
  });
  const validFromDate = fromDateSchema.safeParse(useWatch({ control, name: 'fromDate' })).data;

  const action = useAsyncAction(
    async ({ fromDate }: { fromDate: LocalDate }) => {
      const recordCount = await database.write((writer: RecordWriter) => applyTermsChange(writer, change, fromDate));
      showToast({ message: `${formatCount(recordCount, 'visit')} updated` });
      onClose();
    },
    { errorDisplay: 'inline' },
  );

  return (
    <Dialog
      eyebrow="Saved"
      title="Change earlier visits too?"
      onClose={onClose}
      footer={
        <DialogActions
          confirmLabel={
            validFromDate ? `Update ${formatCount(countRecordsFrom(validFromDate), 'visit')}` : 'Update visits'
          }
          cancelLabel="Leave them"
          isLoading={action.isRunning}
          onConfirm={handleSubmit(action.run)}
          onCancel={onClose}
        />
      }
    >
      <Text color={colors.textMuted}>
        New visits use the new {formatList(change.termNames.map((name) => TERM_LABELS[name]))}. You can also update
        visits that you haven’t invoiced yet.
      </Text>
      <DateField
        control={control}
        name="fromDate"
        label="Apply from"
        hint={`The earliest is on ${formatDate(earliestDate, 'year')}.`}
        maxDate={latestDate}
      />
      <ErrorNotice message={action.errorMessage} />
    </Dialog>
  );
}

import { useState } from 'react';

import { Button } from '@/components/Button';
import { ErrorState } from '@/components/ErrorState';
import { Input } from '@/components/form/Input';
import { ToggleRow } from '@/components/form/ToggleField';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Dialog } from '@/components/overlay/Dialog';
import { DialogActions } from '@/components/overlay/DialogActions';
import { showToast } from '@/components/overlay/toast';
import { Text } from '@/components/Text';
import { recordDose } from '@/database/commands/medicines';
import { listRecentDoses } from '@/database/queries/medicines';
import { isSigned, type PermissionRecord } from '@/domain/care/careRecord';
import { formatRelativeDateTime, getCareTitle } from '@/domain/care/describeCareRecord';
import { formatAllergies, hasAllergies } from '@/domain/child/allergies';
import { getChildName } from '@/domain/child/childName';
import { findConflictingDose, getDoseRefusal } from '@/domain/medicine/dose';
import { formatInterval, getPermissionStatus } from '@/domain/medicine/permission';
import { toLocalTime, toTimestamp } from '@/domain/time/londonTime';
import { useAdapters } from '@/hooks/useAdapters';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { confirmDiscard } from '@/hooks/useUnsavedChangesGuard';
import { useWorkspace } from '@/hooks/useWorkspace';
import { TimeStepper } from '@/screens/attendance/TimeStepper';
import { useTimeSelection } from '@/screens/attendance/useTimeSelection';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import { DayNavigator } from '@/screens/diary/DayNavigator';
import type { Child, Id, Timestamp } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';

import { WithdrawalNotice } from './WithdrawalNotice';

interface DoseDialogProps {
  child: Child;
  permission: PermissionRecord;
  onRequestSignature: () => void;
  onClose: () => void;
}

export function DoseDialog({ child, permission, onRequestSignature, onClose }: DoseDialogProps) {
  const { database } = useWorkspace();
  const { clock } = useAdapters();
  const today = useToday();
  const time = useTimeSelection();
  const [note, setNote] = useState('');
  const [initialDate] = useState(today);
  const [date, setDate] = useState(initialDate);
  const [confirmedDoseId, setConfirmedDoseId] = useState<Id>();
  const { latestData: recentDoses, error, retry } = useLiveQuery(listRecentDoses, child.id, date);
  const { record } = permission;
  const status = getPermissionStatus(permission, today);
  const applyDate = (value: Timestamp) => (date === initialDate ? value : toTimestamp(date, toLocalTime(value)));
  const selectedTime = applyDate(time.value ?? time.stepperProps.initialValue);
  const refusal = getDoseRefusal(permission, selectedTime);
  const conflictingDose = refusal === null ? findConflictingDose(record, recentDoses ?? [], selectedTime) : undefined;
  // A confirmation covers the dose that was shown, not one that arrives from another device afterwards.
  const isEarlyConfirmed = conflictingDose !== undefined && conflictingDose.id === confirmedDoseId;
  // A permission that has ended or been withdrawn keeps the time, so that an earlier dose can be recorded.
  const hasTime = isSigned(permission) && status !== 'upcoming';

  const save = useAsyncAction(
    async () => {
      const details = { givenAt: selectedTime, note: note.trim(), isEarlyConfirmed };
      await database.write((writer) => recordDose(writer, record.id, details, clock.getNow()));
      onClose();
      showToast({ message: time.formatAction(`${record.medicineName} given`) });
    },
    { errorDisplay: 'inline' },
  );

  async function requestClose() {
    if (await confirmDiscard(note.trim() !== '')) {
      onClose();
    }
  }

  // Without recentDoses, the form would present a dose that is too soon as safe.
  if (!recentDoses) {
    return error ? (
      <Dialog title={getCareTitle(permission)} onClose={onClose}>
        <ErrorState onRetry={retry} />
      </Dialog>
    ) : null;
  }

  return (
    <Dialog
      eyebrow={getChildName(child)}
      title={getCareTitle(permission)}
      subtitle={formatInterval(record.minIntervalHours)}
      leading={<ChildAvatar child={child} size={64} />}
      onClose={requestClose}
      footer={
        <>
          <ErrorNotice message={save.errorMessage} />
          {status === 'unsigned' && (
            <Button label="Sign on this device" icon="create" size="large" onPress={onRequestSignature} />
          )}
          {hasTime ? (
            <DialogActions
              confirmLabel={time.formatAction('Given')}
              isDisabled={refusal !== null || (conflictingDose !== undefined && !isEarlyConfirmed)}
              isLoading={save.isRunning}
              onConfirm={() => time.submit(() => save.run())}
              onCancel={requestClose}
            />
          ) : (
            <Button label="Close" variant="soft" onPress={onClose} />
          )}
        </>
      }
    >
      {refusal !== null && (
        <Notice variant="error" icon="hand-left" title="Don’t give this medicine" message={refusal} />
      )}
      <WithdrawalNotice permission={record} />
      {hasAllergies(child.allergies) && (
        <Notice variant="error" icon="warning" message={`Allergy: ${formatAllergies(child.allergies)}`} />
      )}
      {record.instructions !== '' && <Text>{record.instructions}</Text>}
      {hasTime && <DayNavigator date={date} today={today} onChange={setDate} />}
      {hasTime && <TimeStepper label="Time given" {...time.stepperProps} />}
      {conflictingDose && (
        <>
          <Notice
            variant="warning"
            title="Too soon for another dose"
            message={`${conflictingDose.givenAt > selectedTime ? 'Next' : 'Last'} dose: ${formatRelativeDateTime(conflictingDose.givenAt, today)}, ${conflictingDose.dose}.`}
          />
          <ToggleRow
            role="checkbox"
            label="I’ve checked, and still need to record it"
            value={isEarlyConfirmed}
            onChange={(isChecked) => setConfirmedDoseId(isChecked ? conflictingDose.id : undefined)}
          />
        </>
      )}
      {hasTime && (
        <Input
          label="Note (optional)"
          maxLength={SCHEMA_LIMITS.FreeText.maxLength}
          value={note}
          onChangeText={setNote}
        />
      )}
    </Dialog>
  );
}

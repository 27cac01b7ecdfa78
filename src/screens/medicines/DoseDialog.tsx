import { useState } from 'react';

import { Button } from '@/components/Button';
import { Input } from '@/components/form/Input';
import { ToggleRow } from '@/components/form/ToggleField';
import { Row } from '@/components/layout/Stack';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Dialog } from '@/components/overlay/Dialog';
import { DialogActions } from '@/components/overlay/DialogActions';
import { showToast } from '@/components/overlay/toast';
import { recordDose } from '@/database/commands/medicines';
import type { PermissionRecord } from '@/domain/care/careRecord';
import { formatRelativeDateTime, getCareTitle } from '@/domain/care/describeCareRecord';
import { hasAllergies } from '@/domain/child/allergies';
import { getChildName } from '@/domain/child/childName';
import { findConflictingDose, getDoseRefusal } from '@/domain/medicine/dose';
import { formatInterval, getPermissionStatus } from '@/domain/medicine/permission';
import { useAdapters } from '@/hooks/useAdapters';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useNow';
import { confirmDiscard } from '@/hooks/useUnsavedChangesGuard';
import { useWorkspace } from '@/hooks/useWorkspace';
import { TimeStepper } from '@/screens/attendance/TimeStepper';
import { useTimeSelection } from '@/screens/attendance/useTimeSelection';
import { AllergyChip } from '@/screens/children/AllergyChip';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import type { Child, MedicineDose, Timestamp } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';

import { WithdrawalNotice } from './WithdrawalNotice';

interface DoseDialogProps {
  child: Child;
  permission: PermissionRecord;
  recentDoses: readonly MedicineDose[];
  onRequestSignature: () => void;
  onClose: () => void;
}

export function DoseDialog({ child, permission, recentDoses, onRequestSignature, onClose }: DoseDialogProps) {
  const { database } = useWorkspace();
  const { clock } = useAdapters();
  const today = useToday();
  const time = useTimeSelection();
  const [note, setNote] = useState('');
  const [isEarlyConfirmed, setIsEarlyConfirmed] = useState(false);
  const { record } = permission;
  const status = getPermissionStatus(permission, today);
  const selectedTime = time.value ?? time.stepperProps.initialValue;
  const refusal = getDoseRefusal(permission, selectedTime);
  const conflictingDose = refusal === null ? findConflictingDose(record, recentDoses, selectedTime) : undefined;
  // A withdrawn permission keeps the time, so that a dose from before the withdrawal can be recorded.
  const hasTime = status === 'active' || status === 'withdrawn';

  const save = useAsyncAction(
    async (givenAt: Timestamp) => {
      const details = { givenAt, note: note.trim(), isEarlyConfirmed };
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

  return (
    <Dialog
      eyebrow={getChildName(child)}
      title={getCareTitle(permission)}
      subtitle={record.instructions || formatInterval(record.minIntervalHours)}
      leading={<ChildAvatar child={child} size={64} />}
      onClose={requestClose}
      footer={
        <>
          <ErrorNotice message={save.errorMessage} />
          {status === 'unsigned' && (
            <Button label="Sign on this tablet" icon="create" size="large" onPress={onRequestSignature} />
          )}
          {hasTime ? (
            <DialogActions
              confirmLabel={time.formatAction('Given')}
              isDisabled={refusal !== null || (conflictingDose !== undefined && !isEarlyConfirmed)}
              isLoading={save.isRunning}
              onConfirm={() => time.submit(save.run)}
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
        <Row>
          <AllergyChip allergies={child.allergies} prefix="Allergy: " />
        </Row>
      )}
      {hasTime && <TimeStepper label="Time given" {...time.stepperProps} />}
      {conflictingDose && (
        <>
          <Notice
            variant="warning"
            title="Too soon for another dose"
            message={`Last dose: ${formatRelativeDateTime(conflictingDose.givenAt, today)}, ${conflictingDose.dose}.\n${formatInterval(record.minIntervalHours)}.`}
          />
          <ToggleRow
            role="checkbox"
            label="I’ve checked, and still need to record it"
            value={isEarlyConfirmed}
            onChange={setIsEarlyConfirmed}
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

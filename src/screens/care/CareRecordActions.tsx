import { useState } from 'react';

import { FooterButton, FooterButtons } from '@/components/layout/FooterButtons';
import { showToast } from '@/components/overlay/toast';
import { signRecords } from '@/database/commands/careRecords';
import { isSigned, type CareRecord } from '@/domain/care/careRecord';
import { canWithdraw, getPermissionStatus } from '@/domain/medicine/permission';
import { useAdapters } from '@/hooks/useAdapters';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import { UnsignedAccidentButtons } from '@/screens/accidents/UnsignedAccidentButtons';
import { DoseDialog } from '@/screens/medicines/DoseDialog';
import { WithdrawButton } from '@/screens/medicines/WithdrawButton';
import type { Child, LocalDate } from '@/types/api';

import { CorrectionDialog } from './CorrectionDialog';
import { SignatureDialog } from './SignatureDialog';

function ConfirmButton({ careRecord }: { careRecord: CareRecord }) {
  const { database, membership } = useWorkspace();
  const { clock } = useAdapters();
  const isPermission = careRecord.entity === 'medicinePermission';
  const confirm = useAsyncAction(async () => {
    const signer = { signerName: membership.displayName, drawing: '' };
    await database.write((writer) => signRecords(writer, [careRecord], signer, clock.getNow()));
    showToast({ message: isPermission ? 'Permission saved' : 'Thank you for confirming' });
  });
  return (
    <FooterButton
      label={isPermission ? 'I give permission' : 'I have read this'}
      icon="checkmark"
      size="large"
      onPress={confirm.run}
    />
  );
}

type CareAction = 'confirm' | 'sign' | 'recordDose' | 'withdraw' | 'edit' | 'correct';

export function listCareActions(careRecord: CareRecord, isParent: boolean, today: LocalDate): CareAction[] {
  const actions: CareAction[] = [];
  const signAction = isParent ? 'confirm' : 'sign';
  if (careRecord.entity === 'medicinePermission') {
    const status = getPermissionStatus(careRecord, today);
    if (status === 'unsigned') {
      actions.push(signAction);
    }
    if (!isParent && isSigned(careRecord)) {
      actions.push('recordDose');
    }
    if (canWithdraw(status)) {
      actions.push('withdraw');
    }
    return actions;
  }
  if (!isSigned(careRecord)) {
    actions.push(signAction);
  }
  if (!isParent) {
    actions.push(careRecord.entity === 'accident' && !isSigned(careRecord) ? 'edit' : 'correct');
  }
  return actions;
}

interface CareRecordActionsProps {
  child: Child;
  careRecord: CareRecord;
  actions: readonly CareAction[];
}

/** The buttons of a record's screen, for either role. */
export function CareRecordActions({ child, careRecord, actions }: CareRecordActionsProps) {
  const [openDialog, setOpenDialog] = useState<'signature' | 'correction' | 'dose'>();
  const isPermission = careRecord.entity === 'medicinePermission';
  const closeDialog = () => setOpenDialog(undefined);

  return (
    <FooterButtons>
      {actions.includes('confirm') && <ConfirmButton careRecord={careRecord} />}
      {actions.includes('sign') && (
        <FooterButton
          label="Sign on this device"
          icon="create"
          size="large"
          onPress={() => setOpenDialog('signature')}
        />
      )}
      {actions.includes('recordDose') && (
        <FooterButton label="Record a dose" icon="medkit" variant="outline" onPress={() => setOpenDialog('dose')} />
      )}
      {actions.includes('withdraw') && isPermission && <WithdrawButton permission={careRecord} />}
      {actions.includes('edit') && careRecord.entity === 'accident' && (
        <UnsignedAccidentButtons accident={careRecord.record} />
      )}
      {actions.includes('correct') && (
        <FooterButton
          label="Add a correction"
          icon="add"
          variant="outline"
          onPress={() => setOpenDialog('correction')}
        />
      )}
      {openDialog === 'signature' && <SignatureDialog child={child} careRecords={[careRecord]} onClose={closeDialog} />}
      {openDialog === 'correction' && <CorrectionDialog careRecord={careRecord} onClose={closeDialog} />}
      {openDialog === 'dose' && isPermission && (
        <DoseDialog
          child={child}
          permission={careRecord}
          onRequestSignature={() => setOpenDialog('signature')}
          onClose={closeDialog}
        />
      )}
    </FooterButtons>
  );
}

import { useState } from 'react';

import { Button } from '@/components/Button';
import { Column } from '@/components/layout/Stack';
import { showToast } from '@/components/overlay/toast';
import { signRecords } from '@/database/commands/careRecords';
import { isSigned, type CareRecord } from '@/domain/care/careRecord';
import { getPermissionStatus } from '@/domain/medicine/permission';
import { useAdapters } from '@/hooks/useAdapters';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import { UnsignedAccidentButtons } from '@/screens/accidents/UnsignedAccidentButtons';
import { DoseDialog } from '@/screens/medicines/DoseDialog';
import { WithdrawButton } from '@/screens/medicines/WithdrawButton';
import type { Child } from '@/types/api';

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
    <Button
      label={isPermission ? 'I give permission' : 'I have read this'}
      icon="checkmark"
      size="large"
      onPress={confirm.run}
    />
  );
}

/** The buttons of a record's screen, for either role. */
export function CareRecordActions({ child, careRecord }: { child: Child; careRecord: CareRecord }) {
  const isParent = useWorkspace().membership.role === 'parent';
  const today = useToday();
  const [openDialog, setOpenDialog] = useState<'signature' | 'correction' | 'dose'>();
  const isPermission = careRecord.entity === 'medicinePermission';
  const canSign = isPermission ? getPermissionStatus(careRecord, today) === 'unsigned' : !isSigned(careRecord);
  const isEditable = careRecord.entity === 'accident' && canSign;
  const closeDialog = () => setOpenDialog(undefined);

  return (
    <Column gap="sm">
      {canSign && isParent && <ConfirmButton careRecord={careRecord} />}
      {canSign && !isParent && (
        <Button label="Sign on this tablet" icon="create" size="large" onPress={() => setOpenDialog('signature')} />
      )}
      {!isParent && isPermission && isSigned(careRecord) && (
        <Button label="Record a dose" icon="medkit" variant="outline" onPress={() => setOpenDialog('dose')} />
      )}
      {isPermission && <WithdrawButton permission={careRecord} />}
      {!isParent && isEditable && <UnsignedAccidentButtons accident={careRecord.record} />}
      {!isParent && !isEditable && !isPermission && (
        <Button label="Add a correction" icon="add" variant="outline" onPress={() => setOpenDialog('correction')} />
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
    </Column>
  );
}

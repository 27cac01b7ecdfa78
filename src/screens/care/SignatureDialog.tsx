import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/layout/Stack';
import { ErrorNotice } from '@/components/Notice';
import { Dialog } from '@/components/overlay/Dialog';
import { DialogActions } from '@/components/overlay/DialogActions';
import { showToast } from '@/components/overlay/toast';
import { Text } from '@/components/Text';
import { signRecords } from '@/database/commands/careRecords';
import type { CareRecord } from '@/domain/care/careRecord';
import { formatDateTime, getCareTitle, getKindLabel, listCareDetails } from '@/domain/care/describeCareRecord';
import { hasStroke } from '@/domain/care/drawing';
import { getChildName } from '@/domain/child/childName';
import { getFirstName } from '@/domain/text/formatText';
import { UserFacingError } from '@/domain/UserFacingError';
import { createNameSchema } from '@/domain/validation/fieldSchemas';
import { useAdapters } from '@/hooks/useAdapters';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import { CollectorPicker } from '@/screens/attendance/CollectorPicker';
import { DoseWarnings } from '@/screens/medicines/DoseWarnings';
import { colors, radii, spacing } from '@/styles/tokens';
import type { Child } from '@/types/api';

import { CARE_ICONS } from './careIcons';
import { SignaturePad } from './SignaturePad';

const signerNameSchema = createNameSchema('Choose who is signing.');

function RecordSummary({ careRecord }: { careRecord: CareRecord }) {
  const correctionDetails = careRecord.corrections.map(({ createdAt, text }) => ({
    label: `Correction of ${formatDateTime(createdAt)}`,
    value: text,
  }));
  return (
    <Column gap="sm" style={styles.summary}>
      <Row gap="md">
        <IconTile {...CARE_ICONS[careRecord.entity]} />
        <Text variant="label" style={styles.title}>
          {getKindLabel(careRecord)}: {getCareTitle(careRecord)}
        </Text>
      </Row>
      {[...listCareDetails(careRecord), ...correctionDetails].map(({ label, value }, index) => (
        <Text key={index} variant="bodySmall">
          <Text variant="labelMedium" color={colors.textMuted}>
            {label}:{' '}
          </Text>
          {value}
        </Text>
      ))}
      {careRecord.entity === 'medicineDose' && <DoseWarnings dose={careRecord.record} />}
    </Column>
  );
}

interface SignatureDialogProps {
  child: Child;
  /** One signature covers them all. Later changes are ignored, so that the signer signs what they read. */
  careRecords: readonly CareRecord[];
  initialSignerName?: string;
  onClose: () => void;
}

export function SignatureDialog({ child, careRecords, initialSignerName = '', onClose }: SignatureDialogProps) {
  const { database } = useWorkspace();
  const { clock } = useAdapters();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [subjects] = useState(careRecords);
  const [typedName, setTypedName] = useState(initialSignerName);
  const [drawing, setDrawing] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isPermission = subjects.some(({ entity }) => entity === 'medicinePermission');

  const sign = useAsyncAction(
    async () => {
      setIsSubmitted(true);
      const { data: signerName, error } = signerNameSchema.safeParse(typedName);
      if (error) {
        throw new UserFacingError(error.issues.map(({ message }) => message).join(' '));
      }
      if (hasStroke(drawing)) {
        await database.write((writer) => signRecords(writer, subjects, { signerName, drawing }, clock.getNow()));
        onClose();
        showToast({ message: `Signed by ${getFirstName(signerName)}` });
      }
    },
    { errorDisplay: 'inline' },
  );

  return (
    <Dialog
      eyebrow={isPermission ? 'Give permission' : 'Read and sign'}
      title={getChildName(child)}
      width="wide"
      onClose={onClose}
      footer={
        <>
          {!isKeyboardVisible && (
            <Column style={styles.pad}>
              <SignaturePad
                drawing={drawing}
                onChange={setDrawing}
                errorMessage={isSubmitted && !hasStroke(drawing) ? 'Please sign in the box.' : undefined}
              />
            </Column>
          )}
          <ErrorNotice message={sign.errorMessage} />
          <DialogActions
            confirmLabel={isPermission ? 'I give permission' : 'I have read this'}
            cancelLabel="Not now"
            isLoading={sign.isRunning}
            onConfirm={sign.run}
            onCancel={onClose}
          />
        </>
      }
    >
      <CollectorPicker
        label="Who is signing?"
        childId={child.id}
        isGuardianRequired={isPermission}
        initialName={initialSignerName}
        onChange={setTypedName}
      />
      {subjects.map((careRecord) => (
        <RecordSummary key={careRecord.record.id} careRecord={careRecord} />
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  summary: { borderColor: colors.border, borderRadius: radii.tile, borderWidth: 1, padding: spacing.md },
  title: { flex: 1 },
  pad: { alignSelf: 'center', maxWidth: 400, width: '100%' },
});

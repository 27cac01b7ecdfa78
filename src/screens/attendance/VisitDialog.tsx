import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout/Stack';
import { ErrorNotice } from '@/components/Notice';
import { Dialog } from '@/components/overlay/Dialog';
import { DialogActions } from '@/components/overlay/DialogActions';
import { getChildName } from '@/domain/child/childName';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import { LimitWarningStep } from '@/screens/ratios/LimitWarningStep';
import type { Child } from '@/types/api';

import type { CapacityWarning } from './useVisitSave';

interface VisitDialogProps {
  child: Child;
  eyebrow: string;
  subtitle?: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  /** Shows the second step. The fields stay mounted, so that they keep their values. */
  capacityWarning: CapacityWarning | undefined;
  errorMessage: string | undefined;
  children: ReactNode;
}

/** The frame of every dialog that stores a visit. */
export function VisitDialog(props: VisitDialogProps) {
  const { child, eyebrow, subtitle, confirmLabel, onConfirm, onClose, capacityWarning, errorMessage } = props;
  return (
    <Dialog
      eyebrow={eyebrow}
      title={getChildName(child)}
      subtitle={subtitle}
      leading={<ChildAvatar child={child} size={64} />}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          {capacityWarning ? (
            <DialogActions
              confirmLabel="Check in anyway"
              cancelLabel="Back"
              onConfirm={capacityWarning.confirm}
              onCancel={capacityWarning.dismiss}
            />
          ) : (
            <DialogActions confirmLabel={confirmLabel} onConfirm={onConfirm} onCancel={onClose} />
          )}
        </>
      }
    >
      <Column style={capacityWarning && styles.hidden}>{props.children}</Column>
      {capacityWarning && <LimitWarningStep warning={capacityWarning} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});

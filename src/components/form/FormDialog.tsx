import type { ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { confirmDiscard } from '@/hooks/useUnsavedChangesGuard';

import { ErrorNotice } from '../Notice';
import { Dialog, type DialogProps } from '../overlay/Dialog';
import { DialogActions } from '../overlay/DialogActions';

interface FormDialogProps<Values extends FieldValues, Output> extends Omit<DialogProps, 'footer'> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Receives the parsed values, and closes the dialog itself. If it rejects, the dialog shows the error. */
  onSubmit: (output: Output) => Promise<unknown>;
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  isDestructive?: boolean;
  children: ReactNode;
}

/** A Dialog that validates and submits `form`, and asks before it discards changes. */
export function FormDialog<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel = 'Save',
  isSubmitDisabled,
  isDestructive,
  onClose,
  children,
  ...dialogProps
}: FormDialogProps<Values, Output>) {
  const { isDirty } = form.formState;
  const submit = useAsyncAction(form.handleSubmit(onSubmit), { errorDisplay: 'inline' });

  async function requestClose() {
    if (!submit.isRunning && (await confirmDiscard(isDirty))) {
      onClose();
    }
  }

  return (
    <Dialog
      {...dialogProps}
      onClose={requestClose}
      footer={
        <>
          <ErrorNotice message={submit.errorMessage} />
          <DialogActions
            confirmLabel={submitLabel}
            isDestructive={isDestructive}
            isDisabled={isSubmitDisabled}
            isLoading={submit.isRunning}
            onConfirm={submit.run}
            onCancel={requestClose}
          />
        </>
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Dialog>
  );
}

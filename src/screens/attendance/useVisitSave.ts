import { useState } from 'react';

import type { WriteContext } from '@/database/commands/admission';
import type { RecordWriter } from '@/database/RecordWriter';
import { CapacityError } from '@/domain/attendance/capacity';
import { VisitError } from '@/domain/attendance/visitValidation';
import { useAdapters } from '@/hooks/useAdapters';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Attendance, RatioException } from '@/types/api';

type VisitCommand = (writer: RecordWriter, context: WriteContext) => Promise<Attendance>;

export interface CapacityWarning {
  error: CapacityError;
  exception: RatioException | undefined;
  setException: (exception: RatioException | undefined) => void;
  confirm: () => void;
  dismiss: () => void;
}

interface VisitSaveOptions {
  onSaved: (record: Attendance) => void;
  onInvalid: (error: VisitError) => void;
}

/** Runs a command that stores a visit. One that would exceed a limit waits for `capacityWarning.confirm`. */
export function useVisitSave({ onSaved, onInvalid }: VisitSaveOptions) {
  const { database, membership } = useWorkspace();
  const { clock } = useAdapters();
  const [unconfirmed, setUnconfirmed] = useState<{ command: VisitCommand; error: CapacityError }>();
  const [exception, setException] = useState<RatioException>();

  const action = useAsyncAction(
    async (command: VisitCommand, overriddenBy?: string) => {
      try {
        const context = { now: clock.getNow(), overriddenBy, ratioException: exception };
        onSaved(await database.write((writer: RecordWriter) => command(writer, context)));
      } catch (error) {
        if (error instanceof CapacityError) {
          setUnconfirmed({ command, error });
          setException(error.admission.lastException);
        } else if (error instanceof VisitError) {
          setUnconfirmed(undefined);
          onInvalid(error);
        } else {
          throw error;
        }
      }
    },
    { errorDisplay: 'inline' },
  );

  const capacityWarning: CapacityWarning | undefined = unconfirmed && {
    error: unconfirmed.error,
    exception,
    setException,
    confirm: () => action.run(unconfirmed.command, membership.displayName),
    dismiss: () => setUnconfirmed(undefined),
  };

  return { save: (command: VisitCommand) => action.run(command), capacityWarning, errorMessage: action.errorMessage };
}

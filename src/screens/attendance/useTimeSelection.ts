import { useState } from 'react';

import { toLocalTime, truncateToMinute } from '@/domain/time/londonTime';
import { useAdapters } from '@/hooks/useAdapters';
import type { Timestamp } from '@/types/api';

const INVALID_TIME_MESSAGE = 'Enter a time, such as 08:30.';

/** The state of a TimeStepper. It starts at the current minute, or at earliestDefault if that is later. */
export function useTimeSelection(earliestDefault?: Timestamp) {
  const { clock } = useAdapters();
  const [initialValue] = useState(() => {
    const now = truncateToMinute(clock.getNow());
    return earliestDefault !== undefined && earliestDefault > now ? earliestDefault : now;
  });
  const [value, setValue] = useState<Timestamp | null>(initialValue);
  const [errorMessage, setErrorMessage] = useState<string>();

  function onChange(newValue: Timestamp | null) {
    setValue(newValue);
    setErrorMessage(undefined);
  }

  return {
    value,
    stepperProps: { initialValue, onChange, errorMessage },
    showError: (error: Error) => setErrorMessage(error.message),
    /** Returns "Check in at 08:45" for the action "Check in". */
    formatAction: (action: string) => (value === null ? action : `${action} at ${toLocalTime(value)}`),
    /** Calls onValid with the selected time, or shows an error if the typed text is not one. */
    submit: (onValid: (time: Timestamp) => void) =>
      value === null ? setErrorMessage(INVALID_TIME_MESSAGE) : onValid(value),
  };
}

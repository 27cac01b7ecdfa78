import { useRef, useState } from 'react';

import { showToast } from '@/components/overlay/toast';
import { getErrorMessage } from '@/services/api/errorMessages';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects. A call is ignored while an earlier one is running. */
  run: (...actionArguments: Arguments) => Promise<void>;
  isRunning: boolean;
  /** Describes the failure of the last run, or is undefined. */
  errorMessage: string | undefined;
}

interface AsyncActionOptions {
  /** With `inline`, no toast is shown and the caller renders `errorMessage`. */
  errorDisplay?: 'toast' | 'inline';
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  { errorDisplay = 'toast' }: AsyncActionOptions = {},
): AsyncAction<Arguments> {
  // A second tap can arrive before the render that follows setIsRunning.
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function run(...actionArguments: Arguments) {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await action(...actionArguments);
    } catch (error) {
      const message = getErrorMessage(error);
      setErrorMessage(message);
      if (errorDisplay === 'toast') {
        showToast({ message, isError: true });
      }
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, errorMessage };
}

import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

const AUTOSAVE_DELAY_MILLISECONDS = 700;

/** Calls save when unsavedJson has stopped changing, or sooner if the app leaves the foreground. Null means nothing to save. */
export function useDraftAutosave(unsavedJson: string | null, save: () => void): void {
  const saveLatest = useEffectEvent(save);

  useEffect(() => {
    if (unsavedJson === null) {
      return;
    }
    const timer = setTimeout(() => saveLatest(), AUTOSAVE_DELAY_MILLISECONDS);
    // Timers stop in the background, where the system may end the app.
    const subscription = AppState.addEventListener('change', () => saveLatest());
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [unsavedJson]);
}

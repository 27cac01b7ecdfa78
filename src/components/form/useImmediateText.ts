import { useState } from 'react';

/**
 * Returns the props of a controlled TextInput that shows each keystroke in the same commit. A `value` that is owned
 * outside a Dialog crosses the portal one commit late, and the native input would revert the text and move the cursor.
 */
export function useImmediateText(value: string | undefined, onChangeText: ((text: string) => void) | undefined) {
  const [state, setState] = useState({ value, text: value });
  if (state.value !== value) {
    setState({ value, text: value });
  }
  return {
    value: state.text,
    onChangeText(text: string) {
      setState({ value, text });
      onChangeText?.(text);
    },
  };
}

import { TRANSITION_DURATION_MS } from '@firsthand/design-tokens';
import { useEffect, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';

/**
 * Returns the props that focus an input in a sheet. On Android `autoFocus` runs before the sheet's
 * window has focus and opens no keyboard, so there the input is focused after the transition.
 */
export function useSheetAutoFocus(isEnabled = false) {
  const ref = useRef<TextInput>(null);
  const isDelayed = isEnabled && Platform.OS === 'android';

  useEffect(() => {
    if (!isDelayed) return;
    const timer = setTimeout(() => ref.current?.focus(), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isDelayed]);

  return { ref, autoFocus: isEnabled && !isDelayed };
}

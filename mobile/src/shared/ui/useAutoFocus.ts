import { useEffect, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';

import type { TextInputProps } from './TextInput';

/** Android opens no keyboard until a modal's window has focus, and no event reports when it does. */
const ANDROID_FOCUS_DELAY_MS = 250;

/** Props for an input that takes focus and opens the keyboard on mounting, also inside a modal. */
export function useAutoFocus(isEnabled: boolean): Pick<TextInputProps, 'ref' | 'autoFocus'> {
  const ref = useRef<TextInput>(null);
  const isDelayed = isEnabled && Platform.OS === 'android';

  useEffect(() => {
    if (!isDelayed) return;
    const timer = setTimeout(() => ref.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDelayed]);

  return { ref, autoFocus: isEnabled && !isDelayed };
}

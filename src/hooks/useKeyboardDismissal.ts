import {useLayoutEffect} from 'react';
import {Keyboard} from 'react-native';

/** Closes a keyboard that is open when an overlay mounts. KeyboardAvoidingView would leave the overlay behind it. */
export function useKeyboardDismissal(): void {
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);
}

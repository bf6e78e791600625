import {useEffectEvent, useLayoutEffect, useRef, useState} from 'react';
import {Platform} from 'react-native';
import {registerOverlay} from '../../device/systemSheets';

/** An unmounted Modal gets no `onDismiss`. Its dismissal has no animation and ends well within this time. */
const DISMISSAL_TIMEOUT_MS = 500;

/** Returns the props that dismiss a Modal before a system sheet opens. `onClose` runs after that dismissal. */
export function useSystemSheetDismissal(
  isVisible: boolean,
  onClose: () => void,
): {visible: boolean; onDismiss(): void} {
  const [isHidden, setIsHidden] = useState(false);
  const resolveDismissalRef = useRef<() => void>(undefined);
  const handleClose = useEffectEvent(onClose);

  useLayoutEffect(() => {
    // Android opens a system sheet as another activity. The browser follows iOS.
    if (!isVisible || Platform.OS === 'android') {
      return undefined;
    }
    let isRemoved = false;
    const unregister = registerOverlay({
      async hide() {
        setIsHidden(true);
        await new Promise<void>(resolve => {
          resolveDismissalRef.current = resolve;
          setTimeout(resolve, DISMISSAL_TIMEOUT_MS);
        });
        if (!isRemoved) {
          handleClose();
        }
      },
      restore: () => setIsHidden(false),
    });
    return () => {
      isRemoved = true;
      setTimeout(unregister, DISMISSAL_TIMEOUT_MS);
    };
  }, [isVisible]);

  return {
    visible: isVisible && !isHidden,
    onDismiss: () => resolveDismissalRef.current?.(),
  };
}

/* global jest */

// The preset's Modal never calls onDismiss. This one is dismissed asynchronously, as on iOS.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const {createElement, useEffect, useRef} = require('react');
  const {setModalDetector} = require('./modalRule');
  const DISMISSAL_DURATION_MS = 20;
  let presentedCount = 0;
  setModalDetector(() => presentedCount > 0);

  function Modal({visible = true, ...props}) {
    const onDismissRef = useRef(undefined);
    useEffect(() => {
      onDismissRef.current = props.onDismiss;
      return () => {
        onDismissRef.current = undefined;
      };
    });
    useEffect(() => {
      if (!visible) {
        return undefined;
      }
      presentedCount++;
      return () => {
        setTimeout(() => {
          presentedCount--;
          onDismissRef.current?.();
        }, DISMISSAL_DURATION_MS);
      };
    }, [visible]);
    return visible ? createElement('Modal', {...props, visible}) : null;
  }

  return {__esModule: true, default: Modal};
});

import {useRef} from 'react';
import {useDevice} from '../../../context/RuntimeContext';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_DISTANCE = 24;

/** Returns a test that is false for the second press of a double tap at `pageY`, which lands on the row that has moved there. */
export function useDoubleTapGuard(): (pageY?: number) => boolean {
  const {clock} = useDevice();
  const lastPressRef = useRef({timeMs: 0, pageY: NaN});
  return (pageY = NaN) => {
    const timeMs = clock.now().getTime();
    const lastPress = lastPressRef.current;
    if (
      Math.abs(timeMs - lastPress.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
      Math.abs(pageY - lastPress.pageY) < DOUBLE_TAP_DISTANCE
    ) {
      return false;
    }
    lastPressRef.current = {timeMs, pageY};
    return true;
  };
}

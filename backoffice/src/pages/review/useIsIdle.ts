import {useEffect, useState} from 'react';

const INPUT_EVENT_NAMES = ['keydown', 'pointerdown', 'pointermove', 'wheel'];

/** Returns true after `timeoutMs` without input, until the next input. */
export function useIsIdle(timeoutMs: number): boolean {
  const [isIdle, setIsIdle] = useState(false);
  useEffect(() => {
    const controller = new AbortController();
    let timer: number | undefined;
    const restartTimer = (): void => {
      setIsIdle(false);
      clearTimeout(timer);
      timer = window.setTimeout(() => setIsIdle(true), timeoutMs);
    };
    restartTimer();
    for (const name of INPUT_EVENT_NAMES) {
      window.addEventListener(name, restartTimer, {
        capture: true,
        signal: controller.signal,
      });
    }
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [timeoutMs]);
  return isIdle;
}

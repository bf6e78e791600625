import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ChangeEvent,
} from 'react';

const INPUT_DELAY_MS = 250;

/** Returns the props of a text field that reports its trimmed text after a pause, and follows other changes of `value`. */
export function useDebouncedInput(
  value: string,
  onChange: (value: string) => void,
): {value: string; onChange(event: ChangeEvent<HTMLInputElement>): void} {
  const [text, setText] = useState(value);
  const reportedValue = useRef(value);
  const reportValue = useEffectEvent((nextValue: string) => {
    if (nextValue !== reportedValue.current) {
      reportedValue.current = nextValue;
      onChange(nextValue);
    }
  });
  useEffect(() => {
    const timer = setTimeout(() => reportValue(text.trim()), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  useEffect(() => {
    if (value !== reportedValue.current) {
      reportedValue.current = value;
      setText(value);
    }
  }, [value]);
  return {value: text, onChange: event => setText(event.target.value)};
}

export function skipRepeatedValues(
  listener: (value: boolean) => void,
): (value: boolean) => void {
  let previousValue: boolean | undefined;
  return value => {
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  };
}

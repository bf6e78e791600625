export function sumBy<Element>(
  elements: readonly Element[],
  getValue: (element: Element) => number,
): number {
  return elements.reduce((sum, element) => sum + getValue(element), 0);
}

/** Returns the first element with the greatest value. */
export function maxBy<Element>(
  elements: readonly Element[],
  getValue: (element: Element) => number,
): Element | undefined {
  const values = elements.map(getValue);
  return elements[values.indexOf(Math.max(...values))];
}

/** Returns the upper median, or 0 for no values. */
export function calculateMedian(values: readonly number[]): number {
  return (
    values.toSorted((left, right) => left - right)[
      Math.floor(values.length / 2)
    ] ?? 0
  );
}

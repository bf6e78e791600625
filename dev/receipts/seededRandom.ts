export interface SeededRandom {
  /** Returns a number in [minimum, maximum). */
  getNumber(minimum: number, maximum: number): number;
  /** Returns an integer in [minimum, maximum]. */
  getInteger(minimum: number, maximum: number): number;
  getBoolean(probability: number): boolean;
  /** Returns `digitCount` digits with no leading zero. */
  getDigits(digitCount: number): string;
  getElement<Element>(elements: readonly Element[]): Element;
}

/** Mulberry32. Equal seeds give equal sequences on every platform. */
export function createSeededRandom(seed: number): SeededRandom {
  /* eslint-disable no-bitwise */
  let state = Math.imul(seed, 0x9e3779b1);
  function getNumber(minimum: number, maximum: number): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return (
      minimum + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (maximum - minimum)
    );
  }
  /* eslint-enable no-bitwise */
  function getInteger(minimum: number, maximum: number): number {
    return Math.floor(getNumber(minimum, maximum + 1));
  }
  return {
    getNumber,
    getInteger,
    getBoolean: probability => getNumber(0, 1) < probability,
    getDigits: digitCount =>
      Array.from({length: digitCount}, (_, index) =>
        getInteger(index === 0 ? 1 : 0, 9),
      ).join(''),
    getElement: elements => elements[getInteger(0, elements.length - 1)]!,
  };
}

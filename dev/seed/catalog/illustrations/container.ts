import type {ColorScheme} from './colors';

/** A package centred on x = 0 and standing on y = 74, with the positions of its label's parts. */
export interface Container {
  shapes: string[];
  /** `y` is the text's baseline. */
  brand: {y: number; width: number; fill: string};
  /** `y` is the symbol's centre. */
  symbol: {y: number; size: number};
}

export type DrawContainer = (colors: ColorScheme) => Container;

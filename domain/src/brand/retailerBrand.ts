import type {Retailer} from '../offers/offer';

export type RetailerBrand = Pick<Retailer, 'name' | 'logoKey' | 'color'>;

/** Material shades, far apart in hue or lightness. */
const FALLBACK_COLORS = [
  '#c62828',
  '#00796b',
  '#6a1b9a',
  '#fb8c00',
  '#283593',
  '#558b2f',
  '#d81b60',
  '#0277bd',
  '#6d4c41',
  '#fdd835',
  '#455a64',
  '#4dd0e1',
  '#1b5e20',
  '#b39ddb',
  '#c0ca33',
  '#880e4f',
  '#ffab91',
];

function hashName(name: string): number {
  return [...name].reduce(
    (hash, character) =>
      (hash * 31 + character.charCodeAt(0)) % FALLBACK_COLORS.length,
    0,
  );
}

/** Returns the retailer's color, or one that depends only on its name. */
export function getRetailerColor({name, color}: RetailerBrand): string {
  return color ?? FALLBACK_COLORS[hashName(name)]!;
}

/** Gives each retailer without a color its name's color, or else the next unused one. None repeats until all are used. */
export function assignRetailerColors(retailers: Retailer[]): Retailer[] {
  const usedIndexes = new Set<number>();
  return retailers.map(retailer => {
    if (retailer.color) {
      return retailer;
    }
    if (usedIndexes.size === FALLBACK_COLORS.length) {
      usedIndexes.clear();
    }
    let index = hashName(retailer.name);
    while (usedIndexes.has(index)) {
      index = (index + 1) % FALLBACK_COLORS.length;
    }
    usedIndexes.add(index);
    return {...retailer, color: FALLBACK_COLORS[index]};
  });
}

/** Returns the first letters of the first `maxCount` words of `name`. */
export function getInitials(name: string, maxCount = 2): string {
  const words = name.toUpperCase().split(/[\s&+\-"(]+/);
  return words
    .flatMap(([initial]) => initial ?? [])
    .slice(0, maxCount)
    .join('');
}

/** WCAG's relative luminance of a "#rrggbb" color. */
function calculateLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel =
      parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linearChannel =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearChannel;
  }, 0);
}

/** Returns white if it has a contrast of 4.5:1 on `fill`; otherwise black has. */
export function getTextColorOn(fill: string): string {
  return 1.05 / (calculateLuminance(fill) + 0.05) >= 4.5
    ? '#ffffff'
    : '#000000';
}

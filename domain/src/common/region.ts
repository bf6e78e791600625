import countryNames from 'i18n-iso-countries/langs/en.json';
import {z} from 'zod';

export const CASH_BACK_REGION = 'US';
export const DEFAULT_REGION = 'US';
export const SUPPORTED_REGIONS: readonly string[] = ['US', 'CA'];
export const US_ONLY_MESSAGE =
  'Cash back is available in the United States only';

const namesByRegion: Record<string, string | string[]> = {
  ...countryNames.countries,
  US: ['United States', ...countryNames.countries.US],
};

/** Every ISO 3166-1 alpha-2 code. */
export const REGIONS: readonly string[] = Object.keys(namesByRegion);

/** Returns the region's usual name, then its other names and abbreviations, then its code. */
export function listRegionNames(region: string): string[] {
  return [namesByRegion[region] ?? [], region].flat();
}

export function getRegionName(region: string): string {
  return listRegionNames(region)[0]!;
}

export function isCashBackRegion(region: string): boolean {
  return region === CASH_BACK_REGION;
}

export function isSupportedRegion(region: string): boolean {
  return SUPPORTED_REGIONS.includes(region);
}

export const regionSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    region => region in namesByRegion,
    'must be an ISO 3166-1 alpha-2 country code',
  );

/** The query of a regional route. The server uses `region` for guests only. */
export const regionQuerySchema = z.object({
  region: regionSchema.default(DEFAULT_REGION),
});

import {nutrientLevelSchema, type Nutrients} from '@cartpenny/domain';
import {z} from 'zod';

const PROVIDER_NAMES: Record<keyof Nutrients, string> = {
  energy: 'energy-kcal',
  sugars: 'sugars',
  saturatedFat: 'saturated-fat',
  salt: 'salt',
  fiber: 'fiber',
  protein: 'proteins',
  produce: 'fruits-vegetables-legumes-estimate-from-ingredients',
};
/** Pure fat has about 900. */
const MAX_ENERGY_KCAL = 1000;

const valuesSchema = z
  .record(z.string(), z.unknown())
  .optional()
  .catch(undefined);

export const nutrientFieldsSchema = z.object({
  nutriments: valuesSchema,
  nutrient_levels: valuesSchema,
});

/** Newer lines of the export have this layout instead of `nutriments`. */
const aggregatedRecordSchema = z.object({
  nutrition: z
    .object({
      aggregated_set: z.object({
        per: z.enum(['100g', '100ml']),
        preparation: z.literal('as_sold').optional(),
        nutrients: z.record(
          z.string(),
          z.object({value: z.unknown().optional()}),
        ),
      }),
    })
    .optional()
    .catch(undefined),
  ...nutrientFieldsSchema.shape,
});

/** Older records hold numbers as strings. Returns NaN for any other value. */
function parseAmount(value: unknown): number {
  return typeof value === 'number' ||
    (typeof value === 'string' && value.trim())
    ? Number(value)
    : NaN;
}

/** Omits amounts that no food can have, which are contributors' typing errors. */
export function mapNutrients(providerRecord: object): Nutrients | undefined {
  const record = aggregatedRecordSchema.parse(providerRecord);
  const entries = Object.entries(PROVIDER_NAMES).flatMap(
    ([name, providerName]) => {
      const amount = parseAmount(
        record.nutriments?.[`${providerName}_100g`] ??
          record.nutrition?.aggregated_set.nutrients[providerName]?.value,
      );
      const level = nutrientLevelSchema.options.find(
        option => option === record.nutrient_levels?.[providerName],
      );
      return amount >= 0 &&
        amount <= (name === 'energy' ? MAX_ENERGY_KCAL : 100)
        ? [[name, {amount, level}] as const]
        : [];
    },
  );
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

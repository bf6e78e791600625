import {z} from 'zod';

export const nutrientLevelSchema = z.enum(['low', 'moderate', 'high']);
export type NutrientLevel = z.infer<typeof nutrientLevelSchema>;

const nutrientSchema = z
  .object({amount: z.number(), level: nutrientLevelSchema.optional()})
  .optional();

/** The inputs of the Nutri-Score, per 100 g or 100 ml: `energy` in kcal, `produce` in percent, the rest in grams. */
export const nutrientsSchema = z.object({
  energy: nutrientSchema,
  sugars: nutrientSchema,
  saturatedFat: nutrientSchema,
  salt: nutrientSchema,
  fiber: nutrientSchema,
  protein: nutrientSchema,
  /** Fruit, vegetables and legumes, as the provider estimates them from the ingredients. */
  produce: nutrientSchema,
});
export type Nutrients = z.infer<typeof nutrientsSchema>;

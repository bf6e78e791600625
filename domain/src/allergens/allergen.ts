/** The nine major allergens of US law, then the others that the EU or Canada requires on labels. */
export const ALLERGENS = [
  {id: 'milk', label: 'Milk'},
  {id: 'eggs', label: 'Eggs'},
  {id: 'peanuts', label: 'Peanuts'},
  {id: 'nuts', label: 'Tree nuts'},
  {id: 'wheat', label: 'Wheat'},
  {id: 'soy', label: 'Soy'},
  {id: 'sesame', label: 'Sesame'},
  {id: 'fish', label: 'Fish'},
  {id: 'crustaceans', label: 'Crustaceans'},
  {id: 'molluscs', label: 'Mollusks'},
  {id: 'gluten', label: 'Gluten'},
  {id: 'mustard', label: 'Mustard'},
  {id: 'celery', label: 'Celery'},
  {id: 'lupin', label: 'Lupin'},
  {id: 'sulphites', label: 'Sulfites'},
] as const;
export type AllergenId = (typeof ALLERGENS)[number]['id'];

const IDS_BY_PROVIDER_NAME = new Map<string, AllergenId>([
  ['soybeans', 'soy'],
  ['sesame-seeds', 'sesame'],
  ['sulphur-dioxide-and-sulphites', 'sulphites'],
]);

/**
 * Converts Open Food Facts tags to distinct names: an `AllergenId`, or the tag's own text in lower
 * case and without its language prefix. Only `en:none` is dropped.
 */
export function normalizeAllergenTags(
  providerTags: readonly string[],
): string[] {
  const names = providerTags
    .map(tag =>
      tag
        .toLowerCase()
        .replace(/^\s*[a-z]{2}:/, '')
        .trim(),
    )
    .filter(name => name && name !== 'none')
    .map(name => IDS_BY_PROVIDER_NAME.get(name) ?? name);
  return [...new Set(names)];
}

/** Returns the display text of a name from `normalizeAllergenTags`. */
export function getAllergenLabel(name: string): string {
  return (
    ALLERGENS.find(({id}) => id === name)?.label ??
    name.charAt(0).toUpperCase() + name.slice(1).replace(/-/g, ' ')
  );
}

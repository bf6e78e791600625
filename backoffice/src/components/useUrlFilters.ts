import {mapValues} from 'es-toolkit';
import {useSearchParams} from 'react-router';
import {z} from 'zod';

/** Keeps a page's filters in its address. Every field of `schema` must be optional: an invalid value counts as absent. */
export function useUrlFilters<Schema extends z.ZodObject>(
  schema: Schema,
): [z.output<Schema>, (changes: Partial<z.output<Schema>>) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = schema.parse(
    mapValues(
      schema.shape,
      (fieldSchema, name) =>
        z.safeParse(fieldSchema, searchParams.get(String(name)) ?? undefined)
          .data,
    ),
  );

  function updateFilters(changes: Partial<z.output<Schema>>): void {
    // The router renders a change later, so two quick changes must both start from the real address.
    const nextParams = new URLSearchParams(window.location.search);
    for (const [name, value] of Object.entries(changes)) {
      if (value === undefined) {
        nextParams.delete(name);
      } else {
        nextParams.set(name, String(value));
      }
    }
    setSearchParams(nextParams, {replace: true});
  }

  return [filters, updateFilters];
}

import {z} from 'zod';
import {idSchema} from '../common';

export const CATALOG_PAGE_SIZE = 50;

export const catalogQuerySchema = z.object({
  search: z.string().max(100).default(''),
  retailerId: idSchema.optional(),
  pageIndex: z.coerce.number<number>().int().min(0).max(100_000).default(0),
});
export type CatalogQuery = z.output<typeof catalogQuerySchema>;

export interface CatalogPage<Row> {
  rows: Row[];
  totalCount: number;
}

export function createCatalogPageSchema<Row>(
  rowSchema: z.ZodType<Row, Row>,
): z.ZodType<CatalogPage<Row>, CatalogPage<Row>> {
  return z.object({rows: z.array(rowSchema), totalCount: z.int()});
}

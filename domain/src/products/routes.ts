import {z} from 'zod';
import type {RouteGroup} from '../api';
import {parseBarcode, productSchema} from './product';

export const productRoutes = {
  getProduct: {
    summary: "Get a product's facts from Open Food Facts",
    method: 'GET',
    path: '/products/:barcode',
    access: 'public',
    params: z.object({
      barcode: z
        .string()
        .max(14)
        .transform(parseBarcode)
        .pipe(
          z.string('must have 8, 12, 13 or 14 digits and a valid check digit'),
        ),
    }),
    response: productSchema,
  },
} satisfies RouteGroup;

import {z} from 'zod';
import type {RouteGroup} from '../api';
import {gtinSchema} from '../common';
import {MAX_PRODUCT_BATCH_SIZE, parseBarcode, productSchema} from './product';

const barcodeParamsSchema = z.object({
  barcode: z
    .string()
    .max(14)
    .transform(parseBarcode)
    .pipe(z.string('must have 8, 12, 13 or 14 digits and a valid check digit')),
});

export const productRoutes = {
  getProduct: {
    summary: "Get a product's facts from Open Food Facts",
    method: 'GET',
    path: '/products/:barcode',
    access: 'public',
    params: barcodeParamsSchema,
    response: productSchema,
  },
  getProductImage: {
    summary: "Read a cached product's photo",
    method: 'GET',
    path: '/products/:barcode/image',
    access: 'public',
    params: barcodeParamsSchema,
    response: 'file',
  },
  prefetchProducts: {
    summary: 'Get many products for offline use',
    method: 'POST',
    path: '/products/prefetch',
    access: 'public',
    body: z.object({gtins: z.array(gtinSchema).max(MAX_PRODUCT_BATCH_SIZE)}),
    response: z.object({
      products: z.array(productSchema),
      /** The barcodes to ask for again later. Any other omitted barcode has no data. */
      pendingGtins: z.array(z.string()),
    }),
  },
} satisfies RouteGroup;

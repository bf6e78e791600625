import {z} from 'zod';

export const codeFormatSchema = z.enum([
  'qr',
  'aztec',
  'data_matrix',
  'pdf417',
  'ean13',
  'ean8',
  'upc_a',
  'upc_e',
  'code128',
  'code39',
  'code93',
  'codabar',
  'itf',
  'databar',
  'databar_expanded',
]);
export type CodeFormat = z.infer<typeof codeFormatSchema>;

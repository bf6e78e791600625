import type {CodeFormat} from '@cartpenny/domain';

export const CODE_FORMAT_LABELS: Record<CodeFormat, string> = {
  qr: 'QR code',
  aztec: 'Aztec code',
  data_matrix: 'Data Matrix',
  pdf417: 'PDF417',
  ean13: 'EAN-13',
  ean8: 'EAN-8',
  upc_a: 'UPC-A',
  upc_e: 'UPC-E',
  code128: 'Code 128',
  code39: 'Code 39',
  code93: 'Code 93',
  codabar: 'Codabar',
  itf: 'ITF',
  databar: 'GS1 DataBar',
  databar_expanded: 'GS1 DataBar Expanded',
};

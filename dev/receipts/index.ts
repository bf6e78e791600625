export {
  GENERATED_RETAILER_NAMES,
  generateReceipt,
  type GeneratedReceipt,
} from './generateReceipt';
export {generateDistortions, type PhotoOptions} from './photographPaper';
export {
  renderPrintedRows,
  renderReceiptImage,
  type ReceiptContent,
} from './renderReceiptImage';

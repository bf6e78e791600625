export {GENERATED_RETAILER_NAMES, generateReceipt} from './generateReceipt';
export {generateDistortions, type PhotoOptions} from './photographPaper';
export {renderPrintedRows, renderReceiptImage} from './renderReceiptImage';
export {
  renderOrderDocument,
  type OrderContent,
  type OrderFormat,
} from './renderOrderDocument';

import {z} from 'zod';
import {idSchema} from '../common';
import {documentProblemSchema, type ReceiptSourceType} from './extraction';
import {receiptPrefillSchema} from './submission';

/** Text for shoppers and staff. */
export const SOURCE_TYPE_LABELS: Record<ReceiptSourceType, string> = {
  paper: 'Paper',
  pdf: 'PDF',
  email: 'E-mail',
  html: 'Web page',
  text: 'Text',
  screenshot: 'Screenshot',
};

/** Returns true if the receipt's images are pages that the server rendered. */
export function isDocumentSource(sourceType: ReceiptSourceType): boolean {
  return sourceType !== 'paper' && sourceType !== 'screenshot';
}

/** An uploaded PDF, e-mail, HTML or text file. */
export const receiptDocumentSchema = z.object({
  id: idSchema,
  status: receiptPrefillSchema.shape.status,
  /** The rendered pages, for a prefill or a submission. Empty unless `status` is `completed`. */
  imageKeys: z.array(idSchema),
  /** Null unless the file itself caused the failure. */
  problem: documentProblemSchema.nullable(),
});
export type ReceiptDocument = z.infer<typeof receiptDocumentSchema>;

/** Several times what MAX_DOCUMENT_PAGE_COUNT pages hold. */
const MAX_PASTED_TEXT_LENGTH = 200_000;

export const pastedReceiptSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Copy your receipt from its e-mail or web page, then paste it here')
    .max(MAX_PASTED_TEXT_LENGTH, 'That is too long. Copy only the receipt'),
});

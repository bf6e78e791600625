import {z} from 'zod';
import {formatCents, parseAmountCents} from '../common';
import {receiptLineSchema} from '../receipts';
import {
  approvalSettingsSchema,
  MAX_APPROVAL_LIMIT_CENTS,
} from './automaticApproval';

const lineShape = receiptLineSchema.shape;

function createTextFieldSchema<Value>(
  valueSchema: z.ZodType<Value>,
  convertText: (text: string) => unknown,
  message: string,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const result = valueSchema.safeParse(convertText(text.trim()));
    if (!result.success) {
      context.addIssue(message);
      return z.NEVER;
    }
    return result.data;
  });
}

/** Converts typed text to the fields of `receiptLineSchema`. */
export const receiptLineFormSchema = z.object({
  description: createTextFieldSchema(
    lineShape.description.min(1),
    text => text,
    `Enter the description, in up to ${lineShape.description.maxLength} characters`,
  ),
  itemCode: createTextFieldSchema(
    lineShape.itemCode,
    text => text.replace(/\s/g, '') || null,
    'That code is too long',
  ),
  quantity: createTextFieldSchema(
    lineShape.quantity,
    Number,
    `Enter a whole number from 1 to ${lineShape.quantity.maxValue}`,
  ),
  amountCents: createTextFieldSchema(
    lineShape.amountCents,
    parseAmountCents,
    'Enter an amount, like 4.99',
  ),
});

const settingsShape = approvalSettingsSchema.shape;
const limitFieldSchema = createTextFieldSchema(
  settingsShape.maxReceiptCents,
  parseAmountCents,
  `Enter an amount from $0.01 to ${formatCents(MAX_APPROVAL_LIMIT_CENTS)}`,
);

/** Converts typed text to the fields of `approvalSettingsSchema`. */
export const approvalSettingsFormSchema = approvalSettingsSchema.extend({
  maxReceiptCents: limitFieldSchema,
  maxPeriodCents: limitFieldSchema,
  samplePercent: createTextFieldSchema(
    settingsShape.samplePercent,
    text => Number(text.replace(/%$/, '')),
    'Enter a whole number from 1 to 100',
  ),
});

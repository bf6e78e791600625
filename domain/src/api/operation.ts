import {z} from 'zod';
import {errorBodySchema} from './apiError';

/** The most outbox operations that one request carries. */
export const MAX_OPERATION_BATCH_SIZE = 500;

/** The outcome of one outbox operation: `error` is null if it was applied, now or by an earlier request. */
export const operationResultSchema = z.object({
  id: z.string(),
  error: errorBodySchema.nullable(),
});
export type OperationResult = z.infer<typeof operationResultSchema>;

export function createOperationBatchSchema<
  Operation extends z.ZodType<{id: string}>,
>(
  operationSchema: Operation,
): z.ZodObject<{operations: z.ZodArray<Operation>}> {
  return z.object({
    operations: z.array(operationSchema).min(1).max(MAX_OPERATION_BATCH_SIZE),
  });
}

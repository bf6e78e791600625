import {z} from 'zod';
import {
  ApiError,
  createOperationBatchSchema,
  MAX_OPERATION_BATCH_SIZE,
} from '../api';
import {idSchema, instantSchema} from '../common';
import {
  itemFieldsSchema,
  listFieldsSchema,
  MAX_LIST_COUNT,
  MAX_LIST_ITEM_COUNT,
  MAX_LIST_MEMBER_COUNT,
} from './list';

export const listEditSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('createList'), fields: listFieldsSchema}),
  z.object({kind: z.literal('renameList'), name: listFieldsSchema.shape.name}),
  z.object({kind: z.literal('deleteList')}),
  z.object({
    kind: z.literal('addItem'),
    itemId: idSchema,
    fields: itemFieldsSchema.partial().required({text: true, position: true}),
  }),
  z.object({
    kind: z.literal('updateItem'),
    itemId: idSchema,
    fields: itemFieldsSchema.partial(),
  }),
  z.object({kind: z.literal('deleteItem'), itemId: idSchema}),
  z.object({kind: z.literal('deleteItemIfChecked'), itemId: idSchema}),
]);
export type ListEdit = z.infer<typeof listEditSchema>;
export type ItemEdit = Extract<ListEdit, {itemId: string}>;

export const listOperationSchema = z.object({
  id: idSchema,
  listId: idSchema,
  deviceId: idSchema,
  updatedAt: instantSchema,
  edit: listEditSchema,
});
export type ListOperation = z.infer<typeof listOperationSchema>;

export const listBatchSchema = createOperationBatchSchema(
  listOperationSchema,
).extend({
  revisions: z
    .array(z.object({listId: idSchema, since: z.int().min(0)}))
    .max(MAX_OPERATION_BATCH_SIZE)
    .default([]),
});
export type ListBatchBody = z.infer<typeof listBatchSchema>;

const LIMIT_MESSAGES = {
  list_limit: `a user can be a member of at most ${MAX_LIST_COUNT} lists`,
  item_limit: `a list can hold at most ${MAX_LIST_ITEM_COUNT} items`,
  member_limit: `a list can have at most ${MAX_LIST_MEMBER_COUNT} members`,
};

export function createListLimitError(
  code: keyof typeof LIMIT_MESSAGES,
): ApiError {
  return new ApiError(422, code, LIMIT_MESSAGES[code]);
}

/** Missing, deleted and forbidden lists share this error, so that ids cannot be probed. */
export function createListNotFoundError(listId: string): ApiError {
  return new ApiError(
    404,
    'list_not_found',
    `list ${listId} does not exist or is not accessible`,
  );
}

export function createItemNotFoundError(
  listId: string,
  itemId: string,
): ApiError {
  return new ApiError(
    404,
    'item_not_found',
    `list ${listId} has no item ${itemId}`,
  );
}

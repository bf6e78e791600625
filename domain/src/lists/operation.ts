import {z} from 'zod';
import {ALLERGENS} from '../allergens';
import {
  ApiError,
  createOperationBatchSchema,
  MAX_OPERATION_BATCH_SIZE,
} from '../api';
import {idSchema, instantSchema} from '../common';
import {AISLES} from '../groceries';
import {MAX_DUPLICATE_COUNT} from './duplicates';
import {
  aisleIdSchema,
  itemFieldsSchema,
  listFieldsSchema,
  MAX_AISLE_ORDER_COUNT,
  MAX_LIST_COUNT,
  MAX_LIST_ITEM_COUNT,
  MAX_LIST_MEMBER_COUNT,
} from './list';
import {MAX_VECTOR_LENGTH} from './versions';

const versionSchema = z.string().regex(/^[\dT:.-]{23}Z [\da-f-]{36}$/);

const itemEditSchema = z.object({
  itemId: idSchema,
  /**
   * The item's `duplicateIds` as the author saw them; the edit applies to these too.
   * The default is their value when the edit was made.
   */
  duplicateIds: z.array(idSchema).max(MAX_DUPLICATE_COUNT).optional(),
});

export const listEditSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('createList'), fields: listFieldsSchema}),
  z.object({kind: z.literal('renameList'), name: listFieldsSchema.shape.name}),
  z.object({kind: z.literal('deleteList')}),
  z.object({
    kind: z.literal('setAllergen'),
    allergenId: z.enum(ALLERGENS.map(({id}) => id)),
    isAvoided: z.boolean(),
  }),
  z.object({
    kind: z.literal('orderAisles'),
    retailerId: idSchema.nullable(),
    aisleIds: z.array(aisleIdSchema).max(AISLES.length),
  }),
  itemEditSchema.extend({
    kind: z.literal('addItem'),
    fields: itemFieldsSchema.partial().required({text: true, position: true}),
  }),
  itemEditSchema.extend({
    kind: z.literal('updateItem'),
    fields: itemFieldsSchema.partial(),
  }),
  itemEditSchema.extend({kind: z.literal('deleteItem')}),
  itemEditSchema.extend({
    kind: z.literal('deleteItemIfChecked'),
    /** The item's `getKeptVersions` as the author saw them. Any other such version spares the item. */
    seenVersions: z.array(versionSchema).max(MAX_VECTOR_LENGTH).optional(),
  }),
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
  aisle_order_limit: `a list can have at most ${MAX_AISLE_ORDER_COUNT} aisle orders`,
};

export function createListLimitError(
  code: keyof typeof LIMIT_MESSAGES,
): ApiError {
  return new ApiError(422, code, LIMIT_MESSAGES[code]);
}

/** Missing, deleted and forbidden lists share this error, so that ids cannot be probed. */
export function createListNotFoundError(
  listId: string,
  details?: {isLost: boolean},
): ApiError {
  return new ApiError(
    404,
    'list_not_found',
    `list ${listId} does not exist or is not accessible`,
    details,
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

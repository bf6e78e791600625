import {mapValues} from 'es-toolkit/object/mapValues';
import {z} from 'zod';
import {gtinSchema, idSchema, instantSchema} from '../common';
import {replaceUnprintableCharacters} from '../scans';

export const MAX_LIST_COUNT = 100;
export const MAX_LIST_ITEM_COUNT = 1000;
export const MAX_LIST_MEMBER_COUNT = 20;
const MAX_LIST_NAME_LENGTH = 60;
export const MAX_ITEM_TEXT_LENGTH = 120;
export const MAX_ITEM_QUANTITY = 99;
export const MAX_ITEM_POSITION = 1e9;
export const LIST_POLL_TIMEOUT_SECONDS = 5;

export const LIST_TYPES = ['grocery', 'event', 'essentials'] as const;
export type ListType = (typeof LIST_TYPES)[number];

/** Returns `text` on one line, without the control characters and lone surrogates that the API refuses. */
function sanitizeLine(text: string): string {
  return replaceUnprintableCharacters(text)
    .replace(/[\s\ufffd]+/g, ' ')
    .trim();
}

/** Returns `text` as valid item text, truncated with an ellipsis if it exceeds MAX_ITEM_TEXT_LENGTH. */
export function fitItemText(text: string): string {
  const line = sanitizeLine(text);
  return line.length > MAX_ITEM_TEXT_LENGTH
    ? `${sanitizeLine(line.slice(0, MAX_ITEM_TEXT_LENGTH - 1))}…`
    : line;
}

function createLineSchema(
  maxLength: number,
  emptyMessage: string,
): z.ZodString {
  return z
    .string()
    .overwrite(sanitizeLine)
    .min(1, emptyMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer`);
}

export const listFieldsSchema = z.object({
  name: createLineSchema(MAX_LIST_NAME_LENGTH, 'Enter a name for the list'),
  type: z.enum(LIST_TYPES),
});
export type ListFields = z.infer<typeof listFieldsSchema>;

/** The fields that sync separately. None may have `.default()`, which would overwrite it in every partial update. */
export const itemFieldsSchema = z.object({
  text: createLineSchema(MAX_ITEM_TEXT_LENGTH, 'Enter a name for the item'),
  barcode: gtinSchema.nullable(),
  quantity: z.int().min(1).max(MAX_ITEM_QUANTITY),
  checked: z.boolean(),
  position: z.number().min(-MAX_ITEM_POSITION).max(MAX_ITEM_POSITION),
});
export type ItemFields = z.infer<typeof itemFieldsSchema>;

export const ITEM_FIELDS = itemFieldsSchema.keyof().options;

/** The value of each field that an addition omits, or that an earlier app version did not save. */
export const DEFAULT_ITEM_FIELDS: Omit<ItemFields, 'text' | 'position'> = {
  barcode: null,
  quantity: 1,
  checked: false,
};

export const itemFormSchema = z.object({
  text: itemFieldsSchema.shape.text,
  quantity: z
    .string()
    .transform(Number)
    .refine(
      quantity => itemFieldsSchema.shape.quantity.safeParse(quantity).success,
      `Enter a whole number from 1 to ${MAX_ITEM_QUANTITY}`,
    ),
});

/** A response can carry a thousand items, so their strings are validated only on the way in. */
export const listItemSchema = itemFieldsSchema.extend({
  id: z.string(),
  text: z.string(),
  barcode: z.string().nullable(),
  /** Null after that user's account is deleted. */
  updatedBy: z.string().nullable(),
  updatedAt: z.string(),
});
export type ListItem = z.infer<typeof listItemSchema>;

/** An item with the metadata that merging needs. */
export const itemRecordSchema = listItemSchema.extend({
  deleted: z.boolean(),
  /** The version of each field's latest edit. An unedited field has the version `created`. */
  versions: z.object({
    created: z.string(),
    ...mapValues(itemFieldsSchema.shape, () => z.string().optional()),
  }),
});
export type ItemRecord = z.infer<typeof itemRecordSchema>;

const listRecordSchema = listFieldsSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  nameVersion: z.string(),
  deleted: z.boolean(),
  createdAt: instantSchema,
  /** The latest `updatedAt` of any edit of the list or its items. */
  updatedAt: instantSchema,
});
export type ListRecord = z.infer<typeof listRecordSchema>;

export const listMemberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  role: z.enum(['owner', 'editor']),
  joinedAt: instantSchema,
});
export type ListMember = z.infer<typeof listMemberSchema>;

export const listHeaderSchema = listRecordSchema.extend({
  revision: z.int(),
  members: z.array(listMemberSchema),
});
export type ListHeader = z.infer<typeof listHeaderSchema>;

export const listChangesSchema = z.object({
  list: listHeaderSchema,
  /** The items that changed after the requested revision, with tombstones. */
  items: z.array(itemRecordSchema),
  /** True if `items` is the whole list and replaces the device's copy: after a database restore, or after more than MAX_LIST_ITEM_COUNT changes. */
  isReset: z.boolean(),
  /** True if a restore caused the reset, so that a missing item may never have been deleted. */
  isRestored: z.boolean().optional(),
});
export type ListChanges = z.infer<typeof listChangesSchema>;

export const shoppingListSchema = listHeaderSchema
  .omit({nameVersion: true, deleted: true, revision: true})
  .extend({items: z.array(listItemSchema)});
/** A list as its members see it, with `items` in order. */
export type ShoppingList = z.infer<typeof shoppingListSchema>;

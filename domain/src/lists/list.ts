import {mapValues} from 'es-toolkit/object/mapValues';
import {z} from 'zod';
import {centsSchema, gtinSchema, idSchema, instantSchema} from '../common';
import {AISLES} from '../groceries';
import {replaceUnprintableCharacters} from '../scans';

export const MAX_LIST_COUNT = 100;
export const MAX_LIST_ITEM_COUNT = 1000;
export const MAX_LIST_MEMBER_COUNT = 20;
export const MAX_AISLE_ORDER_COUNT = 50;
export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_ITEM_TEXT_LENGTH = 120;
export const MAX_ITEM_NOTE_LENGTH = 200;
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

/** Returns `text` as one valid line, truncated with an ellipsis if it exceeds `maxLength`. */
export function fitLine(text: string, maxLength: number): string {
  const line = sanitizeLine(text);
  return line.length > maxLength
    ? `${sanitizeLine(line.slice(0, maxLength - 1))}…`
    : line;
}

export function fitItemText(text: string): string {
  return fitLine(text, MAX_ITEM_TEXT_LENGTH);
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

export const aisleIdSchema = z.enum(AISLES.map(({id}): string => id));

/** The fields that sync separately. None may have `.default()`, which would overwrite it in every partial update. */
export const itemFieldsSchema = z.object({
  text: createLineSchema(MAX_ITEM_TEXT_LENGTH, 'Enter a name for the item'),
  barcode: gtinSchema.nullable(),
  quantity: z.int().min(1).max(MAX_ITEM_QUANTITY),
  checked: z.boolean(),
  position: z.number().min(-MAX_ITEM_POSITION).max(MAX_ITEM_POSITION),
  note: createLineSchema(MAX_ITEM_NOTE_LENGTH, 'Enter a note').nullable(),
  /** Where to buy the item; null for any store. */
  retailerId: idSchema.nullable(),
  /** The price of one unit. */
  priceCents: centsSchema.nullable(),
  /** Overrides `findAisle`. */
  aisleId: aisleIdSchema.nullable(),
  /** How many units were scanned into the cart with `barcode`. */
  scanCount: z.int().min(0).max(MAX_ITEM_QUANTITY),
});
export type ItemFields = z.infer<typeof itemFieldsSchema>;

export const ITEM_FIELDS = itemFieldsSchema.keyof().options;

/** The value of each field that an addition omits, or that an earlier app version did not save. */
export const DEFAULT_ITEM_FIELDS: Omit<ItemFields, 'text' | 'position'> = {
  barcode: null,
  quantity: 1,
  checked: false,
  note: null,
  retailerId: null,
  priceCents: null,
  aisleId: null,
  scanCount: 0,
};

/** The optional fields that are remembered for a product. */
export const itemDetailsSchema = itemFieldsSchema.pick({
  note: true,
  retailerId: true,
  priceCents: true,
  aisleId: true,
});
export type ItemDetails = z.infer<typeof itemDetailsSchema>;

export const ITEM_DETAIL_FIELDS = itemDetailsSchema.keyof().options;

/** A response can carry a thousand items, so their strings are validated only on the way in. */
export const listItemSchema = itemFieldsSchema.extend({
  id: z.string(),
  text: z.string(),
  barcode: z.string().nullable(),
  note: z.string().nullable(),
  retailerId: z.string().nullable(),
  aisleId: z.string().nullable(),
  /** Null after that user's account is deleted. */
  updatedBy: z.string().nullable(),
  updatedAt: z.string(),
});
export type ListItem = z.infer<typeof listItemSchema> & {
  versions?: ItemVersions;
};

/** Has the version of each field's latest edit. An unedited field has the version `created`. */
const itemVersionsSchema = z.object({
  created: z.string(),
  ...mapValues(itemFieldsSchema.shape, () => z.string().optional()),
  /** Each device's latest addition, uncheck or change of content. The default is `[created]`. */
  kept: z.array(z.string()).optional(),
  /** Each device's latest version that a "Clear checked" had seen. */
  cleared: z.array(z.string()).optional(),
  /** The latest `deleteItemIfChecked` that had no `seenVersions`. */
  deletedIfChecked: z.string().optional(),
  deleted: z.string().optional(),
});
export type ItemVersions = z.infer<typeof itemVersionsSchema>;

/** An item with the metadata that merging needs. */
export const itemRecordSchema = listItemSchema.extend({
  deleted: z.boolean(),
  versions: itemVersionsSchema,
  /** The hidden items of the same name that this one stands for. */
  duplicateIds: z.array(z.string()).nullable(),
});
export type ItemRecord = z.infer<typeof itemRecordSchema>;

/** The key in `aisleOrders` of the order that applies where a store has none. */
export const DEFAULT_AISLE_ORDER_KEY = 'default';

const listSettingsSchema = z.object({
  /** The allergens that every member is warned of. */
  allergenIds: z.array(z.string()),
  /** Aisle ids in walking order, by retailer id. */
  aisleOrders: z.record(z.string(), z.array(z.string())),
});
export type ListSettings = z.infer<typeof listSettingsSchema>;

export const DEFAULT_LIST_SETTINGS: ListSettings = {
  allergenIds: [],
  aisleOrders: {},
};

const listRecordSchema = listFieldsSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  nameVersion: z.string(),
  deleted: z.boolean(),
  createdAt: instantSchema,
  /** The latest `updatedAt` of any edit of the list or its items. */
  updatedAt: instantSchema,
  ...listSettingsSchema.shape,
});
export type ListRecord = z.infer<typeof listRecordSchema> & {
  /** By allergen id or aisle order key. No response has it, since a time can reveal who added an allergen. */
  settingVersions?: Record<string, string>;
};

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
  /** True if the requesting member gets no notification of additions and trips. */
  isMuted: z.boolean(),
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
export type ShoppingList = Omit<z.infer<typeof shoppingListSchema>, 'items'> & {
  items: ListItem[];
};

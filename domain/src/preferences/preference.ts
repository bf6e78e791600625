import {z} from 'zod';
import {centsSchema, idSchema, instantSchema} from '../common';
import {AISLES} from '../groceries/taxonomy/aisleList';

export const PREFERENCE_PAGE_SIZE = 200;
/** Per account, removed entries included. */
export const MAX_PREFERENCE_COUNT = 20_000;
const MAX_KEY_LENGTH = 200;

interface PreferenceDefinition {
  /** A preference with a single value has the key `z.literal('')`. */
  keySchema: z.ZodType<string>;
  /** Validates the value, which is stored as given, so it must bound its size: use `z.strictObject`. */
  valueSchema: z.ZodType;
  /** What the Sync screen shows for a waiting edit. */
  description: string;
}

/** Each preference is a map. Edits conflict only if they have the same name and key. */
export const PREFERENCE_DEFINITIONS = {
  /** By one of `DueProduct.keys`. */
  dismissedProducts: {
    keySchema: z.string().min(1),
    valueSchema: z.literal(true),
    description: 'Update my Buy again suggestions',
  },
  favoriteRetailers: {
    keySchema: idSchema,
    valueSchema: z.literal(true),
    description: 'Update my stores',
  },
  monthlyBudget: {
    keySchema: z.literal(''),
    valueSchema: centsSchema.min(1),
    description: 'Update my budget',
  },
  productCategories: {
    keySchema: z.string(),
    valueSchema: z.enum(AISLES.map(({id}) => id)),
    description: "Change a product's category",
  },
} satisfies Record<string, PreferenceDefinition>;

export type PreferenceName = keyof typeof PREFERENCE_DEFINITIONS;
export type PreferenceValue<Name extends PreferenceName> = z.infer<
  (typeof PREFERENCE_DEFINITIONS)[Name]['valueSchema']
>;
export const PREFERENCE_NAMES = Object.keys(
  PREFERENCE_DEFINITIONS,
) as PreferenceName[];

/** Accepts any name and value, so that an app can store the edits of a later release. */
export const preferenceEditSchema = z.object({
  id: idSchema,
  name: z.string(),
  key: z.string().max(MAX_KEY_LENGTH),
  /** Null removes the entry. */
  value: z.unknown(),
  editedAt: instantSchema,
});
export type PreferenceEdit = z.infer<typeof preferenceEditSchema>;

export function isValidPreference(
  edit: PreferenceEdit,
): edit is PreferenceEdit & {name: PreferenceName} {
  const name = PREFERENCE_NAMES.find(knownName => knownName === edit.name);
  if (!name) {
    return false;
  }
  const {keySchema, valueSchema} = PREFERENCE_DEFINITIONS[name];
  return (
    keySchema.safeParse(edit.key).data === edit.key &&
    (edit.value === null || valueSchema.safeParse(edit.value).success)
  );
}

export const preferenceOperationSchema = preferenceEditSchema
  .extend({name: z.enum(PREFERENCE_NAMES as string[])})
  .refine(
    (edit): boolean => isValidPreference(edit),
    'key and value must match the schemas of the preference name',
  );

/** True if `edit` replaces `storedEdit`. The id breaks a tie, so that every device keeps the same edit. */
export function isLaterPreferenceEdit(
  edit: PreferenceEdit,
  storedEdit: PreferenceEdit | undefined,
): boolean {
  if (!storedEdit) {
    return true;
  }
  const differenceMs =
    Date.parse(edit.editedAt) - Date.parse(storedEdit.editedAt);
  return differenceMs === 0 ? edit.id > storedEdit.id : differenceMs > 0;
}

export function getPreferencePath({
  name,
  key,
}: Pick<PreferenceEdit, 'name' | 'key'>): string {
  return `${name}/${key}`;
}

import type {PreferenceName} from '@cartpenny/domain';
import type {Database} from '../../database/schema';

/** Returns the user's `productCategories` preference. */
export async function getProductCategories(
  database: Database,
  userId: string,
): Promise<Map<string, string>> {
  const rows = await database
    .selectFrom('preferences')
    .select(['key', 'valueJson'])
    .where('userId', '=', userId)
    .where('name', '=', 'productCategories' satisfies PreferenceName)
    .where('valueJson', '<>', 'null')
    .execute();
  return new Map(rows.map(({key, valueJson}) => [key, JSON.parse(valueJson)]));
}

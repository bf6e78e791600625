import {
  ApiError,
  getPreferencePath,
  isLaterPreferenceEdit,
  MAX_PREFERENCE_COUNT,
  PREFERENCE_PAGE_SIZE,
  type OperationResult,
  type PreferenceEdit,
  type RouteResponse,
  type RouteTable,
} from '@cartpenny/domain';
import type {DatabaseContext} from '../../context';
import {decodeCursor, readGeneration} from '../../database/generation';
import type {Database} from '../../database/schema';
import {
  findEditsByKeys,
  listEditsAfter,
  lockPreferences,
  saveEdits,
} from './preferenceRepository';

const LIMIT_ERROR = new ApiError(
  422,
  'too_many_preferences',
  `an account can have at most ${MAX_PREFERENCE_COUNT} preference entries`,
).toJSON();

export async function listChanges(
  {database, clock}: DatabaseContext,
  userId: string,
  since: number,
): Promise<RouteResponse<RouteTable['preferences']['listChanges']>> {
  const generation = await readGeneration(database);
  const revision = decodeCursor(generation, since);
  const edits = await listEditsAfter(database, userId, revision ?? 0);
  return {
    edits,
    revision: generation + (edits.at(-1)?.revision ?? revision ?? 0),
    hasMore: edits.length === PREFERENCE_PAGE_SIZE,
    isRestored: revision === null,
    serverTime: clock.now().toISOString(),
  };
}

/** An edit that a later one has superseded succeeds without effect, and so does a repeated one. */
export function applyEdits(
  database: Database,
  userId: string,
  edits: PreferenceEdit[],
): Promise<OperationResult[]> {
  return database.transaction().execute(async transaction => {
    const initialState = await lockPreferences(transaction, userId);
    let {revision, entryCount} = initialState;
    const storedEdits = await findEditsByKeys(
      transaction,
      userId,
      edits.map(({key}) => key),
    );
    const editsByPath = new Map(
      storedEdits.map(edit => [getPreferencePath(edit), edit]),
    );
    const results = edits.map(edit => {
      const path = getPreferencePath(edit);
      if (!editsByPath.has(path) && ++entryCount > MAX_PREFERENCE_COUNT) {
        return {id: edit.id, error: LIMIT_ERROR};
      }
      if (isLaterPreferenceEdit(edit, editsByPath.get(path))) {
        editsByPath.set(path, {...edit, revision: ++revision});
      }
      return {id: edit.id, error: null};
    });
    await saveEdits(
      transaction,
      userId,
      [...editsByPath.values()].filter(
        edit => edit.revision > initialState.revision,
      ),
    );
    return results;
  });
}

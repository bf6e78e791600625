import type {DatabaseContext} from '../../context';
import {startGeneration} from '../../database/generation';
import {recordRestoredRevisions} from '../scans';

/** Invalidates what clients hold from before a restore: their cursors, sessions and sign-in codes. */
export function invalidateClientState({
  database,
}: DatabaseContext): Promise<void> {
  return database.transaction().execute(async transaction => {
    await startGeneration(transaction);
    await recordRestoredRevisions(transaction);
    // An unknown token counts as expired, so phones keep their data and queued edits.
    await transaction.deleteFrom('sessions').execute();
    await transaction.deleteFrom('signInCodes').execute();
  });
}

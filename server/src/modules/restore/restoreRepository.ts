import type {Database} from '../../database/schema';

/** An unknown token counts as expired, so phones keep their data and queued edits. */
export async function deleteCredentials(transaction: Database): Promise<void> {
  await transaction.deleteFrom('sessions').execute();
  await transaction.deleteFrom('signInCodes').execute();
}

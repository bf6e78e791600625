import {isConfirmable, type ImportResult} from '@cartpenny/domain';
import type {Insertable, Selectable} from 'kysely';
import type {Database, Tables} from '../../../database/schema';

const CHUNK_BYTE_SIZE = 256 * 1024;
const LISTED_IMPORT_COUNT = 10;

export type ImportRow = Selectable<Tables['catalogImports']>;

export async function insertImport(
  transaction: Database,
  values: Omit<Insertable<Tables['catalogImports']>, 'chunkCount'>,
  file: Buffer,
): Promise<string> {
  const chunkCount = Math.ceil(file.length / CHUNK_BYTE_SIZE);
  const {id} = await transaction
    .insertInto('catalogImports')
    .values({...values, chunkCount})
    .returning('id')
    .executeTakeFirstOrThrow();
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    const offset = chunkIndex * CHUNK_BYTE_SIZE;
    await transaction
      .insertInto('catalogImportChunks')
      .values({
        importId: id,
        chunkIndex,
        bytes: file.subarray(offset, offset + CHUNK_BYTE_SIZE),
      })
      .execute();
  }
  return id;
}

export function findImport(
  database: Database,
  id: string,
): Promise<ImportRow | undefined> {
  return database
    .selectFrom('catalogImports')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}

export function listLatestImports(database: Database): Promise<ImportRow[]> {
  return database
    .selectFrom('catalogImports')
    .selectAll()
    .orderBy('createdAt', 'desc')
    .limit(LISTED_IMPORT_COUNT)
    .execute();
}

export function listStalledImports(
  database: Database,
  heartbeatBefore: Date,
): Promise<ImportRow[]> {
  return database
    .selectFrom('catalogImports')
    .selectAll()
    .where('result', 'is', null)
    .where('heartbeatAt', '<', heartbeatBefore.toISOString())
    .execute();
}

export async function readChunk(
  database: Database,
  importId: string,
  chunkIndex: number,
): Promise<Buffer> {
  const {bytes} = await database
    .selectFrom('catalogImportChunks')
    .select('bytes')
    .where('importId', '=', importId)
    .where('chunkIndex', '=', chunkIndex)
    .executeTakeFirstOrThrow();
  return bytes;
}

export async function saveProgress(
  database: Database,
  id: string,
  progress: number,
  heartbeatAt: Date,
): Promise<void> {
  await database
    .updateTable('catalogImports')
    .set({progress, heartbeatAt})
    .where('id', '=', id)
    .execute();
}

/** Stores the result, and deletes the file unless it can still be saved. Returns false if the import already has a result. */
export async function finishImport(
  database: Database,
  id: string,
  result: ImportResult,
): Promise<boolean> {
  const upload = await database
    .updateTable('catalogImports')
    .set({progress: 1, result: JSON.stringify(result)})
    .where('id', '=', id)
    .where('result', 'is', null)
    .returning('isDryRun')
    .executeTakeFirst();
  if (upload && !isConfirmable(result, upload.isDryRun)) {
    await database
      .deleteFrom('catalogImportChunks')
      .where('importId', '=', id)
      .execute();
  }
  return upload !== undefined;
}

export function lockImport(
  transaction: Database,
  id: string,
): Promise<ImportRow | undefined> {
  return transaction
    .selectFrom('catalogImports')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Turns a finished check into a pending import by `staffUserId`. */
export async function reopenImport(
  transaction: Database,
  id: string,
  staffUserId: string,
): Promise<void> {
  await transaction
    .updateTable('catalogImports')
    .set({
      staffUserId,
      isDryRun: false,
      progress: 0,
      result: null,
      heartbeatAt: null,
    })
    .where('id', '=', id)
    .execute();
}

/** Deletes the files of the finished checks. */
export async function deleteCheckedFiles(
  database: Database,
  createdBefore: Date,
): Promise<void> {
  await database
    .deleteFrom('catalogImportChunks')
    .using('catalogImports')
    .whereRef('importId', '=', 'id')
    .where('result', 'is not', null)
    .where('createdAt', '<', createdBefore.toISOString())
    .execute();
}

export async function deleteImports(
  database: Database,
  createdBefore: Date,
): Promise<void> {
  await database
    .deleteFrom('catalogImports')
    .where('createdAt', '<', createdBefore.toISOString())
    .execute();
}

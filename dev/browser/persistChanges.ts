import type {SqlDriver} from '../../src/device';
import type {SqlJsDriver} from '../fakes/device/sqlJsDriver';

/** Returns a value that differs after any change to rows or to the schema. */
async function readChangeMarker(driver: SqlDriver): Promise<string> {
  return JSON.stringify([
    await driver.executeStatement('SELECT total_changes()', []),
    await driver.executeStatement('PRAGMA schema_version', []),
  ]);
}

/**
 * Passes the database file to `saveDatabase` after each committed change.
 * An export copies the whole file, so a commit that changed nothing is skipped.
 */
export function persistChanges(
  driver: SqlJsDriver,
  saveDatabase: (content: Uint8Array) => Promise<void>,
): SqlDriver {
  let savedMarker: string | undefined;
  return {
    async executeStatement(sql, parameters) {
      savedMarker ??= await readChangeMarker(driver);
      const rows = await driver.executeStatement(sql, parameters);
      if (
        !driver.isInTransaction &&
        !/^\s*SELECT\b/i.test(sql) &&
        (await readChangeMarker(driver)) !== savedMarker
      ) {
        await saveDatabase(await driver.exportDatabase());
        savedMarker = await readChangeMarker(driver);
      }
      return rows;
    },
  };
}

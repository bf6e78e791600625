import initSqlJs from 'sql.js';
import {createSqlJsDriver} from '../fakes/device/sqlJsDriver';
import {persistChanges} from './persistChanges';

test('saves the database only after a committed change', async () => {
  const {Database} = await initSqlJs();
  const saveDatabase = jest.fn();
  const driver = persistChanges(
    createSqlJsDriver(async () => new Database()),
    saveDatabase,
  );
  for (const [sql, expectedSaveCount] of [
    ['CREATE TABLE items (id INTEGER)', 1],
    ['BEGIN', 1],
    ['CREATE TABLE IF NOT EXISTS items (id INTEGER)', 1],
    ['UPDATE items SET id = 2', 1],
    ['COMMIT', 1],
    ['BEGIN', 1],
    ['INSERT INTO items VALUES (1)', 1],
    ['COMMIT', 2],
    ['DELETE FROM items', 3],
    ['DELETE FROM items', 3],
  ]) {
    await driver.executeStatement(sql, []);
    expect(saveDatabase).toHaveBeenCalledTimes(expectedSaveCount);
  }
});

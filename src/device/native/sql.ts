import SQLite from 'react-native-sqlite-storage';
import type {SqlDriver} from '../storage';
import {memoizeAsync} from './memoizeAsync';

const getDatabase = memoizeAsync(() => {
  SQLite.enablePromise(true);
  // On iOS, the `default` location is excluded from backups.
  return SQLite.openDatabase({name: 'cartpenny.db', location: 'default'});
});

export const sql: SqlDriver = {
  async executeStatement(statement, parameters) {
    try {
      const database = await getDatabase();
      const [result] = await database.executeSql(statement, [...parameters]);
      return result.rows.raw();
    } catch (error) {
      // The library rejects with plain objects and strings.
      const message = (error as {message?: string}).message ?? String(error);
      throw new Error(`SQLite statement failed: ${message}`);
    }
  },
};

import {assertAndroidCompatibility} from './androidSql';

test.each([
  'INSERT INTO t (a) VALUES (1) ON CONFLICT (a) DO NOTHING',
  'DELETE FROM t RETURNING id',
  'SELECT row_number() OVER (ORDER BY a) FROM t',
  'SELECT count(*) FILTER (WHERE a) FROM t',
  'SELECT * FROM t WHERE a = true',
  "SELECT json_extract(a, '$.b') FROM t",
  'ALTER TABLE t RENAME COLUMN a TO b',
  'ALTER TABLE t DROP COLUMN a',
  'SELECT * FROM t ORDER BY a NULLS LAST',
  'SELECT * FROM t WHERE (a, id) < (?, ?)',
  'CREATE TABLE t (a TEXT) STRICT',
  'UPDATE t SET a = u.a FROM u WHERE u.id = t.id',
  'SELECT iif(a, 1, 2) FROM t',
  'ROLLBACK TO before_import',
  'DELETE FROM t; DELETE FROM u',
])('refuses %s', sql => {
  expect(() => assertAndroidCompatibility(sql, 0)).toThrow('on Android');
});

test.each([
  'INSERT OR REPLACE INTO t (a, b) VALUES (?, ?), (?, ?);',
  'CREATE TABLE IF NOT EXISTS t (format TEXT, a TEXT UNIQUE ON CONFLICT IGNORE)',
  'CREATE INDEX i ON t (a, b) WHERE a IS NOT NULL',
  "SELECT 'true; returning' FROM t -- false",
  'SELECT * FROM t WHERE coalesce(a, b) = ? AND max(a, b) > 1',
  'UPDATE t SET a = (SELECT max(a) FROM u)',
  'ALTER TABLE t RENAME TO u',
  'CREATE TRIGGER g AFTER DELETE ON t BEGIN DELETE FROM u; END',
])('accepts %s', sql => {
  expect(() => assertAndroidCompatibility(sql, 999)).not.toThrow();
});

test('refuses more than 999 parameters', () => {
  expect(() => assertAndroidCompatibility('SELECT 1', 1000)).toThrow('<= 999');
});

import type {SqlValue} from '../../../src/device';

const MAX_PARAMETER_COUNT = 999;

const LITERAL_OR_COMMENT =
  /'(?:[^']|'')*'|"(?:[^"]|"")*"|`[^`]*`|--[^\n]*|\/\*[\s\S]*?\*\//g;

/** Syntax that was added after SQLite 3.9, which Android API 24 ships. */
const UNSUPPORTED_SYNTAX: Record<string, RegExp> = {
  UPSERT: /\bDO\s+(UPDATE|NOTHING)\b/i,
  RETURNING: /\bRETURNING\b/i,
  'window functions': /\)\s*OVER\b/i,
  'aggregate FILTER': /\)\s*FILTER\s*\(/i,
  'TRUE and FALSE': /\b(TRUE|FALSE)\b/i,
  'JSON functions': /\bjsonb?(_\w+)?\s*\(|->/i,
  'RENAME COLUMN': /\bALTER\s+TABLE\s+\S+\s+RENAME\s+(?!\s*TO\b)/i,
  'DROP COLUMN': /\bALTER\s+TABLE\s+\S+\s+DROP\b/i,
  'NULLS FIRST and NULLS LAST': /\bNULLS\s+(FIRST|LAST)\b/i,
  'row values':
    /(\b(WHERE|AND|OR|NOT|ON|SET)|\()\s*\(\s*[\w.]+(\s*,\s*[\w.]+)+\s*\)\s*([=<>!]|(NOT\s+)?IN\b)/i,
  'generated columns': /\bGENERATED\s+ALWAYS\b|\)\s*(STORED|VIRTUAL)\b/i,
  'STRICT tables': /[),]\s*STRICT\s*(;|,\s*WITHOUT\b|$)/i,
  'RIGHT and FULL joins': /\b(RIGHT|FULL)\s+(OUTER\s+)?JOIN\b/i,
  'IS DISTINCT FROM': /\bIS\s+(NOT\s+)?DISTINCT\s+FROM\b/i,
  MATERIALIZED: /\bAS\s+(NOT\s+)?MATERIALIZED\b/i,
  'sqlite_schema (use sqlite_master)': /\bsqlite_schema\b/i,
  'table-valued pragmas': /\bpragma_\w+/i,
  'this function':
    /\b(iif|if|concat|concat_ws|format|string_agg|unixepoch|timediff|octet_length|unhex|sign|ceil|ceiling|floor|trunc|pow|power|sqrt|mod|exp|ln|log|sin|cos)\s*\(/i,
};

function removeLiterals(sql: string): string {
  return sql.replace(LITERAL_OR_COMMENT, match =>
    /^['"`]/.test(match) ? 'literal' : ' ',
  );
}

function removeParentheses(code: string): string {
  const outerCode = code.replace(/\([^()]*\)/g, ' ');
  return outerCode === code ? code : removeParentheses(outerCode);
}

function findIncompatibility(code: string): string | null {
  for (const [feature, pattern] of Object.entries(UNSUPPORTED_SYNTAX)) {
    const match = pattern.exec(code);
    if (match) {
      return `SQLite 3.9 lacks ${feature}, near "${match[0].trim()}"`;
    }
  }
  if (/^\s*UPDATE\b[\s\S]*\bFROM\b/i.test(removeParentheses(code))) {
    return 'SQLite 3.9 lacks UPDATE FROM';
  }
  if (/^\s*ROLLBACK\b[\s\S]*\bTO\b/i.test(code)) {
    return 'ROLLBACK TO rolls back the whole transaction';
  }
  if (/;\s*\S/.test(code) && !/^\s*CREATE\s+(\w+\s+)?TRIGGER\b/i.test(code)) {
    return 'only the first of several statements runs';
  }
  return null;
}

/** Throws if the statement would fail or misbehave on the oldest supported Android version. */
export function assertAndroidCompatibility(
  sql: string,
  parameterCount: number,
): void {
  const reason =
    parameterCount > MAX_PARAMETER_COUNT
      ? `parameter count must be <= ${MAX_PARAMETER_COUNT}, received ${parameterCount}`
      : findIncompatibility(removeLiterals(sql));
  if (reason) {
    throw new Error(
      `Statement is not valid on Android: ${reason}. SQL: ${sql.slice(0, 300)}`,
    );
  }
}

/** react-native-sqlite-storage keeps parameter types only for INSERT, UPDATE and DELETE; `rawQuery` takes the rest as Java strings. */
export function convertAndroidParameters(
  sql: string,
  parameters: readonly SqlValue[],
): SqlValue[] {
  if (/^\s*(INSERT|UPDATE|DELETE)\s/i.test(sql)) {
    return [...parameters];
  }
  return parameters.map(value => String(value ?? ''));
}

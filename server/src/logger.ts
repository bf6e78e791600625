import {DatabaseError} from 'pg';
import pino, {type LevelWithSilent, type Logger} from 'pino';

/**
 * Logs only an error's type, code, message and stack. Other properties, and
 * PostgreSQL's messages, can quote request headers and row values.
 */
function serializeError(error: unknown): object {
  if (error instanceof DatabaseError) {
    return {
      type: 'DatabaseError',
      code: error.code,
      table: error.table,
      constraint: error.constraint,
      routine: error.routine,
      stack: error.stack?.replace(error.message, ''),
    };
  }
  const {name, code, message, stack} = Object(error) as NodeJS.ErrnoException;
  return {type: name, code, message, stack};
}

export function createLogger(level: LevelWithSilent): Logger {
  return pino({level, serializers: {error: serializeError}});
}

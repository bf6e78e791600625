import {ApiError} from '@cartpenny/domain';
import type {z} from 'zod';

const MAX_NESTING_DEPTH = 16;
const MAX_REPORTED_ISSUE_COUNT = 20;

/** Refuses strings that PostgreSQL cannot store, and nesting that could exhaust the stack. */
function assertStorable(value: unknown, location: string, depth: number): void {
  if (typeof value === 'string') {
    if (value.includes('\0') || !value.isWellFormed()) {
      throw new ApiError(
        400,
        'invalid_request',
        `${location} must not contain NUL characters or lone surrogates`,
      );
    }
  } else if (typeof value === 'object' && value !== null) {
    if (depth >= MAX_NESTING_DEPTH) {
      throw new ApiError(
        400,
        'invalid_request',
        `${location} must nest at most ${MAX_NESTING_DEPTH} levels deep`,
      );
    }
    for (const child of Object.values(value)) {
      assertStorable(child, location, depth + 1);
    }
  }
}

/** Returns `value` parsed by `schema`, or throws a 400 ApiError that names each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  location: string,
): z.output<Schema> {
  assertStorable(value, location, 0);
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(issue => ({
      path: [location, ...issue.path].join('.'),
      message: issue.message,
    }));
  throw new ApiError(
    400,
    'invalid_request',
    issues.map(({path, message}) => `${path}: ${message}`).join('; '),
    {issues},
  );
}

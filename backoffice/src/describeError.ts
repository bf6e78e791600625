import type {ErrorMessages} from './errors/commonMessages';
import {findErrorMessage} from './errors/findErrorMessage';

/** A page adds its codes by exporting `errorMessages` from an `errorMessages.ts` in its directory. */
const pageMessages: ErrorMessages = Object.assign(
  {},
  ...Object.values(
    import.meta.glob<ErrorMessages>('./pages/**/errorMessages.ts', {
      eager: true,
      import: 'errorMessages',
    }),
  ),
);

/** Returns the staff-facing message of any error. */
export function describeError(error: unknown): string {
  return findErrorMessage(error, pageMessages);
}

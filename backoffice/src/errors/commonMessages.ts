import type {ApiError} from '@cartpenny/domain';
import {lowerCase, uniq} from 'es-toolkit';
import {z} from 'zod';

/** Staff-facing text by API error code. A function can read the error's `details`. */
export type ErrorMessages = Record<
  string,
  string | ((error: ApiError) => string)
>;

const issuesSchema = z.array(z.object({path: z.string()})).catch([]);

/** An issue's path is its location and keys, such as `body.lines.0.amountCents`. */
function describeInvalidRequest({details}: ApiError): string {
  const paths = issuesSchema.parse(details.issues).map(({path}) => path);
  if (paths.some(path => path.startsWith('params'))) {
    return "This link isn't valid. Check that you copied all of it.";
  }
  const fieldNames = paths.flatMap(path => {
    const key = path
      .split('.')
      .slice(1)
      .findLast(segment => /^[a-z]+$/i.test(segment));
    return key ? lowerCase(key.replace(/(Cents|Ids?)$/, '')) : [];
  });
  return fieldNames.length > 0
    ? `Check what you entered for ${new Intl.ListFormat('en').format(uniq(fieldNames))}, and try again.`
    : 'Check what you entered, and try again.';
}

const OUTDATED_PAGE_MESSAGE =
  'This page is out of date. Reload it and try again.';

export const commonMessages: ErrorMessages = {
  network_error: "Can't reach the server. Check your connection and try again.",
  invalid_response: OUTDATED_PAGE_MESSAGE,
  route_not_found: OUTDATED_PAGE_MESSAGE,
  invalid_request: describeInvalidRequest,
  // The server writes this code's message for staff.
  invalid_field: ({message}) => message,
  invalid_code: 'That code is wrong or has expired.',
  too_many_attempts: 'Too many tries. Start over to get a new code.',
  mail_unavailable: "The e-mail couldn't be sent. Try again in a minute.",
  storage_unavailable:
    "The server can't save files right now. Try again in a few minutes.",
  too_many_pixels: 'That image has too many pixels. Choose a smaller one.',
  unsupported_image: 'Choose a JPEG, PNG, WebP or HEIC image.',
  corrupt_image: "That image is damaged and can't be opened.",
  offer_changed:
    'Someone changed this offer after you opened it. Open it again to see their changes.',
  retailer_in_use:
    'A retailer that an offer or a receipt names cannot be deleted.',
  retailer_not_found: 'That retailer no longer exists. Choose another.',
};

/** The text of a code that has none of its own, by HTTP status. */
export const messagesByStatus: Record<number, string> = {
  400: 'Check what you entered, and try again.',
  401: 'Your session has ended. Sign in again.',
  403: "Your role doesn't allow this.",
  404: "This doesn't exist, or has been deleted.",
  409: 'This changed after you opened it. Check it and try again.',
  413: "That's too large to send. Choose a smaller file.",
  422: "That isn't allowed for this record. Check it and try again.",
  429: 'Too many tries. Wait a while and try again.',
  503: 'The server is busy. Try again in a minute.',
};

import {ApiError} from '@cartpenny/domain';
import {findErrorMessage} from './findErrorMessage';

const createInvalidRequest = (...paths) =>
  new ApiError(400, 'invalid_request', 'technical', {
    issues: paths.map(path => ({path, message: 'Invalid UUID'})),
  });

test.each([0, 400, 401, 403, 404, 409, 410, 413, 422, 429, 500, 503])(
  'an unknown code with status %i does not show its technical message',
  status => {
    expect(
      findErrorMessage(new ApiError(status, 'new_code', 'technical'), {}),
    ).toMatch(/^(?!.*technical)[A-Z].+\.$/);
  },
);

test('an exception does not show its message', () => {
  expect(findErrorMessage(new TypeError('x is undefined'), {})).toContain(
    'Something went wrong',
  );
});

test.each([
  [['params.ticketId'], "This link isn't valid."],
  [
    ['body.lines.0.amountCents', 'body.lines.1.amountCents', 'body.retailerId'],
    'for amount and retailer,',
  ],
  [['body'], 'Check what you entered,'],
])('invalid %j is described in words', (paths, expectedText) => {
  expect(findErrorMessage(createInvalidRequest(...paths), {})).toContain(
    expectedText,
  );
});

test("a page's message takes precedence and can read the details", () => {
  const error = new ApiError(403, 'own_payout', 'technical', {count: 3});
  expect(
    findErrorMessage(error, {own_payout: ({details}) => `${details.count}!`}),
  ).toBe('3!');
});

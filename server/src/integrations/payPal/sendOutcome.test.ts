import {classifySendResponse} from './sendOutcome';

const duplicateDetail = {
  field: 'SENDER_BATCH_ID',
  issue: 'Batch with given sender_batch_id already exists',
};

test.each([
  [
    201,
    {batch_header: {payout_batch_id: 'B1', batch_status: 'PENDING'}},
    'accepted',
  ],
  [
    400,
    {
      name: 'USER_BUSINESS_ERROR',
      details: [
        {
          ...duplicateDetail,
          link: [{href: 'https://paypal.invalid/v1/payments/payouts/B1'}],
        },
      ],
    },
    'accepted',
  ],
  [400, {name: 'USER_BUSINESS_ERROR', details: [duplicateDetail]}, 'duplicate'],
  [400, {name: 'VALIDATION_ERROR'}, 'refused'],
  [422, {name: 'INSUFFICIENT_FUNDS'}, 'refused'],
  [400, {name: 'PREVIOUS_REQUEST_IN_PROGRESS'}, 'unknown'],
  [400, {name: 'REQUEST_TIMEOUT_EXCEEDED'}, 'unknown'],
  [429, '', 'unknown'],
  [503, '<html>', 'unknown'],
  [302, '', 'unknown'],
  [201, '{"batch_hea', 'unknown'],
])('status %i with body %j is %s', (status, body, expectedKind) => {
  expect(classifySendResponse(status, body).kind).toBe(expectedKind);
});

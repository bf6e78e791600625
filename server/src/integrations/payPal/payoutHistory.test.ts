import {readPayoutHistory} from './payoutHistory';
import {transactionPageSchema} from './payPalSchemas';

const createRecord = (id, eventCode, status, value, referenceId) => ({
  transaction_info: {
    transaction_id: id,
    transaction_event_code: eventCode,
    transaction_status: status,
    transaction_amount: {currency_code: 'USD', value},
    custom_field: `item-${id}`,
    paypal_reference_id: referenceId,
  },
});

test('the history has each outgoing payout of every page that has not come back, once', async () => {
  const pages = [
    [
      createRecord('paid', 'T0001', 'S', '-1234.05'),
      createRecord('received', 'T0001', 'S', '9.00'),
      createRecord('denied', 'T0001', 'D', '-5.00'),
      createRecord('refunded', 'T0001', 'S', '-6.00'),
    ],
    [
      createRecord('refund', 'T1115', 'S', '6.00', 'refunded'),
      createRecord('withdrawal', 'T0400', 'S', '-100.00'),
      createRecord('unclaimed', 'T0001', 'P', '-7.00'),
    ],
  ];
  const searchTransactions = async (_startAt, _endAt, pageNumber) =>
    transactionPageSchema.parse({
      transaction_details: pages[pageNumber - 1],
      last_refreshed_datetime: '2027-01-02T20:59:59+0000',
      total_pages: pages.length,
    });
  expect(
    await readPayoutHistory(
      {searchTransactions},
      new Date('2027-01-01'),
      new Date('2027-01-03'),
    ),
  ).toEqual({
    transactions: [
      {
        transactionId: 'paid',
        senderItemId: 'item-paid',
        amountCents: 123_405,
        isPaid: true,
      },
      {
        transactionId: 'unclaimed',
        senderItemId: 'item-unclaimed',
        amountCents: 700,
        isPaid: false,
      },
    ],
    completeUntilMs: Date.parse('2027-01-02T20:59:59Z'),
  });
});

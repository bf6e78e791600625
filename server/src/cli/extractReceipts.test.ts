import {parseRetailerFile} from './extractReceipts';

test.each([
  ['plain text', Buffer.from("Trader Joe's\nSmart, Inc.")],
  [
    'a byte order mark and empty rows',
    Buffer.from("\ufeffTrader Joe's \r\n\r\n Smart, Inc.\r\n"),
  ],
  ['a spreadsheet export', Buffer.from('Trader Joe\'s,,\r,,\r"Smart, Inc.",,')],
])('reads retailer names from %s', (_, bytes) => {
  expect(parseRetailerFile(bytes).map(({name}) => name)).toEqual([
    "Trader Joe's",
    'Smart, Inc.',
  ]);
});

test('rejects a retailer file that is not UTF-8', () => {
  expect(() =>
    parseRetailerFile(Buffer.from('\ufeffKroger', 'utf16le')),
  ).toThrow('utf-8');
});

import {parseRows} from './testing/parseRows';

test.each([
  [['03/07/24 05:42pm'], '17:42'],
  [['03/07/2414:22:09'], '14:22'],
  [['03-07-24 12:05A'], '00:05'],
  [['MARCH 7, 2024  12:30 PM'], '12:30'],
  [['03/07/24', '9:15'], '09:15'],
  [['OPEN 8:00AM TO 9:00PM', '03/07/24'], null],
  [['7:00AM - 11:00PM', '03/07/24 16:56'], '16:56'],
])('reads the time of %j as %s', (rows, expectedTime) => {
  expect(parseRows(rows).purchaseTime).toBe(expectedTime);
});

test.each([
  [['03/07/24 14:22  LANE 3  TRANS 5521'], '5521'],
  [['ST# 05483 OP# 001436 TE# 09 TR# 06976', 'TC# 0783 6080 4072'], '06976'],
  [['REG#10 TRN#4352 CSHR#0000095'], '4352'],
  [
    ['Items in Transaction:10', '0119  3  87512  03-07-2024 17:36'],
    '0119387512',
  ],
  [['REC#2-3009-3250-0166 VCD#752-255'], '2300932500166'],
  [['03/07/24 03:04pm 5D8 14 20'], '5081420'],
  [['Receipt #: 0421-01'], '042101'],
  [['TRANS 03/07/24 14:22', 'AUTH CODE 807364', 'TRANSACTION 12.50'], null],
])('reads the transaction number of %j as %s', (rows, expectedNumber) => {
  expect(parseRows(rows).transactionNumber).toBe(expectedNumber);
});

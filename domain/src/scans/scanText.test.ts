import fc from 'fast-check';
import {formatEventTime} from './eventText';
import {parseScanContent} from './parseScanContent';
import {escapeScanValue, unescapeScanValue} from './scan';
import {createScanSearchText, getScanTitle} from './scanText';

test('any value survives escaping, and every stored text is free of NUL and lone surrogates', () => {
  const unit = fc.constantFrom(
    'a',
    ' ',
    '\\',
    'u0000',
    '\0',
    '\ud83d',
    '\ude00',
    '😀',
    '\n',
  );
  fc.assert(
    fc.property(fc.string({unit, maxLength: 200, size: 'max'}), rawValue => {
      const content = parseScanContent(rawValue, 'qr');
      const title = getScanTitle(content);
      const escapedValue = escapeScanValue(rawValue);
      const storedText = [
        escapedValue,
        title,
        createScanSearchText(content, rawValue),
      ].join();
      expect(unescapeScanValue(escapedValue)).toBe(rawValue);
      expect(storedText.isWellFormed() && !storedText.includes('\0')).toBe(
        true,
      );
      expect(title).toMatch(/^.{1,120}$/);
    }),
    {seed: 1},
  );
});

test("a link's title ends with its true host", () => {
  const getTitle = url => getScanTitle(parseScanContent(url, 'qr'));
  expect(getTitle('https://bank.example@other.example/bank.example')).toBe(
    'other.example',
  );
  expect(
    getTitle(`https://${'bank.example.'.repeat(15)}other.example/`),
  ).toMatch(/^….*\.other\.example$/);
});

test.each([
  ['2027-03-06', '2027-03-07', 'Sat, Mar 6, 2027 (all day)'],
  ['2027-03-06', '2027-03-08', 'Sat, Mar 6, 2027 – Sun, Mar 7, 2027 (all day)'],
  [
    '2027-03-06T09:00:00',
    '2027-03-06T09:00:00',
    'Sat, Mar 6, 2027, 9:00\u00a0AM',
  ],
  [
    '2027-03-06T09:00:00',
    '2027-03-06T13:00:00',
    'Sat, Mar 6, 2027, 9:00\u00a0AM – 1:00\u00a0PM',
  ],
  [
    '2027-03-06T22:00:00',
    '2027-03-07T01:00:00',
    'Sat, Mar 6, 2027, 10:00\u00a0PM – Sun, Mar 7, 2027, 1:00\u00a0AM',
  ],
])('formats an event from %s to %s', (start, end, expectedText) => {
  expect(formatEventTime({start, end, allDay: !start.includes('T')})).toBe(
    expectedText,
  );
});

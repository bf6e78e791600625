import fc from 'fast-check';
import {
  formatPayoutDestination,
  normalizePayoutDestination,
} from './destination';

test.each([
  '3125550142',
  '(312) 555-0142',
  '312.555.0142',
  '+1 312 555 0142',
  '1-312-555-0142',
  '\u202a+1 (312) 555\u20110142\u202c',
])('%j is a US phone number', input => {
  expect(normalizePayoutDestination(input)).toBe('3125550142');
});

test('an e-mail address is trimmed and lower-cased', () => {
  expect(normalizePayoutDestination(' Dana+Shop@Example.com ')).toBe(
    'dana+shop@example.com',
  );
});

test.each([
  '',
  '555-0142',
  '+44 20 7946 0958',
  '+45 3255 0142',
  '012 555 0142',
  '312 555 0142 x7',
  '@dana',
  'dana@example',
  `${'a'.repeat(120)}@example.com`,
])('%j is refused', input => {
  expect(normalizePayoutDestination(input)).toBeNull();
});

test('a formatted phone number normalizes to itself', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[2-9]\d{2}[2-9]\d{6}$/), digits => {
      expect(normalizePayoutDestination(formatPayoutDestination(digits))).toBe(
        digits,
      );
    }),
    {seed: 3},
  );
});

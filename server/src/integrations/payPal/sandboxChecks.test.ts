import {isPayPalTestUrl} from './sandboxChecks';

test.each([
  ['https://api-m.sandbox.paypal.com', true],
  ['http://127.0.0.1:4000', true],
  ['https://api-m.paypal.com', false],
  ['https://api-m.paypal.com/sandbox', false],
  ['https://api-m.sandbox.paypal.com.proxy.example', false],
  ['https://api-m.sandbox.paypal.com@proxy.example', false],
])('isPayPalTestUrl(%s) is %s', (url, expected) => {
  expect(isPayPalTestUrl(url)).toBe(expected);
});

import fc from 'fast-check';
import {createMapUrl} from './actionUrl';
import {parseScanContent} from './parseScanContent';
import {createScanSearchText, getScanTitle} from './scanText';
import {isSignInSecret} from './signInSecret';
import {findTextTarget} from './textTarget';

const KEY = 'JBSWY3DPEHPK3PXP';
const findTarget = rawValue => findTextTarget(parseScanContent(rawValue, 'qr'));

test.each([
  ['example.com/menu', 'https://example.com/menu'],
  ['EXAMPLE.COM', 'https://example.com/'],
  ['URL:cafe.example:8080/a b', 'https://cafe.example:8080/a%20b'],
  [
    'http://example.com/Our big lunch menu.pdf',
    'http://example.com/Our%20big%20lunch%20menu.pdf',
  ],
  ['https://example.com/faq has the answers', 'https://example.com/faq'],
  ['Questions? See www.example.com/faq.', 'https://www.example.com/faq'],
  ['https://bank.example @other.example/a', 'https://bank.example/'],
])('the text %j opens %s', (rawValue, url) => {
  expect(findTarget(rawValue)).toEqual({
    kind: 'link',
    url,
    host: new URL(url).hostname,
  });
});

test.each([
  'report.pdf',
  'batch.7.rev.12',
  '1.5/2 cups',
  'file:///tmp/menu.pdf',
  'intent://example.com/#Intent;scheme=https;end',
  'geo:91,0',
  'Fido: feed twice a day',
])('the text %j opens nothing', rawValue => {
  expect(findTarget(rawValue)).toBeNull();
});

test.each([
  [
    'GEO:41.2500,-95.93,12;u=5?z=14',
    'android',
    'geo:41.25,-95.93?q=41.25,-95.93',
  ],
  ['geo:0,0?q=12+Main%20St', 'android', 'geo:0,0?q=12%20Main%20St'],
  [
    'geo:41.25,-95.93?q=A%26P',
    'ios',
    'https://maps.apple.com/?ll=41.25,-95.93&q=A%26P',
  ],
])('the location %j on %s opens %s', (rawValue, platform, expectedUrl) => {
  expect(createMapUrl(findTarget(rawValue), platform)).toBe(expectedUrl);
});

test.each([
  [
    `otpauth://totp/Fern%20Bank:ana@x.test?secret=${KEY}`,
    'authenticator',
    'Fern Bank: ana@x.test',
  ],
  [
    `\ufeff OTPAUTH://hotp/ana?secret=${KEY}&issuer=Fern`,
    'authenticator',
    'Fern: ana',
  ],
  [`otpauth://totp/ana&secret=${KEY}`, 'authenticator', 'Sign-in code'],
  [`otpauth-migration://offline?data=${KEY}`, 'authenticator', 'Sign-in code'],
  ['FIDO:/0123456789', 'passkey', 'Sign-in code'],
  [`sgnl://linkdevice?uuid=${KEY}`, 'secret', 'Sign-in code'],
  [`Backup: otpauth://totp/ana?secret=${KEY}`, 'secret', 'Sign-in code'],
])(
  '%j is a secret that no title or search text repeats',
  (rawValue, kind, title) => {
    const content = parseScanContent(rawValue, 'qr');
    expect(isSignInSecret(rawValue)).toBe(true);
    expect(findTextTarget(content).kind).toBe(kind);
    expect(getScanTitle(content)).toBe(title);
    expect(createScanSearchText(content, rawValue)).not.toContain(
      KEY.toLowerCase(),
    );
  },
);

test('any text opens only a web page, an authenticator or a passkey', () => {
  const unit = fc.constantFrom(
    'https://',
    'otpauth://',
    'FIDO:/',
    'geo:',
    'URL:',
    'data:',
    'a.com',
    'www.',
    ...'1,/?%@: \n\ud800',
  );
  fc.assert(
    fc.property(fc.string({unit}), text =>
      /^(https?|otpauth|FIDO):\//.test(
        findTextTarget({contentType: 'text', text})?.url ?? 'http://',
      ),
    ),
    {seed: 1, numRuns: 3000},
  );
});

import fc from 'fast-check';
import {createBlocklist} from './blocklist';
import links from './fixtures/links.json';

describe('plain entries', () => {
  const blocklist = createBlocklist([
    ...links.blocklist,
    'a.test/café/',
    'a.test/b%20c',
    'a.test/50%/',
    '[2001:db8::1]',
    '2.45',
  ]);

  test.each(links.cases)('$reason', ({url, expected}) => {
    expect(blocklist.checkUrl(url)).toBe(expected);
  });

  test.each([
    ['ftp://.prize-claim.example../', 'unsafe'],
    ['http://3221226028../', 'unsafe'],
    ['http://[2001:DB8:0::1]:81/a', 'unsafe'],
    ['https://files.example/a/%252e%252e/drop/x', 'unsafe'],
    ['https://files.example/a%2F..%2Fdrop%2F.', 'unsafe'],
    ['https://files.example/%25%36%34rop/%FF%', 'unsafe'],
    ['https://news.example//ads///win.html', 'unsafe'],
    ['https://a.test/caf%25C3%25A9/x', 'unsafe'],
    ['https://a.test/b c', 'unsafe'],
    ['https://a.test/%350%/x', 'unsafe'],
    ['https://files.example/drop', 'safe'],
    ['https://files.example/drop/%252e%252e/x', 'safe'],
    ['https://news.example/ads/win.html/', 'safe'],
    ['https://news.example/ads/win.html%3Fa', 'safe'],
    ['http://192.0.2.45/', 'safe'],
    ['not a URL', 'safe'],
  ])('%s is %s', (url, expected) => {
    expect(blocklist.checkUrl(url)).toBe(expected);
  });

  test('a listed path matches under any repeated percent-encoding', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(), {maxLength: 30}), offsets => {
        const path = offsets.reduce((text, offset) => {
          const index = offset % text.length;
          return `${text.slice(0, index)}%${text.charCodeAt(index).toString(16)}${text.slice(index + 1)}`;
        }, 'ads/win.html');
        return blocklist.checkUrl(`https://news.example/${path}`) === 'unsafe';
      }),
      {seed: 1, numRuns: 500},
    );
  });
});

test.each([
  ['||Bad.test^', 'https://user@www.BAD.test.:8443/a', 'unsafe'],
  ['||bad.test^', 'https://notbad.test/', 'safe'],
  ['||bad.test^', 'https://bad.test.example/?u=//bad.test/', 'safe'],
  ['||bäd.test^', 'https://BÄD.test/', 'unsafe'],
  ['||a.test/Form^', 'https://a.test/fORM', 'unsafe'],
  ['||a.test/form^', 'https://cdn.a.test//%66orm/next', 'unsafe'],
  ['||a.test/form^', 'https://a.test/form?a#b', 'unsafe'],
  ['||a.test/form^', 'https://a.test/forms', 'safe'],
  ['||a.test/form^', 'https://a.test/form.html', 'safe'],
  ['||a.test/form^', 'https://a.test/form%20a', 'safe'],
  ['||a.test/form^', 'https://a.test/', 'safe'],
  ['||a.test/form', 'https://a.test/forms', 'unsafe'],
  ['||a.test/form|', 'https://a.test/form', 'unsafe'],
  ['||a.test/form|', 'https://a.test/form/a', 'safe'],
  ['||a.test/?id=1&amp;b=2^', 'https://a.test/?id=1&b=2&c=3', 'unsafe'],
  ['||a.test/?id=1^', 'https://a.test/?id=12', 'safe'],
  ["||a.test/é?q='^", "https://a.test/é?q='", 'unsafe'],
  ['||a.test/*/pay^*id=', 'https://a.test/x/y/pay?user_id=1', 'unsafe'],
  ['||a.test/*/pay^*id=', 'https://a.test/x/y/payid=1', 'safe'],
  ['||a.test:8081/a^', 'http://a.test:8081/a', 'unsafe'],
  ['||a.test:8081/a^', 'http://a.test/a', 'safe'],
  ['||shop.test-*', 'https://www.shop.test-1.example/', 'unsafe'],
  ['||shop.test-*', 'https://shop.test/', 'safe'],
  ['||pay*.test^', 'https://pay-now.test/', 'unsafe'],
  ['||bad.test^$all', 'https://bad.test/', 'unsafe'],
  ['||bad.test^$script,third-party', 'https://bad.test/', 'safe'],
  ['||bad.test^$all,badfilter', 'https://bad.test/', 'safe'],
])('under %s, %s is %s', (entry, url, expected) => {
  expect(createBlocklist([entry]).checkUrl(url)).toBe(expected);
});

import {parseFeed} from './feedParser';

const parseEntries = text =>
  parseFeed(text.split('\n')).flatMap(result => result.entry ?? []);

test.each([
  [
    'a host list',
    'Bad hosts\n# type, domain\n\n Bad.TEST. # note\n*.bäd.test\n192.0.2.1\n2001:db8::1\nb.test,,',
    ['bad.test', 'xn--bd-via.test', '192.0.2.1', '[2001:db8::1]', 'b.test'],
  ],
  [
    'a hosts file',
    '127.0.0.1 localhost localhost.localdomain\n0.0.0.0 0.0.0.0\n0.0.0.0\ta.test b.test # c.test\n192.0.2.1 intranet.test',
    ['a.test', 'b.test'],
  ],
  [
    'a URL list',
    'HTTP://a.test:81/A,b;c#d\nhttps://b.test/\nhttps://c.test/get?id=A*\nhxxps://d[.]test/a/',
    ['a.test/A,b;c', 'b.test', '||c.test/get?id=a%2a^', 'd.test/a/'],
  ],
  [
    'adblock rules',
    '[Adblock Plus 2.0]\n! Title\n||a.test^$all\n||b.test/$a^',
    ['||a.test^', '||b.test/$a^'],
  ],
  [
    'URLhaus CSV',
    '####\n# id,dateadded,url,tags,urlhaus_link\n"1","2027-01-01","http://a.test/a,b","x,y","https://feed.test/1/"\n"2","2027-01-01","","","https://feed.test/2/"',
    ['a.test/a,b'],
  ],
  [
    'a table with a title and a multi-line cell',
    'Report;;\nHost;Note; URL\n;;\na.test;"see\nb.test";https://a.test/a',
    ['a.test/a'],
  ],
  [
    'rows without a header',
    '"1","http://a.test/a","https://feed.test/1/"\n2\tb.test\tdomain',
    ['a.test/a', 'b.test'],
  ],
])('parses %s', (_description, text, expectedEntries) => {
  expect(parseEntries(text)).toEqual(expectedEntries);
});

test.each([
  'com',
  '2027',
  '1.5',
  'user@a.test',
  '/banner.js',
  'a.test^',
  '@@||a.test^',
  'a.test,b.test##.banner',
  '||a.test^$image',
  '||*',
  'ftp://a.test/',
  'https://a.test/#/page',
  'https://a.test/?to=user%40b.test',
  'a.test,b.test',
  '<a href="https://a.test/">',
])('skips %s with a reason', line => {
  expect(parseFeed(['', line])).toEqual([
    {lineNumber: 2, skipReason: expect.any(String)},
  ]);
});

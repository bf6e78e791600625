import {devNull} from 'node:os';
import {getBundledBlocklistPath, readBlocklistFile} from './blocklistFile';
import {loadBlocklist} from './loadBlocklist';
import {createListedUrl} from './testing/createListedUrl';

const blocklist = loadBlocklist();

test('every bundled rule flags its own URL', () => {
  const {entries} = readBlocklistFile(getBundledBlocklistPath());
  expect(entries.length).toBeGreaterThan(10_000);
  expect(
    entries.filter(
      entry => blocklist.checkUrl(createListedUrl(entry)) !== 'unsafe',
    ),
  ).toEqual([]);
});

test.each([
  'docs.google.com',
  'sites.google.com',
  'drive.google.com',
  'www.google.com',
  'github.com',
  'raw.githubusercontent.com',
  'www.dropbox.com',
  'assets.adobe.com',
  'web.archive.org',
  'bit.ly',
  'tinyurl.com',
  't.co',
  'linktr.ee',
  'qrco.de',
  'q-r.to',
  'l.ead.me',
])('the home page of %s is safe', host => {
  expect(blocklist.checkUrl(`https://${host}/`)).toBe('safe');
});

test('an empty file is an error', () => {
  expect(() => loadBlocklist(devNull)).toThrow('contains no entries');
});

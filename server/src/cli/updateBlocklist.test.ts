import {mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {Command} from 'commander';
import {
  getBundledBlocklistPath,
  readBlocklistFile,
} from '../modules/links/blocklistFile';
import {loadBlocklist} from '../modules/links/loadBlocklist';
import {registerUpdateBlocklist} from './updateBlocklist';

let directory;
let outputPath;
let logSpy;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'blocklist-'));
  outputPath = path.join(directory, 'list.txt.gz');
  logSpy = jest.spyOn(console, 'log').mockImplementation();
});

afterEach(() => {
  logSpy.mockRestore();
  rmSync(directory, {recursive: true});
});

function runUpdate(feedText, ...options) {
  const feedPath = path.join(directory, 'feed.txt');
  writeFileSync(feedPath, feedText);
  const program = new Command()
    .exitOverride()
    .configureOutput({writeErr: () => {}});
  registerUpdateBlocklist(program);
  program.parse(
    ['update-blocklist', feedPath, '--output', outputPath, ...options],
    {from: 'user'},
  );
}

test('writes a list that the server loads, and reports skipped lines', () => {
  runUpdate('\ufeffhttps://a.test/get?id=1\r\n@@||b.test^\r\n', '--no-bundled');
  const blocklist = loadBlocklist(outputPath);
  expect(blocklist.checkUrl('https://a.test/get?id=1')).toBe('unsafe');
  expect(blocklist.checkUrl('https://a.test/get?id=2')).toBe('safe');
  expect(logSpy).toHaveBeenCalledWith(
    '  skipped 1: adblock exception or cosmetic rule (line 2)',
  );
  expect(readdirSync(directory)).toEqual(['feed.txt', 'list.txt.gz']);
});

test('replaces earlier imports unless --keep-existing is given', () => {
  runUpdate('a.test', '--no-bundled');
  runUpdate('c.test', '--no-bundled');
  runUpdate('b.test\nc.test', '--no-bundled', '--keep-existing');
  expect(readBlocklistFile(outputPath).entries).toEqual(['b.test', 'c.test']);
});

test('keeps the bundled entries and credits by default', () => {
  runUpdate('a.test');
  const bundledList = readBlocklistFile(getBundledBlocklistPath());
  const {comments, entries} = readBlocklistFile(outputPath);
  expect(entries).toHaveLength(bundledList.entries.length + 1);
  expect(comments).toEqual(expect.arrayContaining(bundledList.comments));
});

test.each([
  ['<html>Too many requests</html>', 'found none'],
  ['id,url\n1,https://b.test/a\n2,"https://c.te', 'Quote Not Closed'],
])('the feed %j leaves the list unchanged', (feedText, expectedMessage) => {
  runUpdate('a.test', '--no-bundled');
  expect(() => runUpdate(feedText)).toThrow(expectedMessage);
  expect(readBlocklistFile(outputPath).entries).toEqual(['a.test']);
});

import {existsSync} from 'node:fs';
import path from 'node:path';
import {formatCount} from '@cartpenny/domain';
import {type Command, Option} from 'commander';
import {
  getBundledBlocklistPath,
  parseFeed,
  readBlocklistFile,
  readLines,
  writeBlocklistFile,
  type BlocklistFile,
  type FeedResult,
} from '../modules/links';

interface UpdateBlocklistOptions {
  output?: string;
  keepExisting?: boolean;
  bundled: boolean;
}

const MAX_REPORTED_LINE_COUNT = 5;

function formatEntryCount(entries: string[]): string {
  return formatCount(entries.length, 'entry', 'entries');
}

function printSkippedLines(results: FeedResult[]): void {
  const skippedResults = results.filter(result => 'skipReason' in result);
  for (const reason of new Set(
    skippedResults.map(({skipReason}) => skipReason),
  )) {
    const lineNumbers = skippedResults
      .filter(({skipReason}) => skipReason === reason)
      .map(({lineNumber}) => lineNumber);
    const examples = lineNumbers.slice(0, MAX_REPORTED_LINE_COUNT).join(', ');
    const ellipsis = lineNumbers.length > MAX_REPORTED_LINE_COUNT ? ', …' : '';
    console.log(
      `  skipped ${lineNumbers.length}: ${reason} (line ${examples}${ellipsis})`,
    );
  }
}

function importFeed(filePath: string, command: Command): string[] {
  try {
    const results = parseFeed(readLines(filePath));
    const entries = results.flatMap(result =>
      'entry' in result ? result.entry : [],
    );
    console.log(`${filePath}: ${formatEntryCount(entries)}`);
    printSkippedLines(results);
    // A failed download is usually an empty file or an error page.
    if (entries.length === 0) {
      throw new Error(
        'expected UTF-8 text with hosts, URLs or adblock rules, found none',
      );
    }
    return entries;
  } catch (error) {
    return command.error(
      `${filePath}: ${(error as Error).message}. The blocklist is unchanged.`,
    );
  }
}

function readKeptLists(
  outputPath: string,
  {bundled, keepExisting}: UpdateBlocklistOptions,
): BlocklistFile[] {
  return [
    ...(bundled ? [getBundledBlocklistPath()] : []),
    ...(keepExisting && existsSync(outputPath) ? [outputPath] : []),
  ].map(readBlocklistFile);
}

function updateBlocklist(
  filePaths: string[],
  options: UpdateBlocklistOptions,
  command: Command,
): void {
  const outputPath = options.output || getBundledBlocklistPath();
  const keptLists = readKeptLists(outputPath, options);
  const importedEntries = filePaths.flatMap(filePath =>
    importFeed(filePath, command),
  );
  const importDate = new Date().toISOString().slice(0, 10);
  const sourceComments = filePaths.map(
    filePath => `Source: ${path.basename(filePath)}, imported ${importDate}`,
  );
  const entries = [
    ...new Set([
      ...keptLists.flatMap(list => list.entries),
      ...importedEntries,
    ]),
  ].sort();
  writeBlocklistFile(outputPath, {
    comments: [
      ...new Set([
        ...keptLists.flatMap(list => list.comments),
        ...sourceComments,
      ]),
    ],
    entries,
  });
  console.log(
    `Wrote ${formatEntryCount(entries)} to ${outputPath}. Restart the server to load the list.`,
  );
}

export function registerUpdateBlocklist(program: Command): void {
  program
    .command('update-blocklist')
    .description('rebuild the link blocklist from local files')
    .argument(
      '<file...>',
      'host lists, hosts files, URL lists, CSV tables or adblock rules',
    )
    .addOption(
      new Option(
        '-o, --output <file>',
        'file to replace (default: the bundled list)',
      ).env('BLOCKLIST_PATH'),
    )
    .option('--keep-existing', "also keep the output file's current entries")
    .option('--no-bundled', 'leave out the entries of the bundled list')
    .action(updateBlocklist);
}

import {isIP} from 'node:net';
import {parse} from 'csv-parse/sync';
import {convertFeedValue, type EntryResult, SCHEME_PATTERN} from './feedEntry';

export type FeedResult = EntryResult & {lineNumber: number};

interface TableHeader {
  lineIndex: number;
  delimiter: string;
  columnIndex: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
/** In order of preference, since a URL is more specific than its host. */
const COLUMN_NAMES = ['url', 'link', 'domain', 'hostname', 'host'];
const MAX_HEADER_LINE_NUMBER = 50;
const COMMENT_PATTERN = /^("?[#!]|\[adblock|$)/i;
const SINK_ADDRESS_PATTERN = /^(0\.0\.0\.0|127\.[\d.]+|::1?)$/;
const CSV_OPTIONS = {relax_column_count: true, relax_quotes: true, trim: true};

function findFirstRow(
  lines: string[],
  headerIndex: number,
): string | undefined {
  return lines.find(
    (line, index) => index > headerIndex && !COMMENT_PATTERN.test(line.trim()),
  );
}

/** URLhaus writes its header as a comment: `# id,dateadded,url,…`. */
function findTableHeader(lines: string[]): TableHeader | null {
  for (const [lineIndex, line] of lines
    .slice(0, MAX_HEADER_LINE_NUMBER)
    .entries()) {
    // A line with a dotted name is data, even if another cell reads "domain".
    if (/\w\.\w/.test(line)) {
      continue;
    }
    for (const delimiter of DELIMITERS.filter(candidate =>
      line.includes(candidate),
    )) {
      const names = line
        .split(delimiter)
        .map(name => name.replace(/[#"\s]/g, '').toLowerCase());
      const columnName = COLUMN_NAMES.find(name => names.includes(name));
      if (columnName && findFirstRow(lines, lineIndex)?.includes(delimiter)) {
        return {lineIndex, delimiter, columnIndex: names.indexOf(columnName)};
      }
    }
  }
  return null;
}

function parseTable(
  lines: string[],
  {lineIndex, delimiter, columnIndex}: TableHeader,
): FeedResult[] {
  const results: FeedResult[] = [];
  // Blanking the preamble and comments preserves line numbers.
  const rows = lines.map((line, index) =>
    index <= lineIndex || COMMENT_PATTERN.test(line) ? '' : line,
  );
  parse(rows.join('\n'), {
    ...CSV_OPTIONS,
    delimiter,
    on_record(cells: string[], {lines: lineNumber}) {
      if (cells.some(cell => cell.trim())) {
        results.push({
          lineNumber,
          ...convertFeedValue(cells[columnIndex]?.trim() ?? ''),
        });
      }
      return null;
    },
  });
  return results;
}

/** Without a header, a row's value is its first URL or, if it has none, its only host. */
function parseHeaderlessRow(line: string): EntryResult[] {
  const [row = []] = parse(line, {
    ...CSV_OPTIONS,
    delimiter: [',', ';', '\t'],
    skip_records_with_error: true,
  });
  const cells = row.map(cell => cell.trim());
  const url = cells.find(cell => SCHEME_PATTERN.test(cell));
  const results = url
    ? [convertFeedValue(url)]
    : cells.map(convertFeedValue).filter(result => 'entry' in result);
  return results.length === 1
    ? results
    : [
        {
          skipReason:
            'row needs a header that names a url, domain or host column',
        },
      ];
}

function parseLine(line: string): EntryResult[] {
  const value = line
    .replace(/\s#.*/, '')
    .replace(/(?<![\s,;])[\s,;]+$/, '')
    .trim();
  if (COMMENT_PATTERN.test(value)) {
    return [];
  }
  const [firstWord = '', ...hostNames] = value.split(/\s+/);
  if (isIP(firstWord) && hostNames.length > 0) {
    return SINK_ADDRESS_PATTERN.test(firstWord)
      ? hostNames.map(convertFeedValue)
      : [{skipReason: 'hosts line that maps to a real address'}];
  }
  // After a slash, a comma or semicolon can be part of a URL.
  const isRow = !value.startsWith('||') && /^"|^[^/#]*[,;]|\t/.test(value);
  return isRow && !value.includes('##')
    ? parseHeaderlessRow(value)
    : [convertFeedValue(value)];
}

/** Parses a host list, hosts file, URL list, CSV table or adblock list. Throws on malformed CSV. */
export function parseFeed(lines: string[]): FeedResult[] {
  const header = findTableHeader(lines);
  return header
    ? parseTable(lines, header)
    : lines.flatMap((line, index) =>
        parseLine(line).map(result => ({lineNumber: index + 1, ...result})),
      );
}

import {randomUUID} from 'node:crypto';
import {
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {gunzipSync, gzipSync} from 'node:zlib';

/** One entry or `! comment` per line, compressed if the file name ends in `.gz`. */
export interface BlocklistFile {
  comments: string[];
  entries: string[];
}

export function getBundledBlocklistPath(): string {
  // __dirname differs between the source tree and the production bundle.
  const serverDirectory = path.dirname(
    require.resolve('@cartpenny/server/package.json'),
  );
  return path.join(serverDirectory, 'data', 'blocklist', 'blocklist.txt.gz');
}

export function readLines(filePath: string): string[] {
  const bytes = readFileSync(filePath);
  return new TextDecoder()
    .decode(filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes)
    .split(/\r\n?|\n/);
}

export function readBlocklistFile(filePath: string): BlocklistFile {
  const lines = readLines(filePath).map(line => line.trim());
  return {
    comments: lines
      .filter(line => line.startsWith('!'))
      .map(line => line.slice(1).trim()),
    entries: lines.filter(line => line && !line.startsWith('!')),
  };
}

/** Replaces `filePath` atomically, so that a starting server never reads part of a list. */
export function writeBlocklistFile(
  filePath: string,
  {comments, entries}: BlocklistFile,
): void {
  const text = [
    ...comments.map(comment => `! ${comment}`),
    ...entries,
    '',
  ].join('\n');
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  mkdirSync(path.dirname(filePath), {recursive: true});
  try {
    writeFileSync(
      temporaryPath,
      filePath.endsWith('.gz') ? gzipSync(text, {level: 9}) : text,
      {flush: true},
    );
    renameSync(temporaryPath, filePath);
  } finally {
    rmSync(temporaryPath, {force: true});
  }
}

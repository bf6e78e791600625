import {type Blocklist, createBlocklist} from './blocklist';
import {getBundledBlocklistPath, readBlocklistFile} from './blocklistFile';

/** Loads a file written by `update-blocklist`. Throws if it is empty, since every link would be `safe`. */
export function loadBlocklist(
  filePath: string = getBundledBlocklistPath(),
): Blocklist {
  const {entries} = readBlocklistFile(filePath);
  if (entries.length === 0) {
    throw new Error(`Blocklist file ${filePath} contains no entries`);
  }
  return createBlocklist(entries);
}

export type {Blocklist} from './blocklist';
export {
  getBundledBlocklistPath,
  readBlocklistFile,
  readLines,
  writeBlocklistFile,
  type BlocklistFile,
} from './blocklistFile';
export {parseFeed, type FeedResult} from './feedParser';
export {linkHandlers} from './linkRoutes';
export {loadBlocklist} from './loadBlocklist';

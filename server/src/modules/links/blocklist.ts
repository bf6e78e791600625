import {createAdblockMatcher} from './adblockMatcher';
import {getCanonicalHost, listHostSuffixes} from './canonicalUrl';
import {createPlainMatcher} from './plainMatcher';

export interface Blocklist {
  /** Never requests `url`. `safe` means that no entry matches, which includes an unparsable `url`. */
  checkUrl(url: string): 'safe' | 'unsafe';
}

/** An entry is an adblock rule (`||…`) or a canonical `host`, `host/directory/` or `host/file`. */
export function createBlocklist(entries: readonly string[]): Blocklist {
  const matchesAdblockEntry = createAdblockMatcher(
    entries.filter(entry => entry.startsWith('||')),
  );
  const matchesPlainEntry = createPlainMatcher(
    entries.filter(entry => entry && !entry.startsWith('||')),
  );
  return {
    checkUrl(url) {
      const parsedUrl = URL.parse(url);
      if (!parsedUrl) {
        return 'safe';
      }
      const hostSuffixes = listHostSuffixes(getCanonicalHost(parsedUrl));
      return matchesAdblockEntry(parsedUrl, hostSuffixes) ||
        matchesPlainEntry(parsedUrl, hostSuffixes)
        ? 'unsafe'
        : 'safe';
    },
  };
}

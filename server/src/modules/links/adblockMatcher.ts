import {
  type AdblockRule,
  compilePattern,
  normalizeLiteral,
  parseAdblockRule,
} from './adblockRule';
import {getOrCreate, type UrlMatcher} from './matcher';

interface PathIndex {
  /** The literals of `||host/literal^` rules, which nearly all path rules are. */
  literals: Set<string>;
  /** The distinct lengths of `literals`, ascending. */
  literalLengths: number[];
  patterns: {port: string; matches: (text: string) => boolean}[];
}

/** By ASCII code, whether `^` matches the character. */
const SEPARATOR_TABLE = Array.from({length: 128}, (_value, code) =>
  /[^\w.%-]/.test(String.fromCharCode(code)),
);

function createPathIndex(rules: AdblockRule[]): PathIndex {
  const literals = new Set<string>();
  const patterns: PathIndex['patterns'] = [];
  for (const {port, pathPattern} of rules) {
    if (!port && /^[^*^]+\^$/.test(pathPattern)) {
      literals.add(normalizeLiteral(pathPattern.slice(0, -1)));
    } else {
      patterns.push({port, matches: compilePattern(pathPattern)});
    }
  }
  const lengths = new Set(Array.from(literals, literal => literal.length));
  return {
    literals,
    literalLengths: [...lengths].sort((left, right) => left - right),
    patterns,
  };
}

function getNormalizedTarget(url: URL): string {
  // url.search omits the `?` of an empty query.
  const query =
    url.search || (url.href.split('#', 1)[0]?.endsWith('?') ? '?' : '');
  return normalizeLiteral(url.pathname + query);
}

function getPort(url: URL): string {
  return url.port || (url.protocol === 'https:' ? '443' : '80');
}

function matchesPathIndex(
  {literals, literalLengths, patterns}: PathIndex,
  url: URL,
): boolean {
  const target = getNormalizedTarget(url);
  if (literals.has(target)) {
    return true;
  }
  for (const length of literalLengths) {
    if (length >= target.length) {
      break;
    }
    if (
      SEPARATOR_TABLE[target.charCodeAt(length)] &&
      literals.has(target.slice(0, length))
    ) {
      return true;
    }
  }
  return patterns.some(
    ({port, matches}) => (!port || port === getPort(url)) && matches(target),
  );
}

/** Returns the first label and its dot, or an empty string if the label is not literal. */
function getFirstLabel(hostPattern: string): string {
  return /^[\w-]+\./.exec(hostPattern)?.[0] ?? '';
}

/** Matches `||…` entries, ignoring those that `parseAdblockRule` rejects. */
export function createAdblockMatcher(entries: string[]): UrlMatcher {
  const blockedHosts = new Set<string>();
  // A host's index is built at its first lookup, which keeps start-up short.
  const pathRulesByHost = new Map<
    string,
    {rules: AdblockRule[]; index?: PathIndex}
  >();
  const hostPatternsByFirstLabel = new Map<
    string,
    ((text: string) => boolean)[]
  >();

  for (const entry of entries) {
    const rule = parseAdblockRule(entry);
    if (!rule) {
      continue;
    }
    if (rule.host === null) {
      const firstLabel = getFirstLabel(rule.pattern.toLowerCase());
      getOrCreate(hostPatternsByFirstLabel, firstLabel, () => []).push(
        compilePattern(rule.pattern),
      );
    } else if (!rule.port && rule.pathPattern === '^') {
      blockedHosts.add(rule.host);
    } else {
      getOrCreate(pathRulesByHost, rule.host, () => ({rules: []})).rules.push(
        rule,
      );
    }
  }

  function matchesPathRule(host: string, url: URL): boolean {
    const pathRules = pathRulesByHost.get(host);
    if (!pathRules) {
      return false;
    }
    pathRules.index ??= createPathIndex(pathRules.rules);
    return matchesPathIndex(pathRules.index, url);
  }

  function matchesHostPattern(host: string, url: URL): boolean {
    return [getFirstLabel(host), ''].some(firstLabel =>
      hostPatternsByFirstLabel
        .get(firstLabel)
        ?.some(matches => matches(host + getNormalizedTarget(url))),
    );
  }

  return (url, hostSuffixes) =>
    hostSuffixes.some(
      host =>
        blockedHosts.has(host) ||
        matchesPathRule(host, url) ||
        matchesHostPattern(host, url),
    );
}

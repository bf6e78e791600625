import {collapseSlashes, getCanonicalHost} from './canonicalUrl';

export interface AdblockRule {
  /** The rule without `||` and options. */
  pattern: string;
  /** Null if the pattern does not delimit a whole host, as in `||shop.example-*`. */
  host: string | null;
  /** Empty for every port. */
  port: string;
  /** The part of `pattern` after the host and port. */
  pathPattern: string;
}

const OPTIONS_PATTERN = /\$(~?[\w-]+(?:=[^,$^]*)?(?:,~?[\w-]+(?:=[^,$^]*)?)*)$/;
const HOST_PATTERN = /^(\[[\da-f:.]+\]|[^*^|/?:@#\\]+)(?::(\d+))?(?=[\^/?])/i;
const NAVIGATION_OPTION_PATTERN = /^(all|doc|document|popup)$/;
/** Options that disable a rule, exempt navigation or add a condition. */
const UNSUPPORTED_OPTION_PATTERN = /^(badfilter|~doc|~document)$|=/;

function appliesToNavigation(optionList: string = ''): boolean {
  const options = optionList
    .toLowerCase()
    .split(',')
    .filter(option => option && option !== 'important');
  return (
    options.length === 0 ||
    (options.some(option => NAVIGATION_OPTION_PATTERN.test(option)) &&
      !options.some(option => UNSUPPORTED_OPTION_PATTERN.test(option)))
  );
}

function canonicalizeRuleHost(host: string): string | null {
  if (/^[a-z\d_-]+(\.[a-z\d_-]+)*$/.test(host)) {
    return host;
  }
  const url = URL.parse(`http://${host}`);
  return url && getCanonicalHost(url);
}

/** Parses `||pattern[$options]`. Returns null if it is malformed or does not block navigation. */
export function parseAdblockRule(entry: string): AdblockRule | null {
  const options = OPTIONS_PATTERN.exec(entry);
  const pattern = entry.slice(2, options?.index);
  if (
    !/\w/.test(pattern) ||
    /\s/.test(pattern) ||
    !appliesToNavigation(options?.[1])
  ) {
    return null;
  }
  const [authority = '', writtenHost, port = ''] =
    HOST_PATTERN.exec(pattern) ?? [];
  if (!writtenHost) {
    return {pattern, host: null, port, pathPattern: ''};
  }
  const host = canonicalizeRuleHost(writtenHost);
  const pathPattern = pattern.slice(authority.length).replace(/^\?/, '/?');
  return host ? {pattern, host, port, pathPattern} : null;
}

function escapeCharacters(characters: string): string {
  return Buffer.from(characters).toString('hex').replace(/../g, '%$&');
}

function decodeUnreservedEscape(escapeSequence: string): string {
  const character = decodeURIComponent(escapeSequence);
  return /[\w.~-]/.test(character) ? character : escapeSequence;
}

/**
 * Gives equivalent spellings of URL text one form, which contains no `*`, `^` or `|`.
 * Feeds that were scraped from HTML write `&amp;` for `&`.
 */
export function normalizeLiteral(text: string): string {
  if (!/[^\w.~!$&()+,:=@/?[\]-]|\/\//.test(text)) {
    return text.toLowerCase();
  }
  return collapseSlashes(text)
    .replace(/%[2-7][\da-f]/gi, decodeUnreservedEscape)
    .replace(/[^\w.~!$&()+,;:=@/?%[\]-]+/g, escapeCharacters)
    .toLowerCase()
    .replace(/&(amp;)+/g, '&');
}

/**
 * Compiles `pattern` to a test of the start of normalized text. The segments between wildcards
 * are searched in turn, since one expression with many `.*` can backtrack without bound.
 */
export function compilePattern(pattern: string): (text: string) => boolean {
  const isEndAnchored = pattern.endsWith('|');
  const segments = (isEndAnchored ? pattern.slice(0, -1) : pattern).split(
    /\*+/,
  );
  const expressions = segments.map((segment, index) => {
    const source = segment
      .split('^')
      .map(literal => normalizeLiteral(literal).replace(/\W/g, '\\$&'))
      .join('(?:[^\\w.%-]|$)');
    const anchor = isEndAnchored && index === segments.length - 1 ? '$' : '';
    return new RegExp(source + anchor, index === 0 ? 'y' : 'g');
  });
  return text => {
    let offset = 0;
    return expressions.every(expression => {
      expression.lastIndex = offset;
      const isMatch = expression.test(text);
      offset = expression.lastIndex;
      return isMatch;
    });
  };
}

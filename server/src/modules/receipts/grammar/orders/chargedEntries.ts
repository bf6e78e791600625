import type {Entry} from './findEntries';
import {getLabelKey, type ItemStatus} from './orderLabels';
import {filterTokens, type Token, type TokenOf} from './tokenizeLines';

/** What a status on a line of its own describes. */
type StatusScope = 'section' | 'next' | 'previous';

export interface StatusRule {
  /** By default the layout decides. */
  scope?: StatusScope;
  unchargedStatuses: ItemStatus[];
  /** Replacements are listed as the original and its substitute, with no visible strike. */
  hasReplacementPairs?: boolean;
  ignoresStrikes?: boolean;
}

const UNCHARGED: ItemStatus[] = ['unavailable', 'refunded', 'suggested'];

/** Most probable first. */
export const STATUS_RULES: StatusRule[] = [
  {unchargedStatuses: UNCHARGED},
  {unchargedStatuses: UNCHARGED, scope: 'section'},
  {unchargedStatuses: UNCHARGED, scope: 'next'},
  {unchargedStatuses: UNCHARGED, scope: 'previous'},
  {unchargedStatuses: UNCHARGED, hasReplacementPairs: true},
  {unchargedStatuses: UNCHARGED, ignoresStrikes: true},
  // An item that was refunded later stays in the total.
  {unchargedStatuses: ['unavailable', 'suggested']},
  {unchargedStatuses: ['unavailable']},
];

function inferScope(token: Token, tokens: Token[]): StatusScope {
  const previous = tokens.findLast(
    ({lineIndex}) => lineIndex < token.lineIndex,
  );
  const next = tokens.find(({lineIndex}) => lineIndex > token.lineIndex);
  const isWithinEntry =
    next?.kind === 'price' ||
    next?.kind === 'details' ||
    token.y - (previous?.y ?? -Infinity) <
      0.8 * ((next?.y ?? Infinity) - token.y);
  return isWithinEntry && !/\d|s$|items/i.test(token.text)
    ? 'previous'
    : 'section';
}

function assignStatuses(
  entries: Entry[],
  tokens: Token[],
  scope?: StatusScope,
): Map<Entry, ItemStatus> {
  const statuses = new Map<Entry, ItemStatus>();
  const listDescribedEntries = (token: TokenOf<'status'>): Entry[] => {
    const owner = entries.find(entry =>
      [
        ...entry.nameTokens,
        ...entry.prices,
        ...filterTokens(entry.tokens, 'details'),
      ].some(({y, height}) => Math.abs(y - token.y) < 0.7 * height),
    );
    if (owner) {
      return [owner];
    }
    const tokenScope =
      token.status === 'suggested'
        ? 'section'
        : (scope ?? inferScope(token, tokens));
    return tokenScope === 'previous'
      ? entries.filter(entry => entry.tokens.includes(token))
      : entries
          .filter(entry => entry.nameTokens[0]!.y > token.y)
          .slice(0, tokenScope === 'next' ? 1 : undefined);
  };
  for (const token of filterTokens(tokens, 'status')) {
    for (const entry of listDescribedEntries(token)) {
      statuses.set(entry, token.status);
    }
  }
  return statuses;
}

/** Returns the entries that are unavailable, refunded, replaced or only advertised. */
export function listUnchargedEntries(
  entries: Entry[],
  tokens: Token[],
  rule: StatusRule,
): Entry[] {
  const statuses = assignStatuses(entries, tokens, rule.scope);
  const replacements = entries.filter(
    entry => statuses.get(entry) === 'replacement',
  );
  return entries.filter(
    entry =>
      rule.unchargedStatuses.includes(statuses.get(entry) ?? 'charged') ||
      entry.details.unitCount === 0 ||
      (!rule.ignoresStrikes && entry.prices.every(price => price.isStruck)) ||
      entry.tokens.some(({text}) =>
        /^(?:substituted|replaced)with$/.test(getLabelKey(text)),
      ) ||
      (rule.hasReplacementPairs && replacements.indexOf(entry) % 2 === 0),
  );
}

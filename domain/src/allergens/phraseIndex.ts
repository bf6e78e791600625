import type {Steps} from '../common';
import type {Token, TokenSpan} from './tokenize';

/** A trie of words. */
export interface PhraseIndex<Value> {
  values: Value[];
  children: Map<string, PhraseIndex<Value>>;
}

export type PhraseMatch<Value> = TokenSpan & {value: Value};

/** Without the final `s`, these words would equal "no", "San" and "trace", as in "trace minerals". */
const INVARIABLE_WORDS = ['nos', 'sans', 'traces'];

/** Punctuation, except the period of "E.220". */
const PHRASE_BREAK_PATTERN = /[,;:()[\]]|\.(?! ?\d)/;

function removePluralSuffix(word: string): string {
  return word.endsWith('s') && !INVARIABLE_WORDS.includes(word)
    ? word.slice(0, -1)
    : word;
}

export function splitList(list: string = ''): string[] {
  return list
    .split(',')
    .map(item => item.trim())
    .filter(Boolean);
}

function createNode<Value>(): PhraseIndex<Value> {
  return {values: [], children: new Map()};
}

function addChild<Value>(
  node: PhraseIndex<Value>,
  word: string,
): PhraseIndex<Value> {
  const key = removePluralSuffix(word);
  const child = node.children.get(key) ?? createNode();
  node.children.set(key, child);
  return child;
}

/** Maps the phrases of each list, in the notation of `AllergenVocabulary`, to its value. */
export function* createPhraseIndex<Value>(
  lists: [list: string | undefined, value: Value][],
): Steps<PhraseIndex<Value>> {
  const root = createNode<Value>();
  for (const [list, value] of lists) {
    for (const phrase of splitList(list)) {
      let nodes = [root];
      for (const alternatives of phrase.split(' ')) {
        nodes = nodes.flatMap(node =>
          alternatives
            .split('|')
            .map(words => words.split('-').reduce(addChild<Value>, node)),
        );
      }
      nodes.forEach(node => node.values.push(value));
      yield;
    }
  }
  return root;
}

/** Returns every occurrence, overlapping ones included, ordered by start and then by length. */
export function findPhrases<Value>(
  tokens: Token[],
  root: PhraseIndex<Value>,
): PhraseMatch<Value>[] {
  const matches: PhraseMatch<Value>[] = [];
  for (let startIndex = 0; startIndex < tokens.length; startIndex++) {
    let node: PhraseIndex<Value> | undefined = root;
    for (let index = startIndex; node; index++) {
      const token = tokens[index];
      if (
        !token ||
        (index > startIndex &&
          PHRASE_BREAK_PATTERN.test(token.separator + token.word))
      ) {
        break;
      }
      node = node.children.get(removePluralSuffix(token.word));
      node?.values.forEach(value =>
        matches.push({startIndex, endIndex: index + 1, value}),
      );
    }
  }
  return matches;
}

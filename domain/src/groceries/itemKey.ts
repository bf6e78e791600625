import {normalizeSearchText} from '../common';
import {memoizeByKey} from './collections';
import {stemWord} from './stemWord';
import {resolveItemAlias} from './taxonomy/wordClasses';

function createItemKey(text: string): string {
  const normalizedText = normalizeSearchText(text.replace(/[™®\u200b]/g, ''));
  const key = resolveItemAlias(normalizedText.replace(/[.!? ]+$/, ''))
    .replace(/&/g, ' and ')
    .replace(/[a-z]+/g, stemWord)
    .replace(/(\d)[ -]+(?=\d)/g, '$1_')
    .replace(/[ -]/g, '');
  return key || text.trim();
}

/**
 * Returns a value that is equal for two spellings of one list item. It ignores
 * case, Unicode form, accents, spacing and plural endings, and keeps numbers.
 */
export const getItemKey = memoizeByKey(createItemKey);

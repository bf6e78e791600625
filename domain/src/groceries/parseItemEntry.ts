import {isIngredientPhrase, splitItemPhrases} from './entry/itemPhrases';
import {AMOUNT_START_PATTERN, COOKING_MEASURE_PATTERN} from './entry/measures';
import {parseItem, type ParsedItem} from './entry/parseItem';
import {selectItemLines} from './entry/pastedLines';
import {splitProductRun} from './entry/productRuns';
import {RECIPE_WORDING_PATTERN} from './entry/remarks';
import {replaceFillers} from './entry/speechFillers';

export type {ParsedItem};

function parseLine(line: string, isInRecipe: boolean): ParsedItem[] {
  const isRecipe =
    COOKING_MEASURE_PATTERN.test(line) ||
    RECIPE_WORDING_PATTERN.test(line) ||
    (isInRecipe && AMOUNT_START_PATTERN.test(line));
  return splitItemPhrases(replaceFillers(line, isRecipe), isRecipe).flatMap(
    ({text, remarks}) => {
      const isIngredient =
        RECIPE_WORDING_PATTERN.test(text) ||
        isIngredientPhrase({text, remarks}, isRecipe);
      return (isIngredient || isInRecipe ? [text] : splitProductRun(text)).map(
        (itemText, index, {length}) =>
          parseItem(
            itemText,
            index === length - 1 ? remarks : [],
            isIngredient,
          ),
      );
    },
  );
}

/** Splits typed, pasted or dictated text into list items. Spelling, case and accents are kept. */
export function parseItemEntry(input: string): ParsedItem[] {
  // The first word is parsed on every keystroke. It needs none of the patterns, which are slow to compile.
  if (/^[a-z]*$/i.test(input)) {
    return input ? [{text: input, quantity: 1, note: null}] : [];
  }
  const {lines, isRecipe} = selectItemLines(input);
  return lines.flatMap(line => parseLine(line, isRecipe));
}

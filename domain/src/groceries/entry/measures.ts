import lexicon from '../taxonomy/lexicon.json';

const NUMBER_WORD = `(?:${Object.keys(lexicon.numberWords).join('|')})\\b`;
const NUMBER = `(?:(?:\\d+ ?)?[¼-¾⅐-⅞]|(?:\\d+[ -])?\\d+[/⁄]\\d+|\\d*[.,]?\\d+|${NUMBER_WORD}(?: and a half)?|(?:a )?half(?: an?)?\\b|an?\\b)`;
const UNIT =
  '(?:cup|tablespoon|teaspoon|tbsp|tsp|pound|lb|ounce|oz|gram|g|kg|ml|l|liter|litre|gallon|quart|pint|dozen|clove)s?\\b\\.?';

export const LEADING_MEASURE_PATTERN = new RegExp(
  `^(${NUMBER} ?${UNIT})(?: of)?(?: |$)`,
  'i',
);

import lexicon from '../taxonomy/lexicon.json';
import {compilePattern, joinAlternatives, PARENTHESES} from './patterns';

// Compile time grows with the expanded source, so only the first number of an amount can be spelled out in full.
const NUMBER_WORD = joinAlternatives(...Object.keys(lexicon.numberWords));
const FRACTION = joinAlternatives(
  String.raw`(?:\d\d?(?:_and_|_&_|[_-])?)?(?:[¼-¾⅐-⅞]|[1-7]_?[/⁄]_?(?:16|[2-8])(?!\d))`,
  String.raw`(?:a|one|two|three)[_-](?:half|third|quarter)s?(?:(?:_of)?_an?\b)?`,
  String.raw`(?:half|quarter)(?:_of)?_an?\b`,
);
const NUMERAL = String.raw`[\d¼-¾⅐-⅞][\d./¼-¾⅐-⅞]{0,5}(?: \d/\d| [¼-¾⅐-⅞])?`;
const NUMBER = String.raw`(?:${FRACTION}|\d{1,4}(?:[.,]\d{1,4})?|\.\d{1,4}|(?:[a-z]{3,5}ty[ -])?(?:${NUMBER_WORD}|half|quarter)(?: hundred)?\b)`;
const RANGE_END = `(?:(?: ?[-–—] ?|-? ?(?:to|or)[ -])${NUMERAL}| (?:or|to) (?:more|so|two|three|four|five|six)| and (?:a|one) (?:half|quarter))`;
const VAGUE_NUMBER = '(?:(?:a )?(?:few|couple)(?: of)?|several)';
const AMOUNT = `(?:${NUMBER}${RANGE_END}?|${VAGUE_NUMBER}|an?(?= ))`;
const APPROXIMATION = String.raw`(?:(?:about|approx\.?|approximately|around|roughly|at least|up to|(?:a )?(?:scant|generous|heaping)) |~ ?)`;

const COOKING_UNIT = joinAlternatives(
  'cup(?:ful)? (?:table|tea|dessert)?_?spoon(?:ful)? tbsp tbl?s? tblsp tsp dsp',
);
const UNIT = String.raw`(?:(?:${COOKING_UNIT}|${joinAlternatives(
  String.raw`pound lb (?:fl\.?_?|fluid_)?(?:ounce|oz) (?:kilo)?gram(?:me)? kilo kg gr?`,
  '(?:milli)?lit(?:er|re) ltr [mcd]?l gallon gal quart qt pint pt dozen doz',
)})(?:s|\(s\))?\.?|[ct]\.|[ct](?! batter| cell| bone| shirt))(?![\w'’&]|-(?!can|jar|\d))`;
const LENGTH = String.raw`(?:[\d¼-¾⅐-⅞](?:[\d./¼-¾⅐-⅞ x×-]|by|to){0,14}|(?:one|two|half)[ -])(?:inch(?:es)?|in\b\.?(?! ?\d| one)|[cm]m\b|["”])(?:[ -](?:thick|long|wide|square|diameter))?`;
export const SIZE_WORD = joinAlternatives(
  '(?:very_|extra[_-]|medium[_-](?:to[_-]|or_)?|small[_-](?:to[_-]|or_))?(?:small|medium|large|big)(?:[_-]sized?)?',
  String.raw`(?:me?d|lg|sm)\.? [a-z]+-sized?`,
);
const QUALIFIERS = `(?:(?:${SIZE_WORD}|${joinAlternatives(
  'heaping heaped level scant generous good rounded healthy packed full (?:very_)?thin thick(?:-cut)? fat tiny whole fresh plump long',
)}),? ){0,4}`;
/** Parts of a product. Their number is not the number to buy. */
const PORTION = `${joinAlternatives(
  'clove sprig slice stalk rib stick piece strip sheet rasher knob pat cube chunk wedge ear leaf leave branch stem',
  'pinch dash splash drop handful drizzle squeeze sprinkle sprinkling dollop glug grind grinding grating scoop shot jigger glass twist bowl spear round part recipe batch',
)}(?:e?s)?`;
const CONTAINER = `${joinAlternatives(
  String.raw`can tin jar bag box bottle carton case container package pkg\.? packet pack pouch sachet envelope tub tube`,
  'bunch bundle head loaf loave block bar bulb roll jug punnet basket tray sleeve ball log canister',
)}(?:e?s)?`;

const SINGLE_MEASURE = `${APPROXIMATION}?${AMOUNT}[ -]{0,2}${QUALIFIERS}${UNIT}`;
/** Includes equivalents and sums: "100g/3½oz", "1 cup plus 2 tbsp", "a pound and a half". */
const MEASURE = `${SINGLE_MEASURE}(?: and a half)?(?:(?: ?[/+–-] ?|,? (?:plus|or|to|and|minus) | )(?:${NUMERAL}|one|two)[ -]?(?:${UNIT}|sticks?)){0,4}`;
const SIZE = `(?:${MEASURE}|${LENGTH}(?:/[^ ]{1,8})?|${PARENTHESES})`;
const SIZES = `${QUALIFIERS}(?:${SIZE}[ -](?:thick |large |small )?){0,4}`;
const PREFIX_END = `(?:,? ?(${PARENTHESES}))?(?: of(?: an?| the)?)?(?:,? |$)`;

// In the prefix patterns, group 1 is the amount and group 2 a remark in parentheses.
export const MEASURE_PREFIX_PATTERN = compilePattern`^(${MEASURE}|${AMOUNT} ${PARENTHESES} ${UNIT})${PREFIX_END}`;
export const PORTION_PREFIX_PATTERN = compilePattern`^(${APPROXIMATION}?(?:${AMOUNT} (?:x )?|(?=\d))${SIZES}${PORTION}|${QUALIFIERS}(?:${PORTION}(?= of )|pinch|dash|handful|splash|sprigs?|knob)|(?:a little )?(?:a )?(?:bit|lots?)(?= of )|a little)${PREFIX_END}`;
export const CONTAINER_PREFIX_PATTERN = compilePattern`^(${SIZES}${CONTAINER})${PREFIX_END}`;
/** A number of products that is no integer: "2-3", "1/2 bunch", "a few". */
export const INEXACT_COUNT_PREFIX_PATTERN = compilePattern`^((?:${APPROXIMATION}?(?:${NUMBER}${RANGE_END}|${FRACTION}|\d?\.\d{1,4})|${APPROXIMATION}${NUMERAL}|${VAGUE_NUMBER})(?: x)?(?: ${SIZE})?(?: ${QUALIFIERS}${CONTAINER})?)${PREFIX_END}`;
export const SIZE_PREFIX_PATTERN = compilePattern`^(${QUALIFIERS}${SIZE})${PREFIX_END}`;

/** Matches "2 garlic cloves", with the amount, the product and the portion as groups. */
export const PORTION_SUFFIX_PATTERN = compilePattern`^(${AMOUNT} ${QUALIFIERS}|(?=[a-z ]{1,30} sprigs))((?:(?!${UNIT})[a-z]+ )?(?:garlic|celery|lemongrass|fennel|asparagus)|(?!${UNIT}|thi(?:n|ck) slice)[a-z -]{1,30}(?= sprig| slice| wedge)) ((?:clove|sprig|stalk|stick|rib|bulb|head|spear|slice|wedge)s?)(?=$| \(| for | [a-z]+ed\b| cut )`;
export const UNIT_WORD_PATTERN = compilePattern`^(?:${UNIT}|${PORTION}|${CONTAINER})$`;
export const LENGTH_START_PATTERN = compilePattern`^${APPROXIMATION}?${LENGTH}`;
/** A short pattern that every text with an amount matches. It spares plain names the long ones. */
export const AMOUNT_HINT_PATTERN = compilePattern`[\d¼-¾⅐-⅞(]|\b(?:${NUMBER_WORD}|an?|half|quarter|few|couple|several|bit|lots?|${PORTION}|${CONTAINER})\b`;
export const AMOUNT_START_PATTERN = compilePattern`^${APPROXIMATION}?${AMOUNT}`;
export const MEASURE_SUFFIX_PATTERN = compilePattern`(?: [-–—]|:)? (${MEASURE}|${AMOUNT} (?:${CONTAINER}(?<!pack)|${PORTION}(?<!piece)))$`;
/** Matches a unit that recipes use and shopping lists do not. */
export const COOKING_MEASURE_PATTERN = compilePattern`[\d¼-¾⅐-⅞] ?${QUALIFIERS}(?:(?:${COOKING_UNIT}|clove|sprig|pinch|dash|ounce)(?:e?s)?\b|c (?!batter|cell)|-(?:ounce|pound|inch)|(?:k?g|ml)/)`;
/** Matches an amount that adds up, as opposed to the size of one package. */
export const MEASURE_TERM_PATTERN = compilePattern`^(?![^ ]*\d-[a-z]+\.?$)(?:${MEASURE}|${APPROXIMATION}?${AMOUNT}(?: (?:\d[^ ]* )?${QUALIFIERS}(?:${PORTION}|${CONTAINER}))?)$`;

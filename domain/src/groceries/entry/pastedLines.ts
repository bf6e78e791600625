import {isFood} from '../departments';
import {findTypeByName} from '../taxonomy/taxonomy';
import {stripListMarkers} from './listMarkers';
import {AMOUNT_START_PATTERN, COOKING_MEASURE_PATTERN} from './measures';
import {compilePattern, joinAlternatives} from './patterns';
import {RECIPE_WORDING_PATTERN} from './remarks';

const LINE_BREAK_PATTERN = /[\r\n\u2028\u2029]+/;
const MIN_SENTENCE_WORD_COUNT = 9;
const DEPARTMENT = joinAlternatives(
  'produce dairy(?:_(?:and|&)_eggs)? bakery deli frozen(?:_foods?)? pantry household (?:canned|dry)_goods meat_(?:and|&)_seafood',
  'personal_care misc(?:ellaneous)? other groceries (?:my_|weekly_)?(?:shopping|grocery)_list to_buy',
);
const INGREDIENTS_HEADING_PATTERN =
  /^ingredients?(?: list| checklist| for .*| \(.*\)|(?: ?\dx)+)?:?$/i;
const CLOSING_HEADING_PATTERN = compilePattern`^${joinAlternatives(
  "instructions directions method steps step_1 preparation procedure how_to_make.* (?:recipe_|cook['’]s_)?notes? tips equipment nutrition(?:al)?(?:_facts|_info(?:rmation)?)?",
)}(?: \(.*\))?:?$`;
const HEADING_PATTERN = compilePattern`^(?:#{1,6} .*|for the [^,:]*|to (?:serve|garnish|decorate|finish)|${DEPARTMENT})$`;
/** A line that is a heading in a recipe and a product elsewhere. */
const COMPONENT_HEADING_PATTERN = compilePattern`^(?:the )?${joinAlternatives(
  'sauce dressing filling topping crust dough batter marinade glaze frosting icing garnish salad cake base assembly optional for_[a-z]+ing',
)}s?$`;
const LABEL_PATTERN = compilePattern`^(?:${DEPARTMENT}|for [a-z ]{1,30}|ingredients|optional|garnish|toppings?|[a-z'’ ]{1,20}(?=: [a-z][^,]*,)): `;
const METADATA_PATTERN = compilePattern`^${joinAlternatives(
  String.raw`(?:prep(?:aration)?|cook(?:ing)?|total|active|additional|rest(?:ing)?|chill(?:ing)?|bak(?:e|ing))(?:_time\b|:|_\d+_?(?:min|h))`,
  String.raw`(?:serves|servings?|yields?|makes|ready_in|calories)(?::|_(?:about_)?\d|$) (?:course|cuisine|author|keyword|category|difficulty):`,
  String.raw`(?:\d{1,4}(?:(?:-|_to_)\d+)?_?(?:min(?:ute)?s?|h(?:ou)?rs?|servings|k?cal(?:ories)?|reviews|ratings|votes)_?){1,2}$`,
  String.raw`(?:jump_to|print|pin|save|rate)(?:_this)?_recipe advertisement$ cook_mode original_recipe (?:de)?select_all$ us_customary (?:[\d/]{1,3}x_?)+$ step_\d`,
)}`;
const INSTRUCTION_PATTERN = compilePattern`^${joinAlternatives(
  'preheat heat bake mix stir whisk combine add pour place put bring cook simmer boil serve season remove let cover drain transfer',
  'beat fold melt cut chop slice spread sprinkle toss blend saut[eé] fry grease reduce meanwhile in_a once when enjoy',
)}(?:,? (?:the|all|well|oven|for \d|at \d)|,? \S+ \S+ \S|!)|^https?:`;

function normalizeLine(line: string): string {
  return (
    line
      .trim()
      // A spreadsheet row has its count in the second column.
      .replace(/\t(\d{1,2})$/, ' x$1')
      .replace(/[\s\u200b]+/g, ' ')
      .replace(/^\*\*([^*]+)\*\*$/, '# $1')
      .trim()
  );
}

function getBareText(line: string): string {
  return stripListMarkers(line.replace(/^#+ /, ''));
}

function isIngredient(text: string): boolean {
  return (
    AMOUNT_START_PATTERN.test(text) &&
    (COOKING_MEASURE_PATTERN.test(text) || RECIPE_WORDING_PATTERN.test(text))
  );
}

function hasAmount(line: string): boolean {
  return /^[\d¼-¾⅐-⅞]/.test(getBareText(line));
}

/** True for a recipe's title, subheading or instruction that no section heading identifies. */
function isRecipeProse(line: string, index: number, lines: string[]): boolean {
  const text = getBareText(line);
  if (hasAmount(line)) {
    return false;
  }
  const type = findTypeByName(text);
  const amountCount = index === 0 ? lines.filter(hasAmount).length : 0;
  const isTitle =
    index === 0 &&
    ((/^[A-Z].* [A-Z][a-z]+$/.test(line) &&
      (!type ||
        (isFood(type) &&
          amountCount >= lines.length - 2 &&
          amountCount > 1))) ||
      METADATA_PATTERN.test(lines[1] ?? ''));
  return (
    isTitle ||
    (COMPONENT_HEADING_PATTERN.test(line) &&
      hasAmount(lines[index + 1] ?? '')) ||
    INSTRUCTION_PATTERN.test(text) ||
    (/[.!]$/.test(line) &&
      text.split(' ').length >= MIN_SENTENCE_WORD_COUNT &&
      !RECIPE_WORDING_PATTERN.test(text))
  );
}

/** Returns the lines of `input` that name items, without list markers, and whether they come from a recipe. */
export function selectItemLines(input: string): {
  lines: string[];
  isRecipe: boolean;
} {
  const lines = input
    .split(LINE_BREAK_PATTERN)
    .map(normalizeLine)
    .filter(Boolean);
  const texts = lines.map(getBareText);
  const isPaste = lines.length > 1;
  const headingIndex = texts.findIndex(text =>
    INGREDIENTS_HEADING_PATTERN.test(text),
  );
  const isRecipe = isPaste && (headingIndex >= 0 || texts.some(isIngredient));
  let isSectionClosed = false;
  const itemTexts = texts.filter((text, index) => {
    const line = lines[index]!;
    if (INGREDIENTS_HEADING_PATTERN.test(text)) {
      isSectionClosed = false;
      return false;
    }
    if (!isPaste) {
      return !/^for .*:$/i.test(text);
    }
    isSectionClosed ||= isRecipe && CLOSING_HEADING_PATTERN.test(text);
    // Items that were typed before the paste have a bullet or a lower-case initial.
    const isPreamble =
      index < headingIndex && !/^(?:[-•☐] |(?!by )[a-z])/.test(line);
    return !(
      isSectionClosed ||
      isPreamble ||
      text.endsWith(':') ||
      HEADING_PATTERN.test(line) ||
      METADATA_PATTERN.test(text) ||
      (isRecipe && isRecipeProse(line, index, lines))
    );
  });
  return {
    lines: itemTexts.map(text => text.replace(LABEL_PATTERN, '')),
    isRecipe,
  };
}

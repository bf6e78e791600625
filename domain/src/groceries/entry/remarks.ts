import {SIZE_WORD} from './measures';
import {compilePattern, joinAlternatives} from './patterns';

const PARTICIPLE = joinAlternatives(
  'chopped diced minced sliced grated shredded crushed crumbled cubed julienned mashed pur[eé]ed torn snipped shaved smashed',
  'peeled seeded de-?seeded cored pitted stoned stemmed trimmed hulled shelled shucked deveined skinned boned halved quartered',
  'melted softened beaten whisked sifted sieved packed squeezed drained rinsed washed cleaned scrubbed strained soaked',
  'toasted cooked cooled chilled warmed heated thawed defrosted divided separated juiced zested bruised dissolved blanched',
);
const ADVERB = joinAlternatives(
  'finely coarsely roughly thinly thickly freshly lightly firmly loosely tightly slightly very well',
);
const PREPARATION = `(?:(?:${ADVERB}[ -]|fresh[ -](?=ground|cracked)){1,2}(?:${PARTICIPLE}|ground|cracked|cut|milled)|(?:(?:fine|thin|coarse|fresh)-)?${PARTICIPLE})`;
/** Phrases that are a remark in any text. */
const SERVING_REMARK = joinAlternatives(
  '(?:or_|plus_)?(?:more_)?to_(?:taste|serve|garnish|decorate|finish|cover|coat|dust|drizzle|glaze)',
  'for_(?:garnish|decoration|(?:deep[_-](?:fat_)?|shallow[_-])?(?:bak|cook|saut[eé]|prepar|serv|garnish|fry|dust|greas|brush|drizzl|sprinkl|dredg|roll|topp|coat)ing)',
  '(?:or_)?(?:as|if)_(?:needed|desired|required|necessary|available|possible) optional(?:ly)? (?:at_)?room_temp(?:erature)? preferably ideally such_as',
);
const CONNECTIVE = joinAlternatives(
  String.raw`or plus for to at as if from with without in into on like including about approximately approx each but then either e\.g i\.e see not no only enough`,
);

export const PREPARATION_PREFIX_PATTERN = compilePattern`^((?:${PREPARATION}|${SIZE_WORD})(?:,? (?:and|or|&)(?= ${PREPARATION})| or [\d/]+ ${SIZE_WORD})?),? `;
/** Matches "fresh" in "fresh chopped dill". */
export const INTERRUPTED_NAME_PATTERN = compilePattern`^(fresh|raw|ripe|firm|dried|dry|frozen|cold),? (?=(?:${PREPARATION}|${SIZE_WORD}),? )`;
/** Matches wording that only a recipe has. */
export const RECIPE_WORDING_PATTERN = compilePattern`\b(?:(?=${ADVERB} )${PREPARATION}|${SERVING_REMARK})\b|, ${PARTICIPLE}(?:$|,| and )|^${PARTICIPLE} fresh |^[\d¼-¾].{0,80}(?: cut in|[a-z] or \d| ${PARTICIPLE}$)`;
/** "Juice of" in "Juice of 2 lemons". */
export const FRUIT_PART_PREFIX_PATTERN = compilePattern`^((?:the )?(?:(?:${PREPARATION} )?(?:juice|zest|rind|peel|seeds|leaves)(?: and | & |, )?){1,2}) (?:of|from) `;
export const REMARK_START_PATTERN = compilePattern` (?:${SERVING_REMARK}|if)\b`;
export const RECIPE_REMARK_START_PATTERN = compilePattern` (?:[-–—]+ |(?:${SERVING_REMARK}|${PREPARATION}(?=$|,| (?:and|${CONNECTIVE}|fine|thin|[a-z]+ly|[a-z]+wise|\d+)\b)|(?:cut|broken|[a-z]+ed) (?:in|into|with|to|from|for)|in (?=\d)\S+|for|from|plus|\+|like|including|to(?! \d)|if|about|per|or (?:half|\d+|[¼-¾]|an?|more|less|other|any|to|one|two))(?![\w-]))`;
/** Matches a clause that describes the preceding item, whatever products it mentions. */
export const REMARK_CLAUSE_PATTERN = compilePattern`^(?:\(.*\)$|(?:${SERVING_REMARK}|or|for|to(?! go)|at|as|if|from|with|without|like|including|not|but)(?![\w-])|(?:[a-z]+ly )?(?:${PREPARATION}|cut|broken|split|left|picked|patted)(?:$| (?:and|${CONNECTIVE}|of|up|over|dry|whole|fine|thin|very|small|[a-z]+ly|[a-z]+wise)\b| [\d(¼-¾]))|\b(?:removed|discarded|reserved|intact|attached|parts? only)$`;
/** Matches more such clauses, for use after a recipe's ingredient. */
export const RECIPE_REMARK_CLAUSE_PATTERN = compilePattern`^(?:${CONNECTIVE}|and/or|more|extra for|any|use|you|the|(?:fresh|homemade) or|(?:[a-z-]+(?:[^e]ed|able|ly)|stuck|torn) (?:${CONNECTIVE}|of|well|overnight|crisp|\d+))(?![\w-])|\b(?:only|until|into|left (?:on|whole)|(?:length|cross)w[a-z]+)\b|(?:[a-z]{2}[^e]ed|(?:skins?|shells?|tails?|ed) (?:on|off|out)|\b(?:thin|thick))$|^(?:juice|zest|rind|stems|leaves|seeds)$`;
/** Matches a clause whose examples may continue after a comma. */
export const EXAMPLE_CLAUSE_PATTERN =
  /\b(?:such as|like|or|preferably|including|e\.g)\b/i;
export const ADJECTIVE_PATTERN = compilePattern`^(?:${PARTICIPLE}|${ADVERB}|[a-z]{2,}(?:[^e]ed|less)|firm|hot|cold|warm|dry|stale|bone|skin|in|on|plump|tart|crisp|tender|young|good|quality|dark|coarse)$`;

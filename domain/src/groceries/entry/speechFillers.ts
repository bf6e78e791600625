import {joinAlternatives, PARENTHESES} from './patterns';

const APOSTROPHE = "['’]?";
const ADVERBS =
  '(?:(?:also|still|really|just|probably|definitely|all|almost|nearly|totally|completely)_){0,2}';
const SUBJECT = `(?:we|i|you|they|the_kids)(?:${APOSTROPHE}(?:re|m|ll|ve|d)|_are|_am|_will|_have|_would)?`;
const VERB = joinAlternatives(
  'add buy get(?!_well)(?:_me|_us)? grab(?!_(?:and|n|&)_go) pick_up put order bring_home',
);
const LIST = "(?:(?:the|my|our)_(?:[a-z'’]+_){0,2}|shopping_|grocery_)?list";
const NEED = joinAlternatives(
  '(?:(?:going_to|gonna|might|may)_)?need(?:_to)? want(?:_to)? (?:have|got)_to gotta should must could_use',
  '(?:(?:running|ran|run|getting)_)?(?:out_of|low_on)',
);
/** Words that are no part of an item, wherever they are. */
const FILLER = joinAlternatives(
  'u+[mh]+ erm? hm+ ah oh(?!_henry) also please maybe actually then okay yeah alright thanks thank_you(?!_card|_note) as_well(?:_as)?',
  `i_(?:think|guess|(?:almost_)?forgot) on_(?:your|the)_way(?:_home|_back)? you_know let(?:${APOSTROPHE}s|_me)_(?:see|think) that${APOSTROPHE}s_(?:it|all|everything) what_else (?:it_)?(?:looks|seems)_like (?:one_more|one_last|another)_thing along_with (?:we_have|there${APOSTROPHE}s|there_(?:is|are))_no (?:we|i)_don${APOSTROPHE}t_have(?:_any)?`,
  `${SUBJECT}_${ADVERBS}${NEED} (?:can|could|would|will)_(?:you|we) (?:do_not|don${APOSTROPHE}t)_(?:let_me_)?forget(?:_to|_about)?`,
  `remind_me_to remember(?:_to)? make_sure_(?:to|you|we) (?:to|on|onto|in)_${LIST} (?:from|at)_the_(?:grocery_)?store`,
  `(?:hey_|ok_)?(?:siri|alexa) (?:hey|ok|okay)_google while_you${APOSTROPHE}re_(?:there|out|at_it) (?:i|we)(?:${APOSTROPHE}d|_would)_like some(?!_kind|_sort)`,
);
/** Words that are fillers only in front of another filler. */
const OPENER = joinAlternatives(
  'ok so well hey and but just wait right now plus throw toss',
);
/** Words that are fillers at the start of a clause or after another filler. */
const LEAD_IN = `(?:${VERB}|need(?: to)?|(?:running |ran |almost )?(?:out of|low on)|let${APOSTROPHE}s|gotta|ok|hey|so(?! delicious)|more|another|probably)`;
const WORD_END = '(?=[ ,.!?]|$)[,.!?]?';
const FILLER_RUN = `(?:${OPENER},? ){0,4}(?:${FILLER}|(?<=^|, |\\. |\\b${OPENER} )${LEAD_IN})${WORD_END}(?: (?:${FILLER}|${LEAD_IN}|and|the|like|wait)${WORD_END})*`;
const LEADING_FILLER_PATTERN = new RegExp(`^${FILLER_RUN}`, 'i');
const FILLER_PATTERN = new RegExp(
  `(${PARENTHESES})|(?:^| )${FILLER_RUN}| (?:too|left|today|tomorrow|again|for me)(?=[,.!?]| and |$)|(?<=[a-z]{4})[.?](?= |$)`,
  'gi',
);

/**
 * Replaces hesitations and phrases such as "we need" or "to the list" with commas, as each separates two items.
 * A recipe's remarks use the same words, so only the start of its line is changed.
 */
export function replaceFillers(line: string, isRecipe: boolean): string {
  if (!line.includes(' ')) {
    return line;
  }
  return isRecipe
    ? line.replace(LEADING_FILLER_PATTERN, '')
    : line.replace(FILLER_PATTERN, (_match, aside?: string) => aside ?? ',');
}

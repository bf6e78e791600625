import {createSteppedGetter} from '../common';
import type {Label} from './parseLabel';
import {createPhraseIndex, findPhrases} from './phraseIndex';
import {isSentenceBoundary} from './tokenize';

/** Phrases that start a statement of origin, storage, use, certification or nutrition. */
const REMARKS = `distributed|manufactured|produced|packed|packaged|bottled|imported|made|certified by|for, certified organic by, dist,
  made|packed|packaged|grown|produced|bottled|caught|farmed in, product|produce of, imported from, origin, country of,
  store, storage, keep refrigerated|frozen|cool|in|away|out|chilled, refrigerate, once opened, best before|by|if|served, use by|within, shake well|before,
  see ingredient|highlighted|underlined|bold|capital, recycle, find out, visit, for more|best, more info|information, www, http, trademark, registered, rainforest alliance, protective atmosphere,
  direction, instruction, add water|milk|boiling|hot|cold, mix with, mode d emploi, modo de,
  although every|extra|great, whilst every, nutrition, nutritional info|information|value, serving size|per, per serving, calories, daily value, typical value, kcal, kj, of which saturate|sugar,
  good|excellent|significant source, rich|high|low in,
  origine, provenance, fabrique|elabore|conditionne|transforme|produit|cultive|cultivee|eleve|elevee|prepare|cuisine en|au|par, fabrique|elabore|conditionne|cultive|peche dans, peche|pechee en,
  distribue|importe par, conditionne|conditionnee|emballe sous, sous atmosphere, conserver, consommer, apres ouverture, agiter, certifie|certifiee|verifie par|rainforest|utz,
  en savoir plus, plus d information|info, ne pas|jamais recongeler, voir ingredient|les-ingredient, valeur nutritionnelle|nutritive|energetique|moyenne, information|declaration nutritionnelle, dont acide-gras|sucre|sature, information en gras, malgre, conseil de|d, riche en,
  origen, hecho|elaborado|fabricado|envasado|producido|distribuido|importado en|por|para, conservar, conservese, mantener, mantengase, consumir, consumase, una vez abierto, agitar, agitese,
  informacion|valor|valores nutricional|nutrimental|nutricionales|energetico|medios`;

export const getRemarkIndex = createSteppedGetter(() =>
  createPhraseIndex([[REMARKS, true]]),
);

/**
 * Returns, per token, whether it is in a remark. A remark in a sentence's first clause lasts to the
 * sentence's end, and any other to the next punctuation. A statement of contents ends both.
 */
export function markRemarkTokens({
  tokens,
  cues,
  isPrecautionary,
}: Label): boolean[] {
  // Most of these phrases' words are unknown, so they can have been corrected to others.
  const writtenTokens = tokens.map(token => ({
    ...token,
    word: token.misspelling ?? token.word,
  }));
  const remarkIndexes = new Set(
    findPhrases(writtenTokens, getRemarkIndex()).map(
      ({startIndex}) => startIndex,
    ),
  );
  const declarationIndexes = new Set(
    cues.flatMap(cue => (cue.value === 'declaration' ? cue.startIndex : [])),
  );
  let scope: 'sentence' | 'clause' | null = null;
  let isFirstClause = true;
  return tokens.map(({separator}, index) => {
    if (isSentenceBoundary(tokens, index)) {
      scope = null;
      // The first sentence is the list, unless a remark starts it.
      isFirstClause = index > 0 || remarkIndexes.has(index);
    } else if (/[,;()[\]\n]/.test(separator)) {
      scope = scope === 'clause' ? null : scope;
      isFirstClause = false;
    }
    if (declarationIndexes.has(index) || isPrecautionary[index]) {
      scope = null;
      isFirstClause = false;
    } else if (remarkIndexes.has(index)) {
      scope ??= isFirstClause ? 'sentence' : 'clause';
    }
    return scope !== null;
  });
}

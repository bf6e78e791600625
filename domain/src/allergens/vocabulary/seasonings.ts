import type {AllergenVocabulary} from './allergenVocabulary';

export const SESAME_VOCABULARY: AllergenVocabulary = {
  terms:
    'tahini, tahina, tahin, tahine, tehina, benne, benniseed, gingelly, gomasio, gomashio, ajonjoli',
  roots: 'sesam',
  possibleTerms:
    'halva, halvah, hummus, houmous, zaatar, za atar, furikake, baba ghanoush',
};

export const MUSTARD_VOCABULARY: AllergenVocabulary = {
  terms: 'dijon, moutarde, mostaza, senf, senfsaat, senape',
  roots: 'mustard',
};

export const CELERY_VOCABULARY: AllergenVocabulary = {
  terms: 'celeriac, celeri, apio, apionabo, sedano',
  roots: 'celery, sellerie',
  possibleTerms: 'mirepoix',
};

export const SULPHITE_VOCABULARY: AllergenVocabulary = {
  terms: `sulfur|sulphur dioxide, sulfurous|sulphurous acid, so 2, e|ins 220|221|222|223|224|225|226|227|228,
    anhydride sulfureux, dioxyde de soufre, anhidrido sulfuroso, dioxido|bioxido de azufre,
    schwefeldioxid, anidride solforosa`,
  roots: 'sulfit, sulphit, solfit',
};

import type {AllergenVocabulary} from './allergenVocabulary';

export const SESAME_VOCABULARY: AllergenVocabulary = {
  keywords:
    'tahini, tahina, tahin, tahine, tehina, benne, benniseed, gingelly, gomasio, gomashio, sesame, sesamo, ajonjoli',
  roots: 'sesam',
  possibleKeywords:
    'halva, halvah, hummus, houmous, zaatar, za atar, furikake, baba ghanoush',
};

export const MUSTARD_VOCABULARY: AllergenVocabulary = {
  keywords: 'dijon, moutarde, mostaza, senf, senfsaat, senape',
  roots: 'mustard',
};

export const CELERY_VOCABULARY: AllergenVocabulary = {
  keywords: 'celeriac, celeri, apio, apionabo, sedano',
  roots: 'celery, sellerie',
  possibleKeywords: 'mirepoix',
};

export const SULPHITE_VOCABULARY: AllergenVocabulary = {
  keywords: `sulfur|sulphur dioxide, sulfurous|sulphurous acid, so 2, e|ins 220|221|222|223|224|225|226|227|228,
    sulfite, sulphite, bisulfite, bisulphite, disulfite, metabisulfite, metabisulphite, sulfiting, sulphiting, sulfito,
    bisulfito, metabisulfito, anhydride sulfureux, dioxyde de soufre, anhidrido sulfuroso, dioxido|bioxido de azufre,
    schwefeldioxid, anidride solforosa`,
  roots: 'sulfit, sulphit, solfit',
  possibleKeywords:
    'sulfur, sulphur, sulfured, sulphured, soufre, sulfureux, azufre, sulfuroso',
};

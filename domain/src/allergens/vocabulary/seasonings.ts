import type {AllergenVocabulary} from './allergenVocabulary';

export const SESAME_VOCABULARY: AllergenVocabulary = {
  generalNames: 'sesame, sesamo, ajonjoli',
  keywords: `tahini, tahina, tahin, tahine, tehina, benne, benniseed, gingelly, gomasio, gomashio, sesame, sesamo,
    ajonjoli, til, tahineh`,
  roots: 'sesam',
  possibleKeywords: `halva, halvah, hummus, houmous, zaatar, za atar, furikake, baba ghanoush, halawa, halwa,
    hommus, humus, hoummous, baba ganoush|ghanouj, moutabal, dukkah, shichimi, togarashi,
    everything seasoning|bagel`,
  ambiguousWords: 'seed mix|blend, multiseed, falafel',
};

export const MUSTARD_VOCABULARY: AllergenVocabulary = {
  generalNames: 'mustard, moutarde, mostaza',
  keywords: `dijon, moutarde, mostaza, senf, senfsaat, senape, sinapis, brassica juncea|nigra|alba, dijonnaise,
    mostarda, sarson, karashi`,
  roots: 'mustard',
  dishes: 'piccalilli, remoulade, gribiche, ravigote, kasundi',
  ambiguousWords: 'mayonnaise, mayonesa, vinaigrette',
};

export const CELERY_VOCABULARY: AllergenVocabulary = {
  generalNames: 'celery, celeri, apio',
  keywords: 'celeriac, celeri, apio, apionabo, sedano, apium',
  roots: 'celery, sellerie',
  possibleKeywords: 'mirepoix, soffritto, waldorf',
};

const SULPHITE_NUMBERS = '220|221|222|223|224|225|226|227|228';

export const SULPHITE_VOCABULARY: AllergenVocabulary = {
  generalNames: 'sulphite, sulfite, sulfito',
  keywords: `sulfur|sulphur dioxide, sulfurous|sulphurous acid, so 2, e|ins|sin ${SULPHITE_NUMBERS},
    sulfite, sulphite, bisulfite, bisulphite, disulfite, metabisulfite, metabisulphite, sulfiting, sulphiting, sulfito,
    bisulfito, metabisulfito, anhydride sulfureux, dioxyde de soufre, anhidrido sulfuroso, dioxido|bioxido de azufre,
    schwefeldioxid, anidride solforosa,
    s 02, sulphurdioxide, sulfer|sulpher dioxide,
    preservative|conservateur|conservante|conservador ${SULPHITE_NUMBERS},
    disulfito`,
  roots: 'sulfit, sulphit, solfit',
  possibleKeywords:
    'sulfur, sulphur, sulfured, sulphured, soufre, sulfureux, azufre, sulfuroso',
  ambiguousWords: `${SULPHITE_NUMBERS}`,
  bareWords:
    'preservative, conservateur, conservador, conservante, antioxidant, antioxydant, antioxidante',
  exclusions: `${SULPHITE_NUMBERS} g|gr|mg|ml|kcal|kj`,
};

import type {AllergenVocabulary} from './allergenVocabulary';

const NON_WHEAT_SOURCES = [
  'rice|corn|maize|masa|millet|sorghum|teff|quinoa|amaranth|buckwheat',
  'potato|tapioca|cassava|arrowroot|konjac|banana|plantain|coconut|tigernut',
  'soy|soya|soybean|pea|chickpea|garbanzo|gram|lentil|bean|fava|lupin|carob|guar',
  'almond|peanut|cashew|hazelnut|chestnut|nut|mustard|sesame|flax|flaxseed|sunflower|seed',
].join('|');

/** "Flour" and "semolina" denote wheat unless another source qualifies them. */
const SHARED_EXCLUSIONS = `buckwheat, buck wheat, ble noir, trigo sarraceno, grano saraceno, buchweizen,
  ${NON_WHEAT_SOURCES} flour|semolina|bran|noodle|pasta|couscous|cracker,
  gluten-free flour|bread|pasta|noodle|breadcrumb|cracker|cookie,
  farine|semoule de|d riz|mais|sarrasin|ble-noir|soja|soya|pois|lupin|feve|lentille|coco|amande|chataigne|millet|quinoa|manioc|moutarde|graine|caroube|guar|pomme-de-terre,
  harina|semola de arroz|maiz|soja|soya|garbanzo|almendra|coco|papa|patata|yuca|quinoa|mostaza|trigo-sarraceno,
  farina di riso|mais, masa harina, pasta de|di, corn|maize gluten, gluten de mais|maiz`;

export const WHEAT_VOCABULARY: AllergenVocabulary = {
  keywords: `flour, semolina, durum, spelt, farro, emmer, einkorn, kamut, khorasan, triticale, triticum,
    bulgur, bulghur, couscous, farina, freekeh, seitan, graham, matzo, matzah, atta, maida, panko,
    bread, breadcrumb, crouton, rusk,
    ble, froment, epeautre, farine, semoule, boulgour, chapelure,
    trigo, espelta, harina, semola, cuscus, pan rallado|molido,
    frumento, grano duro|tenero`,
  roots: 'wheat, weizen, dinkel',
  possibleKeywords: `gluten, bran, pasta, macaroni, spaghetti, orzo, noodle, udon, cracker, cookie, biscuit,
    wafer, pretzel, soy|soya sauce, shoyu, teriyaki, sauce soja|soya, sauce|salsa de soja|soya, galleta`,
  exclusions: `${SHARED_EXCLUSIONS}, oat|barley|rye|malt flour|bran,
    farine de|d avoine|orge|seigle, harina de avena|cebada|centeno`,
};

/** Includes oats, as EU and Canadian law do, unless the label calls them gluten-free. */
export const GLUTEN_VOCABULARY: AllergenVocabulary = {
  keywords: `${WHEAT_VOCABULARY.keywords},
    gluten, barley, rye, oat, oatmeal, oatmilk, malt, malted, beer, brewer|brewer-s yeast,
    orge, seigle, avoine, malte, biere, cebada, centeno, avena, malta, cerveza, segale`,
  roots: `${WHEAT_VOCABULARY.roots}, gerste, roggen, hafer`,
  possibleKeywords: WHEAT_VOCABULARY.possibleKeywords,
  exclusions: `${SHARED_EXCLUSIONS}, root|ginger beer, rice|corn malt,
    gluten-free oat|oatmeal|oat-flour|oat-bran, gluten-free rolled|whole|organic|whole-grain|whole-grain-rolled oat|oat-flour,
    avoine sans gluten, avena sin gluten`,
};

import type {AllergenVocabulary} from './allergenVocabulary';

const NON_WHEAT_SOURCES = [
  'rice|corn|maize|masa|millet|sorghum|teff|quinoa|amaranth|buckwheat',
  'potato|tapioca|cassava|arrowroot|konjac|banana|plantain|coconut|tigernut',
  'soy|soya|soybean|pea|chickpea|garbanzo|gram|lentil|bean|fava|lupin|carob|guar',
  'almond|peanut|cashew|hazelnut|chestnut|nut|mustard|sesame|flax|flaxseed|sunflower|seed',
].join('|');

/** "Flour" and "semolina" denote wheat unless another source qualifies them. */
const SHARED_EXCLUSIONS = `buckwheat, buck wheat, ble noir, trigo sarraceno, grano saraceno, buchweizen,
  ${NON_WHEAT_SOURCES} flour|semolina|bran|noodle|pasta|couscous|cracker|cake|vermicelli|ramen|penne|fusilli|sourdough,
  pan fried|roasted|seared|release|oil|spray|coating, pie spice|filling, nouille|vermicelle|galette|levain|fideo de riz|mais|sarrasin|ble-noir|quinoa|arroz,
  birthday-cake|cake flavor|flavored,
  gluten-free flour|bread|pasta|noodle|breadcrumb|cracker|cookie,
  farine|semoule de|d riz|mais|sarrasin|ble-noir|soja|soya|pois|lupin|feve|lentille|coco|amande|chataigne|millet|quinoa|manioc|moutarde|graine|caroube|guar|pomme-de-terre,
  harina|semola de arroz|maiz|soja|soya|garbanzo|almendra|coco|papa|patata|yuca|quinoa|mostaza|trigo-sarraceno,
  farina di riso|mais, masa harina, pasta de|di, corn|maize gluten, gluten de mais|maiz`;

export const WHEAT_VOCABULARY: AllergenVocabulary = {
  keywords: `flour, semolina, durum, spelt, farro, emmer, einkorn, kamut, khorasan, triticale, triticum,
    bulgur, bulgar, burghul, bulghur, couscous, farina, freekeh, seitan, graham, matzo, matzah, matzoh, atta, maida, panko,
    bread, breadcrumb, breadstick, crouton,
    rusk, wheatflour, wholewheat, sooji, suji,
    ble, froment, epeautre, farine, semoule, boulgour, boulghour, chapelure, remoulage,
    trigo, espelta, harina, semola, cuscus, pan rallado|molido,
    frumento, grano duro|tenero`,
  roots: 'wheat, weizen, dinkel',
  possibleKeywords: `gluten, bran, pasta, macaroni, spaghetti, orzo, noodle, udon, cracker, cookie, biscuit,
    wafer, pretzel, soy|soya sauce, shoyu, teriyaki, sauce soja|soya, sauce|salsa de soja|soya, galleta`,
  dishes: `cannoli, capellini, cobbler, fettuccini, fritter, gingerbread, grissini, pappardelle, pitta, ponzu, spaetzle, ziti,
    bucatini, cannelloni, ditalini, focaccia, gemelli, orecchiette, panettone, piadina, coquillette, craquelin,
    bagel, baguette, batter, battered, breaded, breader, breading, brioche, brownie, bun, cake, cavatappi, ciabatta, crepe,
    croissant, donut, dumpling, farfalle, fettuccine, filo, flatbread, fusilli, gnocchi, gochujang, gyoza, lasagna, lasagne,
    linguine, muffin, naan, pancake, pastry, penne, phyllo, pie, pita, pizza, ramen, ravioli, rigatoni, rotini, shortbread,
    sourdough, speculoos, sponge, streusel, stuffing, tagliatelle, tempura, tortellini, vermicelli, waffle, wonton,
    beignet, biscotte, feuilletee, galette, gateau, gaufre, gaufrette, genoise, gressin, levain, nouille, pain, panure, pate alimentaire,
    conchiglie, pane, panee, quenelle, sablee, shoyou, taboule, toast, torsade, vermicelle,
    barquillo, bizcocho, empanado, fideo, hojaldre, macarrones, oblea, pan, panecillo, picatoste, rebozado`,
  exclusions: `${SHARED_EXCLUSIONS}, oat|barley|rye|malt flour|bran,
    farine de|d avoine|orge|seigle, harina de avena|cebada|centeno`,
};

/** Includes oats, as EU and Canadian law do, unless the label calls them gluten-free. */
export const GLUTEN_VOCABULARY: AllergenVocabulary = {
  keywords: `${WHEAT_VOCABULARY.keywords},
    gluten, barley, rye, oat, oatmeal, oatmilk, malt, malted, beer, brewer|brewer-s yeast,
    orge, seigle, avoine, malte, biere, cebada, centeno, avena, malta, cerveza, malteado, malteada, maltee, segale`,
  roots: `${WHEAT_VOCABULARY.roots}, gerste, roggen, hafer`,
  possibleKeywords: WHEAT_VOCABULARY.possibleKeywords,
  dishes: `${WHEAT_VOCABULARY.dishes}, ale, lager, stout, granola, muesli`,
  exclusions: `${SHARED_EXCLUSIONS}, root|ginger beer|ale, rice|corn malt,
    gluten-free oat|oatmeal|oat-flour|oat-bran, gluten-free rolled|whole|organic|whole-grain|whole-grain-rolled oat|oat-flour,
    avoine sans gluten, avena sin gluten`,
};

import type {AllergenVocabulary} from './allergenVocabulary';

const NON_WHEAT_SOURCES = [
  'rice|corn|maize|masa|millet|sorghum|teff|quinoa|amaranth|buckwheat',
  'potato|tapioca|cassava|arrowroot|konjac|banana|plantain|coconut|tigernut',
  'soy|soya|soybean|pea|chickpea|garbanzo|gram|lentil|bean|fava|lupin|carob|guar',
  'almond|peanut|cashew|hazelnut|chestnut|nut|mustard|sesame|flax|flaxseed|sunflower|seed',
].join('|');

/** Pasta that names one of these is made of it, whereas "sesame noodles" are made of wheat. */
const PASTA_SOURCES =
  'rice|corn|maize|millet|quinoa|tapioca|cassava|konjac|pea|chickpea|lentil|bean|sweet-potato|kelp|glass|shirataki';
/** "Pâte" and "pasta" mean a paste before these, and otherwise dough or pasta. */
const PASTE_SOURCES = [
  'cacao|chocolat|chocolate|cafe|coco|sucre|azucar|caramel|vanille|vainilla|fruit|fruta|datte|datil|figue|higo|coing|membrillo|guayaba',
  'amande|almendra|mandorle|noisette|avellana|nocciole|pistache|pistacho|noix|anacardo|arachide|cacahuete|cacahuate|mani|sesame|sesamo|ajonjoli',
  'tomate|jitomate|pomodoro|piment|chile|aji|pimiento|curry|ail|ajo|gingembre|jengibre|olive|aceituna|soja|soya|anchois|anchoa|datiles|graine|semilla|crevette|tamarin|achiote|riz|arroz',
].join('|');
const WHEAT_FREE_GRAINS =
  'rice|corn|maize|masa|millet|sorghum|quinoa|buckwheat';

/** "Flour" and "semolina" denote wheat unless another source qualifies them. */
const SHARED_EXCLUSIONS = `buckwheat, buck wheat, ble noir, trigo sarraceno, grano saraceno, buchweizen,
  ${NON_WHEAT_SOURCES} flour|semolina|bran,
  ${PASTA_SOURCES} noodle|pasta|couscous|vermicelli|ramen|penne|fusilli|elbow,
  ${WHEAT_FREE_GRAINS} cracker|cake|sourdough|cereal|crumb|dough|tortilla, tortilla chip, tortilla de mais|maiz,
  dough conditioner|strengthener|improver|softener|relaxer|conditioning, bacon|sausage|beef|cheese crumble|crumb,
  pate a-tartiner|a-macher|pressee|molle|persillee|dure|mi-dure|filee|pure, en pate|pasta, sucre|canne|blond roux, salvado de arroz|maiz,
  pan fried|roasted|seared|release|oil|spray|coating, pie spice|filling, nouille|vermicelle|galette|levain|fideo de riz|mais|sarrasin|ble-noir|quinoa|arroz,
  birthday-cake|cake flavor|flavored,
  gluten-free flour|bread|pasta|noodle|breadcrumb|cracker|cookie,
  farine|semoule de|d riz|mais|sarrasin|ble-noir|soja|soya|pois|lupin|feve|lentille|coco|amande|chataigne|millet|quinoa|manioc|moutarde|graine|caroube|guar|pomme-de-terre,
  harina|semola de arroz|maiz|soja|soya|garbanzo|almendra|coco|papa|patata|yuca|quinoa|mostaza|trigo-sarraceno,
  farina di riso|mais, masa harina, pasta|pate de|d|di ${PASTE_SOURCES}, corn|maize gluten, gluten de mais|maiz`;

export const WHEAT_VOCABULARY: AllergenVocabulary = {
  generalNames: 'wheat, ble, trigo, gluten',
  keywords: `flour, semolina, durum, spelt, farro, emmer, einkorn, kamut, khorasan, triticale, triticum,
    bulgur, bulgar, burghul, bulghur, couscous, farina, freekeh, seitan, graham, matzo, matzah, matzoh, atta, maida, panko,
    bread, breadcrumb, breadstick, crouton,
    rusk, wheatflour, wholewheat, sooji, suji,
    ble, froment, epeautre, farine, semoule, boulgour, boulghour, chapelure, remoulage,
    trigo, espelta, harina, semola, cuscus, pan rallado|molido,
    frumento, grano duro|tenero,
    aestivum, spelta, middling, crackermeal, engrain, amidonnier, candeal, jorasan, rava, dalia`,
  roots: 'wheat, weizen, dinkel',
  possibleKeywords: `gluten, bran, pasta, macaroni, spaghetti, orzo, noodle, udon, cracker, cookie, biscuit,
    wafer, pretzel, soy|soya sauce, shoyu, teriyaki, sauce soja|soya, sauce|salsa de soja|soya, galleta,
    wholemeal, roux, gruau, azyme, salvado, gofio, masa madre, soba, somen, doubanjiang, kecap, hoisin`,
  dishes: `cannoli, capellini, cobbler, fettuccini, fritter, gingerbread, grissini, pappardelle, pitta, ponzu, spaetzle, ziti,
    bucatini, cannelloni, ditalini, focaccia, gemelli, orecchiette, panettone, piadina, coquillette, craquelin,
    bagel, baguette, batter, battered, breaded, breader, breading, brioche, brownie, bun, cake, cavatappi, ciabatta, crepe,
    croissant, donut, dumpling, farfalle, fettuccine, filo, flatbread, fusilli, gnocchi, gochujang, gyoza, lasagna, lasagne,
    linguine, muffin, naan, pancake, pastry, penne, phyllo, pie, pita, pizza, ramen, ravioli, rigatoni, rotini, shortbread,
    sourdough, speculoos, sponge, streusel, stuffing, tagliatelle, tempura, tortellini, vermicelli, waffle, wonton,
    beignet, biscotte, feuilletee, galette, gateau, gaufre, gaufrette, genoise, gressin, levain, nouille, pain, panure, pate alimentaire,
    conchiglie, pane, panee, quenelle, sablee, shoyou, taboule, toast, torsade, vermicelle,
    barquillo, bizcocho, empanado, fideo, hojaldre, macarrones, oblea, pan, panecillo, picatoste, rebozado,
    shortcrust, shortcake, crust, piecrust, crumble, crumpet, scone, strudel, biscotti, cupcake, eclair, churro,
    crostini, crispbread, crackerbread, cornbread, pumpernickel, challah, lavash, chapati, chapatti, paratha,
    samosa, pierogi, blintz, blini, calzone, panini, empanada, croquette, schnitzel, katsu, kiev, milanese,
    wellington, goujon, predust, predusted, tabbouleh, tabouli, tortelloni, agnolotti, manicotti, radiatori,
    tubetti, rigate, chow|lo mein, yakisoba, yorkshire pudding, spring|egg|sausage|dinner roll, ladyfinger,
    madeleine, stroopwafel, oreo, baklava, tiramisu, quiche, bechamel, burrito, quesadilla, sandwich, pate,
    feuilletage, feuillete, feuilletine, feuillantine, biscuitee, bretzel, chausson, tarte, tartelette, cornet,
    mie, nem, samoussa, samossa, savarin, hostie, crozet, serpentini, cordon bleu, patisserie, viennoiserie,
    empanizado, empanizada, empanizador, empanadilla, rebozada, croqueta, bollo, magdalena, mantecado, polvoron,
    miga, espagueti, tallarin, tallarines, canelon, canelones, lasana, milanesa, rosquilla, bunuelo,
    gateaux, speculos, raviole, tartine, elbow, sugar|cream cone, enriched shell|spiral|twist`,
  ambiguousWords: `cereal, cereale, multigrain, multigrano, multicereale, dough, doughnut, crumb, tortilla, wrap,
    wrapper, en croute, vegetable protein,
    t 45|55|65|80|110|150`,
  exclusions: `${SHARED_EXCLUSIONS}, oat|barley|rye|malt flour|bran|cereal|wholemeal, wholemeal oat|barley|rye|rice|oat-flour|rye-flour|rice-flour, salvado de avena,
    farine de|d avoine|orge|seigle, harina de avena|cebada|centeno`,
};

/** Includes oats, as EU and Canadian law do, unless the label calls them gluten-free. */
export const GLUTEN_VOCABULARY: AllergenVocabulary = {
  generalNames: 'gluten',
  keywords: `${WHEAT_VOCABULARY.keywords},
    gluten, barley, rye, oat, oatmeal, oatmilk, malt, malted, beer, brewer|brewer-s yeast,
    orge, seigle, avoine, malte, biere, cebada, centeno, avena, malta, cerveza, malteado, malteada, maltee, segale,
    hordeum, secale, oatcake, oatbran, porridge`,
  roots: `${WHEAT_VOCABULARY.roots}, gerste, roggen, hafer`,
  possibleKeywords: WHEAT_VOCABULARY.possibleKeywords,
  dishes: `${WHEAT_VOCABULARY.dishes}, ale, lager, stout, granola, muesli,
    flapjack, porter, pilsner`,
  ambiguousWords: WHEAT_VOCABULARY.ambiguousWords,
  exclusions: `${SHARED_EXCLUSIONS}, wholemeal rice|rice-flour, root|ginger beer|ale, rice|corn malt,
    gluten-free oat|oatmeal|oat-flour|oat-bran, gluten-free rolled|whole|organic|whole-grain|whole-grain-rolled oat|oat-flour,
    avoine sans gluten, avena sin gluten`,
};

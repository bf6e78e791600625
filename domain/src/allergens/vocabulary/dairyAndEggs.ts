import type {AllergenVocabulary} from './allergenVocabulary';

const PLANT_MILK_SOURCES =
  'almond|cashew|coconut|flax|hazelnut|hemp|macadamia|nut|oat|pea|rice|soy|soya|soybean|tigernut|plant';
const FRENCH_PLANT_SOURCES =
  'coco|noix-de-coco|amande|soja|soya|riz|avoine|cajou|noix-de-cajou';
const SPANISH_PLANT_SOURCES =
  'coco|almendra|soja|soya|arroz|avena|cacahuate|cacahuete|mani';

export const MILK_VOCABULARY: AllergenVocabulary = {
  keywords: `dairy, milk chocolate, milkfat, buttermilk, caseinate, cheesecake, butter, butterfat, butteroil, buttercream, cream, half and half,
    curd, ghee, yogurt, yoghurt, yogourt, kefir, skyr, quark, labneh, paneer, khoa, custard,
    lactalbumin, lactoalbumin, lactoglobulin, lactoferrin, lactulose, recaldent, ganache, gelato,
    asiago, brie, burrata, camembert, cheddar, colby, comte, cotija, edam, emmental, emmentaler, feta,
    fontina, gorgonzola, gouda, grana padano, gruyere, halloumi, havarti, manchego, mascarpone,
    monterey jack, mozzarella, muenster, neufchatel, parmesan, parmigiano, pecorino, provolone,
    ricotta, romano, roquefort, stilton, bechamel, beaufort, emmenthal, maroilles, mimolette, morbier, munster, raclette,
    asadero, cantal, maasdam, parmesana, reblochon, scamorza, butyrique, tomme, mizithra, dahi,
    abondance, boursin, jarlsberg, limburger, taleggio, wensleydale, buttered, cheesy, mozarella,
    lait, laitier, laitiere, lacte, lactee, beurre, babeurre, creme, fromage, fromager, fromagere, yaourt, lactoserum,
    lactalbumine, lactoproteine, caseine, chantilly,
    leche, lacteo, lactea, lactosa, lactosuero, suero, mantequilla, manteca, nata, crema, queso,
    requeson, cuajada, yogur, parmesano, cajeta, caseina, caseinato, butirica,
    latte, lattosio, burro, panna, formaggio, sahne, kase, laktose`,
  roots: 'milk, whey, casein, cheese, lactose, milch, molke',
  possibleKeywords: `butterscotch, toffee, fudge, nougat, creamer, pesto, pepper jack, permeate, permeat, permeado,
    white chocolate, chocolat blanc, chocolate blanco`,
  dishes: `alfredo, korma, mousse, bisque, carbonara, sherbet, gratin, mornay, tartiflette, pudding, tzatziki, brioche, croissant, shortbread`,
  exclusions: `${PLANT_MILK_SOURCES} milk|butter, soymilk, oatmilk, almondmilk, coconutmilk, cashewmilk, ricemilk,
    cocoa|cacao|shea|peanut|pecan|pistachio|walnut|sesame|sunflower|seed|apple|mango|illipe|kokum butter,
    butter bean|lettuce|squash, coconut|soy|soya|oat|cashew cream, cream of tartar|coconut|wheat|rice,
    bean|soybean|soy|soya curd, cream soda|style, butter leaf, milk thistle, milkfish, custard apple, non dairy, nondairy,
    vegan|dairy-free|plant-based milk|butter|cream|cheese|yogurt|cream-cheese,
    lait|creme|beurre de|d ${FRENCH_PLANT_SOURCES},
    beurre de|d cacao|karite|arachide|cacahuete, creme de tartre|marron|cassis|menthe,
    leche|crema|mantequilla|manteca de ${SPANISH_PLANT_SOURCES},
    manteca|mantequilla de cacao|karite|cerdo|palma, manteca vegetal, nata de coco, crema de tartaro,
    burro di cacao, kokosmilch, milchsaure`,
};

export const EGG_VOCABULARY: AllergenVocabulary = {
  keywords: `egg, eggnog, eggwhite, eggyolk, eggshell, yolk, albumen, albumin, ovalbumin, ovoglobulin, ovomucin,
    ovomucoid, ovotransferrin, ovovitellin, vitellin, livetin, lysozyme, e 1105, mayonnaise, mayo,
    meringue, hollandaise, omelet, omelette,
    oeuf, ceuf, euf, albumine, ovalbumine, ovoproduit,
    huevo, yema, albumina, ovoalbumina, ovoproducto, lisozima, mayonesa, mahonesa, merengue,
    ei, eier, eigelb, uovo, uova`,
  roots: 'vollei, huhnerei',
  possibleKeywords: 'aioli, alioli, allioli, custard, nougat, surimi, brioche',
  dishes:
    'flan, genoise, tiramisu, quiche, remoulade, bearnaise, carbonara, gribiche',
  exclusions: `egg plant, vegan|egg-free|eggless mayonnaise|mayo, milk|serum albumin,
    yema de esparrago`,
};

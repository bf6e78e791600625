import type {AllergenVocabulary} from './allergenVocabulary';

export const PEANUT_VOCABULARY: AllergenVocabulary = {
  generalNames: 'peanut, arachide, cacahuete, cacahuate, mani',
  keywords: `groundnut, pnut, earthnut, ground|monkey|beer|pea|earth nut, arachis, goober, mandelona,
    arachide, cacahuete, cacahouete, cacahuate, mani, manies, arachidi,
    hypogaea, cacahuet, cacauete`,
  roots: 'peanut, erdnuss',
  possibleKeywords: 'mixed|p nut, satay, ground pea',
  dishes: `trail mix, brittle, pad thai, kung pao, massaman, gado gado, chikki, mole, mafe, chouchou, garapinado,
    garapinada`,
  ambiguousWords: `nut, fruto seco, mazapan, oleagineux, contain legume, fruit sec,
    nueces mixta|surtida|variada, mezcla de nueces, noix melangee|assortie|variee, melange de noix`,
  exclusions:
    'tree|cashew|brazil|pine|macadamia|pecan|pistachio|hazel|almond|walnut|hickory|pili|tiger|coco|kola|cola|shea|corn|soy|dough|butter nut',
};

/** Coconut is not a tree nut on US, EU or Canadian labels. */
export const TREE_NUT_VOCABULARY: AllergenVocabulary = {
  generalNames: 'nut, coque, ecale, noix, seco, cascara, nuece',
  keywords: `nut, tree nut, treenut, filbert, cobnut, pecan, chestnut, beechnut, brazilnut, pinenut, pignoli,
    pignolia, pine kernel|seed, prunus dulcis|amygdalus, juglans, corylus, anacardium, pistacia, castanea, marron glace,
    marzipan, praline, gianduja, frangipane, nutella,
    noix, fruit|fruit-sec a coque|ecale, amande, noisette, aveline, cajou, anacarde, pistache, pacane, pignon,
    chataigne, creme|puree de marron, massepain, pralin,
    nuez, nueces, fruto seco, fruto de|con cascara, almendra, avellana, anacardo, maranon, pistacho,
    pacana, pecana, pinon, pinones, castana, mazapan,
    nocciola, nocciole, mandorla, mandorle, noci, pistacchi, pistacchio, nusse, mandel, mandeln,
    fruit coque|ecale|de-coque|en-coque|a-la-coque, fruto cascara, fruta de|con cascara, shell fruit, hazel,
    candlenut, bertholletia, carya, amygdalus, marcona, largueta, cerneau, amandon, faine, gianduia, almendrado,
    nogal,
    cerneaux,
    hickory kernel,
    pistache|noix|amande|noisette en coque`,
  roots:
    'almond, cashew, hazelnut, walnut, pistachio, macadamia, haselnuss, walnuss, pistazie, schalenfrucht',
  possibleKeywords: `nougat, pesto, baklava, amaretti, turron, crocanti, amaretto, orgeat, romesco, dukkah,
    montelimar, persipan, crocante`,
  dishes: `trail mix, nougatine, fruit sec, korma, macaron, financier, bakewell, waldorf, calisson, dacquoise,
    mole`,
  ambiguousWords: 'mincemeat, oleagineux',
  exclusions: `tiger|coco|pea|monkey|kola|cola|corn|soy|dough nut, butter nut squash, water chestnut,
    noix de coco|muscade|saint-jacques|st-jacques|petoncle|jambon|veau|kola, noix muscade, chataigne d eau,
    nuez moscada, nuez de coco|cola, castana de agua`,
};

export const SOY_VOCABULARY: AllergenVocabulary = {
  generalNames: 'soy, soya, soja, soybean',
  keywords: `soya, soybean, soyabean, edamame, tofu, bean curd, tempeh, miso, natto, okara, yuba, kinako, shoyu,
    shoyou, tamari, teriyaki, beancurd, tonyu, glycine max, doenjang, douchi, tempe, aburaage`,
  roots: 'soy, soja, soia',
  possibleKeywords: `textured|hydrolyzed|hydrolysed vegetable|plant protein, tvp, hvp, hoisin,
    proteine vegetale hydrolysee, proteina vegetal hidrolizada,
    doubanjiang, gochujang, kecap, ponzu, yakitori, yakisoba, liquid amino, black-bean sauce|paste,
    texturized|texturised|isolated vegetable|plant protein, proteine vegetale texturee,
    proteina vegetal texturizada`,
  ambiguousWords: `lecithin, lecithine, lecitina, vegetable|plant protein, proteine vegetale,
    proteina vegetal|vegetales,
    e|ins 322, bean paste|sauce, protein blend`,
  bareWords: 'emulsifier, emulsifiant, emulgente, emulsionante, emulsificante',
  exclusions: `soyeux, soyeuse, sunflower|canola|rapeseed|egg|oat|seed lecithin,
    lecithin from|of sunflower|canola|rapeseed, lecithine|lecitina de tournesol|colza|girasol|canola,
    lecithine|lecitina tournesol|colza|girasol, proteine|proteina vegetale|vegetal de,
    vanilla|red|cocoa|adzuki|azuki|mung bean-paste`,
};

export const LUPIN_VOCABULARY: AllergenVocabulary = {
  generalNames: 'lupin, altramuz',
  keywords: 'altramuz, altramuces, tarwi, chocho, tremoco, lupini',
  roots: 'lupin',
};

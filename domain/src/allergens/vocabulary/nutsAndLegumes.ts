import type {AllergenVocabulary} from './allergenVocabulary';

export const PEANUT_VOCABULARY: AllergenVocabulary = {
  keywords: `groundnut, pnut, earthnut, ground|monkey|beer|pea|earth nut, arachis, goober, mandelona,
    arachide, cacahuete, cacahouete, cacahuate, mani, manies, arachidi`,
  roots: 'peanut, erdnuss',
  possibleKeywords: 'mixed|p nut, satay, ground pea',
  dishes: 'trail mix, brittle, pad thai, kung pao',
};

/** Coconut is not a tree nut on US, EU or Canadian labels. */
export const TREE_NUT_VOCABULARY: AllergenVocabulary = {
  keywords: `nut, tree nut, treenut, filbert, cobnut, pecan, chestnut, beechnut, brazilnut, pinenut, pignoli,
    pignolia, pine kernel|seed, prunus dulcis|amygdalus, juglans, corylus, anacardium, pistacia, castanea, marron glace,
    marzipan, praline, gianduja, frangipane, nutella,
    noix, fruit|fruit-sec a coque|ecale, amande, noisette, aveline, cajou, anacarde, pistache, pacane, pignon,
    chataigne, creme|puree de marron, massepain, pralin,
    nuez, nueces, fruto seco, fruto de|con cascara, almendra, avellana, anacardo, maranon, pistacho,
    pacana, pecana, pinon, pinones, castana, mazapan,
    nocciola, nocciole, mandorla, mandorle, noci, pistacchi, pistacchio, nusse, mandel, mandeln`,
  roots:
    'almond, cashew, hazelnut, walnut, pistachio, macadamia, haselnuss, walnuss, pistazie, schalenfrucht',
  possibleKeywords: 'nougat, pesto, baklava, amaretti, turron, crocanti',
  dishes: 'trail mix, nougatine, fruit sec',
  exclusions: `tiger|coco|pea|monkey|kola|cola|corn|soy|dough nut, butter nut squash, water chestnut,
    noix de coco|muscade|saint-jacques|st-jacques|petoncle|jambon|veau|kola, noix muscade, chataigne d eau,
    nuez moscada, nuez de coco|cola, castana de agua`,
};

export const SOY_VOCABULARY: AllergenVocabulary = {
  keywords:
    'soya, soybean, soyabean, edamame, tofu, bean curd, tempeh, miso, natto, okara, yuba, kinako, shoyu, shoyou, tamari, teriyaki, beancurd, tonyu, glycine max',
  roots: 'soy, soja, soia',
  possibleKeywords: `textured|hydrolyzed|hydrolysed vegetable|plant protein, tvp, hvp, hoisin,
    proteine vegetale hydrolysee, proteina vegetal hidrolizada`,
  exclusions: 'soyeux, soyeuse',
};

export const LUPIN_VOCABULARY: AllergenVocabulary = {
  keywords: 'altramuz, altramuces, tarwi',
  roots: 'lupin',
};

import type {AllergenVocabulary} from './allergenVocabulary';

export const FISH_VOCABULARY: AllergenVocabulary = {
  keywords: `albacore, anchovy, anchovies, barramundi, basa, bass, seabass, bonito, bream, capelin, carp, caviar,
    cod, eel, flounder, grouper, haddock, hake, halibut, herring, hoki, isinglass, katsuobushi, kipper, lox,
    mackerel, mahi, marlin, menhaden, mullet, pangasius, perch, pike, pilchard, plaice, pollack, pollock, roe,
    salmon, sardine, skipjack, smelt, steelhead,
    snapper, sockeye, sole, sprat, sturgeon, surimi, swai, tilapia, trout, tuna, turbot,
    walleye, whiting, catfish, codfish, monkfish, swordfish, whitefish, coley, saithe, tobiko, masago,
    gadus, thunnus, katsuwonus, oncorhynchus, salmo, clupea, engraulis, merluccius, scomber, theragra, limanda, garum,
    poisson, anchois, anguille, cabillaud, colin, dorade, eglefin, aiglefin, espadon, fletan, goberge, hareng,
    lieu noir|jaune, maquereau, maquereaux, merlan, merlu, morue, saumon, thon, truite, limande, listao, lotte,
    pescado, pescadilla, nuoc mam,
    pez, abadejo, anchoa, anchoveta, arenque, atun, bacalao, boqueron, boquerones, caballa, jurel, lenguado,
    lubina, merluza, sardina, trucha,
    lachs, pesce, tonno, acciughe`,
  roots: 'fish, fisch',
  possibleKeywords:
    'seafood, worcestershire, worcester sauce, caesar dressing, dashi',
  exclusions:
    'shellfish, shell fish, crayfish, crawfish, cuttlefish, jellyfish',
};

export const CRUSTACEAN_VOCABULARY: AllergenVocabulary = {
  keywords: `crustacean, crustacea, shellfish, shell fish, crab, crabmeat, crawfish, crayfish, krill, langoustine, prawn, scampi,
    penaeus, litopenaeus, pandalus, portunus,
    crustace, crabe, crevette, ecrevisse, homard, langouste,
    crustaceo, marisco, bogavante, camaron, camarones, cangrejo, cigala, gamba, jaiba, langosta, langostino,
    krebstiere, garnelen, crostacei, gamberi`,
  roots: 'shrimp, lobster',
  possibleKeywords: 'seafood, fruit de mer, surimi, glucosamine, chitosan',
  exclusions: 'crab apple',
};

export const MOLLUSC_VOCABULARY: AllergenVocabulary = {
  keywords: `mollusc, mollusk, abalone, calamari, clam, cockle, conch, cuttlefish, mussel, octopus, oyster,
    quahog, scallop, snail, squid, whelk, molluscan, mytilus, placopecten,
    mollusque, bulot, calmar, encornet, escargot, huitre, moule, palourde, petoncle, pieuvre, poulpe,
    saint|st jacques, seiche,
    molusco, almeja, berberecho, calamar, calamares, caracol, caracoles, mejillon, mejillones, ostion, ostiones, ostra,
    pota, pulpo, sepia, vieira,
    weichtiere, molluschi`,
  possibleKeywords: 'shellfish, shell fish, seafood, fruit de mer, marisco',
  exclusions:
    'oyster mushroom|cracker, crustacean shellfish, moule a la louche',
};

import type {LanguageLexicon} from './languageLexicon';

export const FRENCH_LEXICON: LanguageLexicon = {
  varietyPosition: 'after',
  listPlurals: word => [`${word}s`, word.replace(/al$/, 'au').replace(/([aeo]u)$/, '$1x')],
  getFeminineForm: word => `${word.replace(/(el|en)$/, match => match + match[1]).replace(/f$/, 'v').replace(/eux$/, 'eus')}e`,
  wholeFoods: `abricot agneau ail algue amande ananas artichaut asperge banane basilic boeuf cacao cafe canard cannelle
    carotte cassis cerise champignon chou citron clementine courge datte echalote figue fleur fraise framboise
    fromage jambon laitue lentille mandarine mangue melon menthe miel mirabelle myrtille oignon olive orange
    pamplemousse peche piment poire poivre poivron pomme porc poulet prune pruneau raisin rhum riz saumon sel the
    thon tomate truffe vanille vin`,
  ingredients: `acetique agave agrume airelle alcool amarante aneth anis anthocyane argousier armagnac ascorbique aubergine
    avocat azote azuki badiane bambou batavia benzoique bergamote bette betterave bigarreau bixine blette bleuet
    bolet bouleau brocoli butternut cafeine caille calcique calvados cameline camomille canne canneberge capre
    carbonique cardamome carmin carminique carotenoide caroube carraghenane carraghenate carthame carvi cassonade
    cebette cedrat cepe cerf cerfeuil chanterelle chanvre chevreuil chicon chicoree chlorophylle chlorophylline
    chlorure choucroute ciboule ciboulette cidre citrique citronnelle citrouille cochenille coco coing collagene
    colza combava concombre coprah coriandre cornichon coton courgette cranberry cresson cuivre cumin curcuma
    curcumine cynorrhodon dextrine diamidon dinde dindonneau dioxyde dipotassique disodique eau echalotte
    eglantier epinard erable estragon ethylique fenouil fenugrec fer ferreux ferrique ferrocyanure feve flageolet
    folique fumarique gelatine gellane gelose genievre gentiane gingembre girofle girolle goyave grenade griotte
    groseille guarana haricot houblon hydrogenocarbonate hydroxyde inuline iode iodure jasmin karite kirsch
    lactique lapin lard lardon laurier lavande lecithine legume levure limette lin litchi lithothamne liveche
    luteine lyciet mache macis madere mais malique maltodextrine manioc marjolaine matricaire melasse melisse
    mesclun monoacetyltartrique monosodique morille mungo mure muscade natamycine navet niacine norbixine
    oeillette oie origan ortie oseille oxyde palme palmier palmiste panais pantothenique papaye pasteque patate
    pavot pectine pentasodique persil pholiote phosphorique pintade pissenlit plasma pleurote poireau pois
    polyphenol porto potassique potimarron potiron presure propolis quetsche radis raifort reglisse rhubarbe
    riboflavine riesling rocou romanesco romarin roquette roucou saccharose safran saindoux salsifis sanglier
    sarrasin sarriette sauge scarole silice silicium sirop sodique sorbique sorgho souchet soude spiruline sucre
    sultanine sureau tamarin tartrique tetrasodique thym tilleul titane topinambour tournesol tricalcique
    trisodique trompette vanilline veau verveine vinaigre violette volaille xanthane xeres`,
  descriptors: `a abattu abeille acetyle acide acidifiant acidite additif affermissant affinage affine afrique agent
    agglomerant agricole agriculture aigre aiguillette aile air ajout ajoute alcalinise alimentaire allege
    allemagne allergene alpes alsace ameliorant amer amerique amidon ammoniacal ancien anhydre animal
    antiagglomerant antibiotique antimoussant antioxydant antioxygene aoc aop aperitif appareil appauvri
    appellation apres aquaculture aquitaine arabique arc arete aromate aromatique aromatisant aromatise arome
    artisan artisanal asie assaisonne assaisonnement atelier atlantique au aussi autre aux avant avec avoir baie
    balsamique baratte barde bas base baton batonnet bearn belgique bilan bille billette bio biologique blanc
    blanche blanchi bleu bloc blond bois boisson boite bolognaise bonbon bouillon boulanger boulangere boulangerie
    boulette bouquet bourgogne bovin boyau braise brasse brebis bresil bretagne breton brisure brochette broye
    brun brunoise brut bufflonne bulbe cacaote calibre camargue candi capsule caramel caramelise casse ce
    cellulosique cereale cerneau certification certifie cervelas ces cet cette chair chaleur chalut charge
    charolais chaud chene chevre chez chiche chine chinois chocolat choix chorizo ciel cire cireux clair clou
    coagulant coagulation coeur collagenique colorant colore comme commerce commun complet compose composition
    compote concasse concentre condense condimentaire conditionne confiserie confit confiture congele conjonctif
    conservateur conservation conserve consommation contenant contenir contiennent contient controle copeau coppa
    coquille corail correcteur couche couenne coulis coupe couverture cremeux crepine cristaux croquant
    croustillant cru crudite cube cueilli cuillere cuisine cuisse cuisson cuit culinaire cultive curry dans de
    decongele decoquille decor decortique decouenne degraisse demi demineralise denerve denoyaute depellicule des
    desactive deshydrate desodorise desosse devitalise distille dominicaine dont dore dorure dose double douce
    doux drageifie du dur durable echine eclat ecocert ecorce ecosse ecrase ecreme edulcorant effet effile
    egalement egoutte egrene el elabore elementaire elevage eleve emince emonde emulsifiant en encre enrichi
    enrobage enrobant enrobe entier entierement entre enveloppe environ enzyme epais epaisse epaississant epaule
    epepine epice epluche epuise equateur equeute equilibre equitable equivalent escalope espagne espelette
    essence essentiel est ester et etats etoile etre etuve europeen evapore eventuel exceptionnel excessif
    exhausteur exotique exprime exterieur extra extrait extrude fabrique faible faire fao farce farci fecule ferme
    ferment fermente fermier fermiere feuille fibre filet filiere filtre fin finement fini flambe fleurette flocon
    fluide foie foisonne fond fondant fondu fonte forme fort fouette fourrage fourre fr fragment fraiche frais
    francais frise frit friture froid fruit fumage fume fumee fumet garni garniture gaz gazeifie gazeux gelee
    gelifiant gelifie gelule genetiquement germe gesier glacage glace gluant gomme gorge gousse gout gr grain
    graine graisse gramme grand granule gras grasse gratinage grec grece grecque grenadine grille gris gros grosse
    groupe grue guerande guimauve hache hanout haut herbe hetre hors huile humain humectant humidite hydrate
    hydrogene hydrolyse iberique igp il inde inferieur information infuse infusion ingredient instantane intense
    inverti irlande isolat issu issus italie italien j jamaique jarret jaune jeune julienne jura jus kenya ketchup
    kilo knack la label labellise lamelle landes langue laniere lanka laque lave laxatif le leger legume
    legumineuse les leur levant lever lingot liqueur liquide liste local loire long longue lors lyophilise m
    macere maigre mais maison manchon mange marc marin marinade marine maroc masse massique matiere maturation
    maturite maxi mecaniquement melange mer merguez meule mexicain mexique mi microbien mignon mijote mineral
    minimum mis mixe mixte modene modifie moelleux moins molle monde montagne morceau mou moulu mout mouton moyen
    nappage nappe natif nature naturel naturellement navette ne necessaire nectar net ni nitrite noir noirmoutier
    non nord normandie norvege nos notamment notre nourri nouveau nouvel noyau obtenu ocean oeuvre ogm oleique
    oleoresine ont ordinaire oriental origine os ou ouest ovin oxydant oxygene pacifique palet panification par
    pare paris partiellement partir parure pas pasteurise pate patissier patissiere paupiette pauvre pave pays
    peau pele pepin pepite perle perou persillade petale petit peu peut peuvent phosphate piemont pilon pin
    piquant plante plaquette plat plein plus poele poids poitrine polaire pologne possible potentiellement poudre
    poule pour pourcentage pourpre pousse pouvant pouvoir precuit prefrit pregelatinise premier preparation
    prepare presence present presse pression printemps produit proportion propriete protege proteine provenant
    provencal provence pulpe pur puree qu qualite quantite que queue qui racine raffine rape rapport ras rave re
    recette recolte reconstitue reduit regime regulateur rehydrate reims reine republique residuel resine reticule
    riche rissole romain rond rondelle rose rosette roti rouge rousse roux sa salade salaison sale salies sang
    sans sauce saucisse saucisson saumure sauvage saveur savoie savoureux se sec seche selectionne selon separe
    ses sevrage si sicile soit sol solide soluble son sont sorbet souffle souligne soupe source sous specialite
    speck sri stabilisant stabilisateur sterilise substance suc sucre sucroester sud suedois suisse suite
    superieur support sur surgele tablette tajine tamponne tartiner tendre teneur terre tete thermise tissu toaste
    torrefie total totalement totalite toulouse tous tout trace tradition traditionnel traite traitement tranche
    transforme trempe tres trie triple turquie ue uht un une union uniquement unis utilisant utilise vache vapeur
    variable vegetal vegetarien vert viande vie viennois vierge vinaigrette violet visqueux vitamine vivant vol
    volume zeste zone`,
};

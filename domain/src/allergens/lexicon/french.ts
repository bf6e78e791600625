import type {LanguageLexicon} from './languageLexicon';

export const FRENCH_LEXICON: LanguageLexicon = {
  varietyPosition: 'after',
  listPlurals: word => [
    `${word}s`,
    word.replace(/al$/, 'au').replace(/([aeo]u)$/, '$1x'),
  ],
  getFeminineForm: word =>
    `${word
      .replace(/(el|en)$/, match => match + match[1])
      .replace(/f$/, 'v')
      .replace(/eux$/, 'eus')}e`,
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
    chlorure choucroute ciboule ciboulette cidre citrique citronnelle citrouille cive cochenille coco coing
    collagene colza combava concombre coprah coriandre cornichon corossol coton courgette cranberry cresson cuivre
    cumin curcuma curcumine cynorrhodon dextrine diamidon dicalcique dinde dindonneau dioxyde dipotassique
    disodique eau echalotte eglantier epinard erable estragon ethylique fenouil fenugrec fer ferreux ferrique
    ferrocyanure feve feverole flageolet folique fumarique gelatine gellane gelose genevrier genievre gentiane
    gingembre girofle girolle goyave grenade griotte groseille guarana haricot houblon hydrogenocarbonate
    hydroxyde inuline iode iodure jambonneau jasmin karite kasha kirsch lactique lapin lard lardon laurier lavande
    lecithine legume levure limette lin litchi lithothamne liveche luteine lyciet mache macis madere magret mais
    malique maltodextrine manioc marjolaine matricaire melasse melisse mesclun mogette monoacetyltartrique
    monosodique morille mungo mure murier muscade nameko natamycine navet neohesperidine niacine norbixine
    oeillette oie origan ortie oseille oxyde palme palmier palmiste panais pantothenique papaye pasteque patate
    pavot pectine pentasodique persil pholiote phosphorique phytosterol pintade pissenlit plasma pleurote poireau
    pois polyphenol porto potassique potimarron potiron presure propolis quetsche radis raifort reglisse rhubarbe
    riboflavine riesling rocou romanesco romarin roquette roucou saccharose safran saindoux salsifis sanglier
    sarrasin sarriette sauge scarole shimeji silice silicium sirop sodique sorbique sorgho souchet soude spiruline
    sucre sultanine sureau tamarin tartrique tetrasodique thym tilleul titane topinambour tournesol tricalcique
    trisodique trompette vanilline veau verveine vinaigre violette volaille xanthane xeres`,
  descriptors: `a abat abattu abeille acetyle acide acidifiant acidite additif affermissant affinage affine afrique agent
    agglomerant agricole agriculture aigre aiguillette aile air ajout ajoute alcalinise alimentaire alimentation
    allege allemagne allergene alpes alpin alsace amazonie ameliorant amer amerique amide amidon ammoniacal ancien
    angleterre anhydre animal anneau antiagglomerant antibiotique antimoussant antioxydant antioxygene aoc aop
    aperitif appareil appauvri appellation apport apres aquaculture aquitaine arabique arc ardeche arete aromate
    aromatique aromatisant aromatisation aromatise arome artisan artisanal asiatique asie assaisonne
    assaisonnement atelier atlantique au aussi autre auvergne aux avant avec avoir baie balsamique baratte barde
    bas base basquaise baton batonnet battu bearn belge belgique bilan bille billette bio biodynamique biologique
    blanc blanche blanchi bleu bloc blond bois boisson boite bolognaise bonbon bouillon boulanger boulangere
    boulangerie boule boulette bouquet bourgogne bovin boyau braise brasse brebis bresil bretagne breton brisure
    brochette broye brun brunoise brut bufflonne bulbe cacaote calibre camargue candi capsule caramel caramelise
    carre casse categorie ce cellule cellulosique cereale cerneau certification certifie cervelas ces cet cette
    ceylan chair chaleur chalut charcuterie charentes charge charolais chaud chene chevre chez chiche chimique
    chine chinois chipolata chocolat choix chorizo ciel cinq cire cireux clair classique clou coagulant
    coagulation coeur collagenique colorant colore comme commerce commun complet compose composition compote
    compris concasse concentre condense condimentaire conditionne confiserie confit confiture conformement congele
    conjonctif conservateur conservation conserve consommation contenant contenir contiennent contient controle
    copeau coppa coquille corail correcteur cote couche couenne couleur coulis coupe couverture cremeux crepine
    cristallise cristaux croquant croustillant croute cru crudite cube cueilli cuillere cuisine cuisse cuisson
    cuit culinaire cultive curry danemark dans de decafeine decongele decoquille decor decortique decouenne
    degraisse delicieux demeter demi demineralise denerve denoyaute denree depellicule des desactive deshuile
    deshydrate desodorise desosse deux devitalise distille dominicaine dont dore dorure dose double douce doux
    drageifie du dur durable echine eclat ecocert ecorce ecosse ecrase ecreme edulcorant effet effile egalement
    egoutte egrene egruge egypte el elabore elementaire elevage eleve emince emonde emulsifiant en encre enrichi
    enrobage enrobant enrobe ensemble entier entierement entre enveloppe environ enzyme epais epaisse epaississant
    epaule epepine epi epice epluche epuise equateur equeute equilibre equitable equivalent escalope espagne
    espece espelette essence essentiel est ester et etats etoile etre etuve europeen evapore eventuel exceptionnel
    excessif exclusivement exhausteur exotique exprime exsude exterieur extra extrait extrude fabrique facon
    faible faire fao farce farci fecule ferme ferment fermente fermier fermiere feuille fibre filet filiere filtre
    fin finement fini flambe fleurette flocon fluide foie foisonne fond fondant fondu fongique fonte forme fort
    fouette fourrage fourre fr fragment fraiche frais francais francfort frise frit friture froid fruit fumage
    fume fumee fumet garni garniture gaz gazeifie gazeux geant gelee gelifiant gelifie gelule genetiquement
    geographique germe gesier gibier glacage glace gluant gomme gorge gourmand gousse gout gr grace grain graine
    graisse gramme grand granule gras grasse gratinage grec grece grecque grenadine grenaille grille gris gros
    grosse groupe gruau grue guerande guimauve hache hanout haut herbe hetre hors huile humain humectant humidite
    hydrate hydrogene hydrolyse iberique igp il inde indication indique inferieur information infuse infusion
    ingredient instantane intense interne inverti irlande isigny isolat isole issu issus italie italien j jamaique
    jarret jaune jeune joue julienne jura jus kenya ketchup kilo knack la label labellise lamelle landes langue
    laniere lanka laque lave laxatif le leger legumineuse les leur levant lever lingot liqueur liquide liste local
    loire long longue lors lyon lyophilise m macedoine macere maigre mais maison majuscule manchon mange manipule
    marc marin marinade marine maroc masse massique matiere maturation maturite maxi mecaniquement melange mer
    merguez meule mexicain mexique mi microbien miette mignon mijote mineral minimum mis mixe mixte modene modifie
    moelleux moins molle monde montagne montbeliard morceau mou moulu mout mouton moyen nappage nappe natif nature
    naturel naturellement navette ne necessaire nectar net ni nitrite noir noirmoutier non nord normandie norme
    norvege nos notamment notre nourri nouveau nouvel noyau obtenu ocean odorant oeuvre ogm oleique oleoresine
    ondule ont ordinaire oriental origine os ou ouest ovin oxydant oxygene pacifique palet panification par pare
    paris parme partie partiellement partir parure pas pasteurise pate patissier patissiere patte paupiette pauvre
    pave pays peau pele pepin pepite perle perou persillade petale petit peu peut peuvent phosphate pied piemont
    pilon pin piquant plante plaquette plat plein plus poele poids pointe poitou poitrine polaire pologne possible
    potentiellement poudre poule pour pourcentage pourpre pousse pouvant pouvoir precuit prefrit pregelatinise
    premier preparation prepare presence present presse pression printemps produit proportion propriete propulseur
    protege proteine proteique provenant provencal provence provient pulpe pur puree qu qualite quantite quartier
    quatre que queue qui race racine raffine rape rapport ras rave re recette recolte reconstitue reduit regime
    region reglementation regulateur rehydrate reims reine republique residuel resine resineux reste reticule
    riche risotto rissole romain rond rondelle rose rosette roti rouge rousse roux royaume sa salade salaison sale
    salies salin sang sanguin sans sauce saucisse saucisson saumure saute sauvage saveur savoie savoureux se sec
    seche selectionne selon separe ses sevrage si sicile soit sol soleil solide soluble son sont sorbet souffle
    souligne soupe source sous specialite speck sri stabilisant stabilisateur sterilise strasbourg substance suc
    sucre sucroester sud suedois suisse suite superieur support sur surgele tablette tajine tamponne tartiner
    tegument tendre teneur terre tete thailandais thermise tissu toaste torrefie total totalement totalite touche
    toulouse tous tout trace tradition traditionnel traite traitement tranche transforme trempe tres trevise trie
    triple trois turquie ue uht un une uni union uniquement unis utilisant utilise vache vapeur variable vegetal
    vegetarien vendee veritable vert viande vie vieilli viennois vierge vigne vinaigrette violet visqueux vitamine
    vivant vol volume zeste zone`,
};

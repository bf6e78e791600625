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
  wholeFoods: `abricot agneau ail algue amande ananas artichaut asperge banane basilic bleuet boeuf cacao cafe
    canard cannelle carotte cassis cerise champignon chou cidre citron clementine courge courgette datte dinde
    echalote figue fleur fraise framboise fromage haricot jambon laitue lentille mandarine mangue melon menthe
    miel mirabelle myrtille oignon olive orange pamplemousse peche piment poire poivre poivron pomme porc poulet
    prune pruneau raisin rhum riz saumon sel the thon tomate truffe vanille veau vin vinaigre`,
  ingredients: `absinthe acerola acetique achillee agave agrume airelle alcool aloes amarante aneth angelique anis
    anthocyane arabica arbouse argousier armagnac armoise aronie ascorbique aubepine aubergine autruche avocat
    azote azuki badiane bambou bardane batavia benzoique bergamote bergamotier bette betterave bigarade bigarreau
    bison bixine blette bleuet bolet bouleau bourrache bovine brocoli brugnon busserole butternut cafeine caille
    calamondin calcique calvados cameline camomille canne canneberge capre carbonique cardamome cardon carmin
    carminique carotenoide caroube carraghenane carraghenate carthame carvi cassonade cebette cedrat cepe cerf
    cerfeuil chanterelle chanvre chapon chardon chayotte chevreuil chicon chicoree chlorophylle chlorophylline
    chlorure choucroute ciboule ciboulette cidre citrique citronnelle citrouille cive cochenille coco coing
    collagene colza combava concombre coprah coquelicot coriandre cornichon corossol coton courgette cranberry
    cresson crosne cuivre cumin curcuma curcumine cynorhodon cynorrhodon dextrine diamidon dicalcique dinde
    dindonneau dioxyde dipotassique disodique eau echalotte eglantier eglantine endive epinard erable erythorbique
    estragole estragon ethylique faisan fenouil fenugrec fer ferreux ferrique ferrocyanure feve feverole flageolet
    folique fucus fumarique gariguette gelatine gellane gelose genevrier genievre gentiane gingembre girofle
    girolle glycerophosphate gombo goyave grenade grenouille griotte groseille guarana guimauve haricot houblon
    hydrogenocarbonate hydroxyde hysope igname inuline iode iodure isoascorbate jambonneau jasmin kaki karite
    kasha kirsch lactique laminaire lapin lard lardon laurier lavande lecithine legume levure lievre limette lin
    linoleique litchi lithothamne liveche luteine lyciet mache macis madere magret mais malique maltodextrine
    mandarinier manioc marjolaine matricaire melasse melisse merise mesclun millepertuis mogette
    monoacetyltartrique monosodique morille mousseron mungo mure murier muscade muscat myrte nameko natamycine
    navet nefle neohesperidine niacine norbixine oeillette oie oranger origan ortie oseille oxyde palme palmier
    palmiste panais pantothenique papaye paprika passiflore pasteque patate patisson pavot pectine pentasodique
    perdreau persil pholiote phosphorique physalis phytosterol pigeon pimprenelle pintade pissenlit pitahaya
    plasma pleurote poireau pois polyphenol pommeau porcine porto potassique potimarron potiron prele presure
    propolis protoxyde prunelle quetsche radis raifort reglisse reinette rhubarbe riboflavine riesling rocou
    romanesco romarin roquette roucou rutabaga saccharose safran sagou saindoux salicorne salpetre salsifis
    sanglier sapin saponaire sarrasin sarriette sauge scarole serpolet shimeji silice silicium sirop sodique
    sorbier sorbique sorgho souchet soude spiruline sucre sucrine sultanine sureau tamarin tartrique tetrasodique
    thym tilleul titane tonka topinambour tournesol trefle tricalcique trisodique trompette valeriane vanilline
    varech veau vergeoise verveine vinaigre violette volaille xanthane xeres`,
  descriptors: `a abat abattu abeille abri absence acetyle acide acidifiant acidite acidule actif activite adapte
    additif additionne adjonction aere aerien affermissant affinage affine africain afrique age agen agent
    agglomerant agite agree agricole agriculture aide aigre aigrelet aiguille aiguillette aile air ajout ajoute
    alcalinise alcoolise algerie aliment alimentaire alimentation allege allemagne allemand allergene allonge
    allumette alpes alpin alsace alsacien amazonie ambre ameliorant amer americain amerique ami amide amidon
    ammoniacal amylace analyse ancien andalou anglais angleterre anhydre animal anise anjou anneau annee
    antiagglomerant antibiotique antillais antilles antimoussant antioxydant antioxygene aoc aop aperitif appareil
    appauvri appellation appertise apport apporte approvisionnement apres aquaculture aquitaine arabique arc
    ardeche arete argentine aromate aromatique aromatisant aromatisation aromatise arome arrondi artisan artisanal
    asiatique asie assaisonne assaisonnement assemblage assorti assortiment atelier atlantique atmosphere attendri
    au aussi australie authentique autorise autre autriche auvergnat auvergne aux avant avantage avec aveyron
    avoir baie bain balsamique baratte barbecue barde barquette barre bas base basquaise basque baton batonnet
    battu bayonne bearn beau belge belgique belle bien bigorre bilan bille billette bio biodynamique biologique
    blanc blanche blanchi bleu bloc blond bocal bois boisson boite bolivie bolognaise bon bonbon bonne bordeaux
    bordelais bouche bouchee boudin bouilli bouillon boulanger boulangere boulangerie boule boulette bouquet
    bourbon bourgeon bourgogne bourguignon bouteille bouton bovin boyau braise branche brasse brebis bresil bresse
    bretagne breton brillant brin brise brisure brochette broye brule brun brunoise brut buche buchette bufflonne
    bulbe bulle cabosse cacaote cadre cajun calibre californie camargue campagne canada canadien candi canette
    capsule caraibes caramel caramelise carcasse carpaccio carre casse cassoulet catalan categorie caviste ce
    cellule cellulosique cendre central centre cereale cerneau certain certification certifie cervelas ces cet
    cette cevennes ceylan chair chaleur chalut champ charbon charcuterie charcutier charentais charentes charge
    charolais chaud chauffe chef chene chevre chez chiche chili chimique chine chinois chipolata chocolat choisi
    choix chorizo ciel cinq cire cireux cisele citronne clair clarifie classique clou coagulant coagulation coeur
    coeurs collagenique colle colombie colombo colorant colore comme commerce commun complet comporte composant
    compose composition compote compotee compris concasse concentration concentre condense condiment condimentaire
    conditionne conditionnement confiserie confit confiture conforme conformement congelation congele conjonctif
    conservateur conservation conserve conserverie consistance consommation constitue contact contenant contenir
    contenu contiennent contient contribue controle cooperative copeau coppa coquille corail correcteur
    correspondant corse cote cotelette couche couenne couleur coulis coupe couronne court couvert couverture
    cremeux creole crepine creux cristal cristallise cristaux croquant croque croustillant croute cru crudite cube
    cubique cueillette cueilli cuillere cuisine cuisse cuisson cuit culinaire cultivar cultive culture curry cuve
    danemark dans de debris decafeine decoction decongele decoquille decor decore decortique decouenne decoupe
    degraisse degustation delicat delicatement delice delicieux demeter demi demineralise denerve denoyaute denree
    dense dentelle depellicule derive des desactive desalcoolise desarete deshuile deshydrate desodorise desosse
    dessale desseche dessert dessus deux devitalise different dilue disponible distille divers dominant
    dominicaine dont dore dorure dose double douce doucement doux drageifie du dur durable echine eclat eclate
    ecocert ecologique ecorce ecosse ecrase ecreme ecume edulcorant effet effile egal egalement egoutte egrene
    egruge egypte el elabore element elementaire elevage eleve emballe emiette emince emonde emulsifiant emulsion
    en encre enfant enrichi enrobage enrobant enrobe ensemble entier entierement entre enveloppe environ
    enzymatique enzyme epais epaisse epaississant epaule epepine epi epice epicerie epluche epuise epure equateur
    equeute equilibre equitable equivalent escalope espagne espagnol espece espelette essence essentiel est ester
    et etant etats ete ethiopie etoile etre etuve etuvee europe europeen evapore eventuel eventuellement
    exceptionnel exces excessif exclusivement exhausteur exotique exprime exsude exterieur extra extraction
    extrait extrude fabrication fabrique facon fagot faible faire famille fao farce farci fecule ferme ferment
    fermentation fermente fermier fermiere festif feu feuillage feuille fibre ficelle figuier filet filiere
    filtration filtre fin finement finesse fini finition flambe flash fleurette fleuri flocon floral fluide foie
    foisonne fonction fond fondant fondu fongique fonte forestier foret forme fort fouette fourni fourrage fourre
    fr fractionne fragment fraiche fraichement frais franc francais francfort frise frit friture froid fruit
    fruite fruitier fumage fumaison fume fumee fumet garanti garni garniture garrigue gascogne gaz gazeifie gazeux
    geant gelee gelifiant gelifie gelule genetiquement geographique germe gers gesier ghana gibier glacage glace
    glacon gluant glucide gomme gorge gourmand gousse gout goutte gr grace grain graine graissage graisse gramme
    grand granule granuleux gras grasse gratinage grec grece grecque grelot grenadine grenaille grille gris gros
    grosse grossier groupe gruau grue guadeloupe guatemala guerande guimauve guyane hache haiti hanout haut herbe
    hetre hiver hollande homogeneise honduras hongrie hors huile huileux humain humectant humide humidite
    hydratation hydrate hydrogene hydrolyse iberique igp il importe inactif inclus incorpore inde indication
    indien indique indonesie inferieur inferieure infime information infuse infusion ingredient instantane intense
    interne inverti ionise iran irlandais irlande isigny islande isolat isole issu issus italie italien j jamaique
    japon japonais jardin jardiniere jarret jaune jeune joue jour julienne jura jus juteux kebab kenya ketchup
    kilo knack la label labellise lac lactofermente lame lamelle landes langue laniere lanka laque lavage lave
    laxatif le leger legerement legumineuse lent lentement les leur levage levant levee lever liant libre lie
    limousin lingot lipide liqueur liquide lisse liste local loire long longue lorraine lors lot lourd lustre lyon
    lyonnais lyophilise m macedoine maceration macere madagascar maigre main mais maison majuscule malaisie
    malgache manchon mange manipule maraicher marbre marc marche marin marinade marine maroc marocain marque
    martinique masse massique matiere maturation mature maturite mauve maxi maximum mecaniquement mediterranee
    mediterraneen meilleur melange meme menu mer mere merguez methode meule mexicain mexique mi microbien
    microfiltre miette mignon mijote mineral miniature minimum minute mis mixe mixte mode modene modifie moelleux
    moins moitie molle monde montagne montbeliard montelimar morceau morteau mottant mou moulin moulu mout mouton
    mouture moyen mur muri muscle nantais napolitain nappage nappe natif national naturalite nature naturel
    naturellement navette ne necessaire nectar net neutre ni nicois nid nitrite niveau noble noir noirmoutier nom
    nombre non nord normand normandie norme norvege nos notamment note notre nourri nouveau nouvel nouvelle noyau
    nutritif nutritionnel obtenu occitanie ocean odorant oeuvre ogm oleique oleoresine oligo onctueux ondule ont
    optimal ordinaire oriental originaire original origine os ou ouest ovin oxydant oxygene pacifique paille
    paillette palet panache panification par paraguay pare parfait parfois parfum parfume paris parisien parme
    partie partiellement partir parure pas passe pasteurisation pasteurise pate patissier patissiere patrimoine
    patte paturage paupiette pauvre pave pays paysan peau pele pelure pepin pepite perigord perle perou persillade
    persille petale petillant petit peu peut peuvent philippines phosphate pied piemont pierre pile pilee pilon
    pin pincee piquant pique planche plantation plante plaquette plat plein plus plusieurs poche poele poids
    pointe poitou poitrine poivree polaire poli polissage pologne portion portugal possible pot potable potage
    potager potentiellement poudre poudreux poule pour pourcentage pourpre pousse pouvant pouvoir praticite
    prealablement precuisson precuit prefrit pregelatinise premier preparation prepare presence present preserve
    presse pression principal principalement printanier printemps procede producteur production produit proportion
    propriete propulseur protecteur protectrice protege proteine proteique provenance provenant provencal provence
    provient pulpe pur puree purifie puy qu qualite quantite quartier quatre que quebec quelque queue qui race
    racine raffinage raffine rafraichi rape rapport ras ratatouille rave re recette recolte reconstitue
    reconstitution recouvert reduction reduit refrigere refroidi regime region regional reglementation regulateur
    regulier rehydrate reims reine releve renforce republique residu residuel resine resineux respect responsable
    reste reticule reunion rhone riche rillettes rince risotto rissole riviere robuste roche romain rond rondelle
    rondeur rose rosette roti rouge roule rousse roux royal royaume rustique sa sachet sain saisi saison salade
    salaison sale salies salin sang sanguin sans sauce saucisse saucisson saumurage saumure saupoudrage saupoudre
    saute sauvage saveur savoie savoureux savoyard se sec sechage seche seconde selection selectionne selon semi
    senegal separe serbie serrano ses seul sevrage si sicile simple simplement soigneusement soin soit sol soleil
    solide soluble sommite son sont sorbet souci souffle souligne soupe souple source sous special specialite
    speck spiritueux sri stabilisant stabilisateur stabilise standardise sterile sterilise strasbourg substance
    subtil suc sucrant sucre sucroester sud suedois suisse suite suivant superieur supplementaire support sur
    surface surfin surgelation surgele synthese table tablette taille tajine tamise tamponne tartinable tartinade
    tartiner tegument temperature temps tendre teneur terre terrine terroir tete texturant texture thailandais
    thailande thermique thermiquement thermise tiers tige tissu toaste torrefaction torrefie total totalement
    totalite touche toulouse tourne tous tout toute trace tradition traditionnel traite traitement tranche
    transformation transforme trempe tres trevise tricolore trie triple trois troncon tropical tunisie turquie
    type typique ue uht ukraine ultra ultrafiltre un une uni union unique uniquement unis usage utilisant
    utilisation utilise vache val vallee vapeur variable varie varier variete vegetal vegetalien vegetarien vendee
    verger veritable verre vert viande vide vie vieilli viennois vierge vietnam vieux vigne village vinaigrette
    violet visqueux vitamine vivant vol volatil volume zelande zeste zone`,
};

import type {LanguageLexicon} from './languageLexicon';

export const FRENCH_LEXICON: LanguageLexicon = {
  listPlurals: word => [
    `${word}s`,
    word.replace(/al$/, 'au').replace(/([aeo]u)$/, '$1x'),
  ],
  getFeminineForm: word =>
    `${word
      .replace(/(el|en)$/, match => match + match[1])
      .replace(/f$/, 'v')
      .replace(/eux$/, 'eus')}e`,
  staples: `acide acidifiant acidite agriculture ail alcool amidon antioxydant arome ascorbique biologique cacao
    carotte citrique citron colorant colza concentre conservateur deshydrate eau emulsifiant epaississant epice
    extrait fecule ferment fraise fruit gelifiant gomme huile issus jus lactique lecithine levure mais modifie
    naturel oignon origine palme pectine poivre pomme porc poudre poulet riz sel sirop stabilisant sucre tomate
    tournesol vanille vegetal vegetale viande vierge vinaigre xanthane`,
  ingredients: `abricot absinthe acerola acetique achillee adragante agave agneau agrume ail airelle alchemille
    alcool algue aloes amarante ammoniac ananas aneth anethol angelique anis anthocyane arabica arbouse argousier
    armagnac armoise aronie artichaut ascorbique asperge aubepine aubergine autruche avocat azote azuki badiane
    bambou banane bardane basilic batavia benzoique bergamote bergamotier betanine bette betterave bigarade
    bigarreau biotine bison bixine blette bleuet boeuf bolet bouleau bourrache bovine bresaola brocoli brugnon
    busserole butternut cabri cacao cafe cafeine caille calamondin calcique calvados cameline camomille canard
    canne canneberge cannelle capre carbone carbonique cardamome cardon carmin carminique carotenoide carotte
    caroube carraghenane carraghenate carthame carvi cassis cassonade cebette cedrat cepe cerf cerfeuil cerise
    champignon chanterelle chanvre chapon chardon chayotte cheval chevreuil chicon chicoree chlorhydrate
    chlorophylle chlorophylline chlorure chou choucroute chrome ciboule ciboulette cidre citrique citron
    citronnelle citrouille cive clementine cochenille coco coing collagene colza combava concombre coprah coq
    coquelicot coriandre cornichon corossol coton courge courgette cranberry cresson crosne cubebe cuivre cumin
    curcuma curcumine cynorhodon cynorrhodon datte dextrine diacetyltartrique diamidon dicalcique
    dihydrogenepyrophosphate dinde dindonneau dioxyde dipotassique disodique dolique eau echalote echalotte
    eglantier eglantine endive epinard erable erythorbique estragole estragon ethylique faisan fenouil fenugrec
    fer ferreux ferrique ferrocyanure feve feverole figue flageolet fleur fluorure folacine folique fraise
    framboise frene fucus fumarique gariguette gelatine gellane gelose genepi genevrier genievre gentiane
    gingembre girofle girolle gluconolactone glycerique glycerophosphate gombo goyave grenade grenouille griotte
    groseille guarana guimauve haricot houblon hydrogenocarbonate hydrogenotartrate hydroxyde hysope igname
    inuline iode iodure isoascorbate jambon jambonneau jasmin kaki kangourou kanten karite kasha kirsch lactique
    lactoglyceride laitue laminaire lapin lard lardon laurier lavande lecithine legume lentille levure lievre
    limette lin linoleique litchi lithothamne liveche longane luteine luzerne lyciet mache macis madere magret
    mais maizena malique maltodextrine mandarine mandarinier mangoustan mangue manioc maracuja marjolaine
    matricaire melasse melisse melon menthe merise mesclun miel millepertuis mirabelle mogette monoacetyltartrique
    monocalcique monopotassique monosodique monostearine morille mousseron mungo mure murier muscade muscadet
    muscat myrte myrtille nameko natamycine navet nefle neohesperidine niacine nigelle norbixine nucleotide
    oeillette ognon oie oignon oleine olive onagre orange oranger origan oronge orthophosphorique ortie oseille
    oxyde palme palmier palmiste pamplemousse panais pantothenique papaye paprika passiflore pasteque pastis
    patate patisson pavot peche pectine pentasodique perdreau persil pholiote phosphore phosphorique physalis
    phytosterol pigeon piment pimprenelle pineau pintade pissenlit pitahaya plasma pleurote poire poireau pois
    poivre poivron polyglyceride polyglycerique polyphenol pomme pommeau porc porcine porto potassique potimarron
    potiron poularde poulet prele presure propolis protoxyde prune pruneau prunelle pteroylmonoglutamique quetsche
    radis raifort raisin rapadura reglisse reinette rhubarbe rhum riboflavine ribonucleotide riesling riz rocou
    rognon romanesco romarin ronce roquette roucou rumsteck rutabaga saccharinate saccharose safran sagou saindoux
    salicorne salpetre salsifis sanglier sapin saponaire sarrasin sarrazin sarriette sauge scarole sel serpolet
    shimeji silice silicium sirop sodique sorbier sorbique sorgho souchet soude spiruline stearique succinique
    sucre sucrine sultanine sureau tagete tamarin tartrique taureau tetrasodique the thym tilleul titane tomate
    tonka topinambour tournesol trefle tricalcique trisodique trompette truffe valeriane vanille vanilline varech
    veau vergeoise verveine vin vinaigre violette volaille xanthane xeres`,
  classes: `acide acidifiant acidite affermissant agent agglomerant agriculture amidon antiagglomerant
    antimoussant antioxydant antioxygene aromate aromatique aromatisant arome baie bouillon boyau chocolat cire
    coagulant colorant concentre conservateur couenne edulcorant emulsifiant epaississant epice extrait fcf fecule
    feuille foie fumee gaz gelee gelifiant gomme gout graisse gras herbe huile jus lever marc matiere muscle
    oxydant passion patente poudre pousse proteine provitamine pulpe reine salade saucisse saumure sequestrant
    stabilisant stabilisateur viande vitamine`,
  descriptors: `a abat abattu abeille abri abricotier absence accompagne accompagnement acetyle acidifiant
    acidifie acidule actif action activite adapte additif additionne adjonction aere aerien affermissant affinage
    affine africain afrique age agen agglomerant agite agree agricole aide aigre aigrelet aiguille aiguillette
    aile aileron ainsi air ajout ajoute ajouter akene alcalinise alcoolat alcoolique alcoolise aleatoire algerie
    aligote aliment alimentaire alimentation allege allemagne allemand allergene allergie allergique allonge
    allumette alpes alpin alsace alsacien amazonie ambiant ambre ameliorant amer americain amerique ami amide
    amidonnier ammoniacal amylace analyse ancien andalou anglais angleterre anhydre animal anise anjou anneau
    annee ans antiagglomerant antibiotique anticoagulant antillais antilles antimottant antimoussant antioxydant
    aoc aop aperitif apparaitre appareil apparition appauvri appellation appertise apport apporte
    approvisionnement apres aquaculture aqueux aquitain aquitaine arabique arc ardeche ardechois arete argente
    argentine ariege aromatisant aromatisation aromatise arrondi artisan artisanal asiatique asie assaisonne
    assaisonnement assemblage assorti assortiment atelier atlantique atmosphere attendri attention au aubrac aucun
    aude aussi australie authentique autorise autre autriche auvergnat auvergne aux auxiliaire avant avantage avec
    aveyron avoir bacterien bain bale balsamique baratte barbarie barbecue barde barquette barre bas base
    basquaise basque bassin baton batonnet battu baux bayonne bearn beau beauce bebe belge belgique belle bergerac
    bergeron berry bien bigorre bilan bille billette bintje bio biodynamique biologique bis bise blanc blanche
    blanchi bleu bloc blond bocal bois boisson boite bol bolivie bolivien bolognaise bon bonbon bonne bordeaux
    bordelais bordelaise bosnie bouche bouchee bouchon boudin bouilli boulanger boulangere boulangerie boule
    boulette bouquet bourbon bourgeon bourgogne bourguignon bouteille bouton bovin braise braiser branche brassage
    brasse brebis bresil bresse bretagne breton bretonne brillant brin brise brisure britannique brive brochette
    broye brule brun brunoise brut bruxelles buche buchette bufflonne bulbe bulgarie bulle cabosse cabus cacaote
    cadre cahors cajun calabre calais calcaire calibre californie camargue campagne canada canadien candi canette
    cantalien capsule caractere caracteristique caraibes caramel caramelise carcasse carpaccio carpentras carre
    carreau cas casse cassissier cassoulet catalan categorie caustique cavaillon caviste ce celle cellule
    cellulosique cendre central centre cepage cerealier cerealiere cerisier certain certification certifie
    cervelas ces cet cette cevennes ceylan chaine chair chaleur chalut champ champenois chaque charbon charcuterie
    charcutier charentais charente charentes charge charlotte charolais chaud chaudin chauffe chauffer chef
    chemisage chene chevre chez chiche chili chimique chine chinois chipolata choisi choix chorizo ciel cinq
    cireux cisele citronne citronnier clair clarifie classe classique claude clou coagulant coagulation cocotier
    coeur coeurs collagenique colle colombie colombo colorant coloration colore comme commerce commun complement
    complementaire complet complexe comporte composant compose composition compote compotee comprenant compris
    compte concasse concentration concentre condense condiment condimentaire condition conditionne conditionnement
    confiserie confiseur confit confiture conforme conformement congelation congele congeler conjonctif conseil
    conservation conserve conserverie consistance consommable consommation consomme constitue contact contenant
    contenir contenu contiennent contient contribue contribuent controle convient cooperative copeau coppa
    coquille corail corinthe correcteur correspondant correze corse cosse cote coteau cotelette couche couleur
    coulis coupe coupelle couronne court couvercle couvert couverture cremeux creole crepine creuse creux cristal
    cristallise cristaux croquant croque croustillant croute cru crudite cube cubete cubique cueillette cueilli
    cuillere cuire cuisine cuisse cuisson cuissot cuit cuivrique culinaire cultivar cultive culture curry cuve
    danemark dans de debris decafeine decoction decongele decoquille decor decore decortique decouenne decoupe
    degraisse degre degustation deguster delicat delicatement delice delicieux demeter demi demineralise demoulage
    denaturant denature denerve denoyaute denree dense dentelle depellicule depot depuis derive des desactive
    desalcoolise desarete deshuile deshydrate desodorise desosse dessale desseche dessert dessiccation dessous
    dessus destine deux devitalise diastase different dilue directement disponible distille divers doit dombes
    dominant dominicaine donc dont dordogne dore dosage dose dosette double doubs douce doucement doux drageifie
    drome du duo dur durable durci echine eclat eclate ecocert ecologique ecorce ecosse ecrase ecreme ecume
    edulcorant effet effile egal egalement egoutte egrene egruge egypte el elabore elaborer element elementaire
    elevage eleve elle emballage emballe emiette emince emonde emulsifiant emulsion emulsionne en encore encre
    endroit energie enfant enleve enrichi enrobage enrobant enrobe ensemble ensemencement ente entier entierement
    entre enveloppe environ enzymatique enzyme epais epaisse epaississant epaule epepine epi epicerie epluche
    epuise epure equateur equeute equilibre equitable equivalent equivaut escalope espagne espagnol espece
    espelette essence essentiel est ester estomac et etant etat etats ete ethiopie etoile etouffee etranger
    etrangere etre etui etuve etuvee europe europeen evapore eventuel eventuellement exceptionnel exces excessif
    exclusivement exhausteur exotique exploitation exprime exsude exterieur extra extraction extrude fabrication
    fabrique facon fagot faible faire famille fantaisie fao farce farci ferme ferment fermentation fermente
    fermier fermiere festif feu feuillage fibre ficelle figuier file filet filetage filiere filtration filtre fin
    finement finesse fini finistere finition finlande flacon flambe flamme flandre flandres flash fleurage
    fleurette fleuri flocon floral flore fluide foisonnant foisonne fonce fonction fond fondant fondu fongique
    fonte forestier foret forme formule fort fortement fortuit fouette fouetter fourni fourrage fourre fr
    fractionne fragment fraiche fraichement fraicheur frais fraisier framboisier franc francais francfort franche
    friction frire frise frit friture froid fruit fruite fruitier fumage fumaison fume fumet gaine galia gamme
    garanti gard garni garniture garonne garrigue gascogne gatinais gazeifiant gazeifie gazeux geant gelifiant
    gelifie gelule gemme genes genetiquement geographique georgie germe gers gesier ghana gibier gigot gironde
    gite glacage glace glacer glacon gluant glucide gobelet golden gonflement gorge gourmand gousse goutte gr
    grace grain graine graissage gramme grand granulaire granule granuleux gras grasse gratinage grec grece
    grecque grelot grenadine grenaille grignon grille gris gros grosse grossier grossierement groupe grue
    guadeloupe guatemala guerandais guerande guimauve guinee guyane hache hachis haiti hanout haut hautement
    havelaar herault hetre hiver hollande homogeneise honduras hongrie hors huileux humain humectant humide
    humidifiant humidite hydratation hydrate hydrogene hydrolat hydrolysat hydrolyse iberique ideal identique igp
    il ile importation importe inactif incluant inclus incorpore inde indication indien indique indonesie
    inferieur inferieure infime information infuse infusion ingredient instantane intense interne intolerance
    intolerant inverti ionisation ionise iran irlandais irlande isere isigny islande isolat isole issu issus
    italie italien ivoire j jamaique jamais japon japonais jardin jardiniere jarret jaune jersiais jeune joue jour
    judas julienne jura jurancon juste juteux kasher kebab kenya ketchup kilo kilogramme knack la label labellise
    lac lactofermente lame lamelle landais landes langue languedoc laniere lanka laque lautrec lavage lave laxatif
    le leger legerement legumineuse lent lentement les lettre leur levage levant levee liant libre lie ligne
    limonade limousin lingot lipide liqueur liquide lisse liste litre lobe local loire long longue lorraine lors
    lot lourd lozere luberon lumiere lustre lyon lyonnais lyophilise m macedoine maceration macere macon
    madagascar maigre main maintenir mais maison majuscule malaisie malgache mali manchon mange maniere manipule
    mara maraicher marbre marche marin marinade marine maritime marmande maroc marocain marque martinique masse
    massique maturation mature maturite maurice mauve maxi maximum mayenne mecanique mecaniquement medaillon
    medicinal mediterranee mediterraneen medoc meilleur melange meme menton menu mer mere merguez metallique
    methode meule mexicain mexique mi microbien microfiltre miette mignon mijote millesime mineral miniature
    minimum minute mis mixe mixte mode modene modifie moelleux moins mois moisissure moitie moka molle monbazillac
    monde mont montagne montbeliard montlouis morbihan morceau morteau mottant mou moulage moulin moulu moussant
    mout mouton mouture moyen multifeuille mur murcie muri museau musque nantais napolitain nappage nappe natif
    national naturalite nature naturel naturellement navette ne necessaire nectar net neutre ni nice nicois nid
    nitrite niveau noble noel noir noirmoutier nom nombre non nord nordique normand normandie norme norvege nos
    notamment note notre nour nourri nouveau nouvel nouvelle noyau nutritif nutritionnel nyons obtenir obtenu
    occitanie ocean odorant oeuvre ogm oleique oleoresine oleron oligo onctueux ondule ont optimal ordinaire
    oreille oreillon organique organisme oriental originaire original origine orleans os ou ouest ouvert
    ouzbekistan ovin oxydant oxygene pacifique paille paillette paimpol palet palette panache panification panse
    papier paquet par paraguay pare parfait parfois parfum parfume paris parisien parme partie partiellement
    partir parure pas passe pasteurisation pasteurise pastille patissier patissiere patrimoine patte paturage
    paupiette pauvre pave pays paysan peau pechee pele pelure pendant pepin pepite perigord perle perou persillade
    persille personne petale petillant petit peu peut peuvent philippines phosphate picard picardie pied piemont
    pierre pile pilee pilon pimente pin pincee piquant pique planche plantation plante plaquette plat plein plus
    plusieurs poche poele poids pointe pointu poirier poitou poitrine poivree polaire poli polissage pologne
    polonais pommier ponte portion portugal possible pot potable potage potager potentiellement poudreux poule
    pour pourcentage pourpre pouvant pouvoir praticite prealablement precuisson precuit preference prefrit
    pregelatinise premier preparation prepare presence present preserve presse pression pret principal
    principalement printanier printemps probiotique procede producteur production produit programme proportion
    propriete propulseur protecteur protectrice protege proteique provenance provenant provencal provence
    proviennent provient prunier pulpeux pur puree purifie puy qu qualite quantite quartier quatre que quebec
    quelque quercy queue qui race racine raffermisseur raffinage raffine rafraichi rafraichissant raison rajoute
    rape rapport ras ratatouille ratte rave re recette recolte recommande reconstitue reconstitution recouvert
    rectifie reduction reduit referentiel refrigere refroidi regime region regional reglementation regulateur
    reguler regulier rehausseur rehydrate reims reine releve renforce repas republique residu residuel resine
    resineux respect respectivement responsable reste reticule retirer reunion rhone riche rigoureusement
    rillettes rince risotto rissole riviere robuste roche romain rond rondelle rondeur roscoff rose rosette roti
    rouge roule roumanie rousse roussillon roux royal royaume russie rustique sa sachet sain saisi saison salaison
    sale salies salin sang sanguin sans sapidite sarawak sarthe sature sauce saucisson saumurage saupoudrage
    saupoudre saute sauvage saveur savoie savoureux savoyard se sec sechage seche seconde segregue selection
    selectionne selon semi senegal separe serbie serrano servir ses seul seulement sevrage si sicile simple
    simplement slovaquie smyrne soigneusement soin soit sol soleil solidaire solide sologne soluble sommite son
    sont sorbet sorte souci souffle soufflette souligne soupcon soupe souple source sous special specialement
    specialite specifique speck spiritueux sri stabilisant stabilise standardise sterile sterilise strasbourg
    substance subtil suc succedane sucrant sucre sucrier sucriere sucroester sud suede suedois suffisamment suisse
    suite suivant sujet sultane superieur supplementaire support sur surface surfin surgelation surgele
    susceptible synthese table tablette tahiti taille tajine tamise tamponne tanzanie tarbais tarn tartinable
    tartinade tartiner tcheque technologique tegument temperature tempere temps tendre teneur tenir terre terrine
    terroir tete texturant texture thailandais thailande thermique thermiquement thermise tiers tige timut tissu
    toaste torrefaction torrefie total totalement totalite touche toujours toulouse tourne tous tout toute trace
    tradition traditionnel traite traitement tranche tranchette transformation transforme trempe tres tresse
    trevise tricolore trie triple trois troncon tropical trouble tunisie tunisien turquie type typique ue uht
    ukraine ultra ultracongele ultrafiltre un une uni union unique uniquement unis usage utilisant utilisation
    utilise utiliser vache val valais vallee vapeur var variable varie varier variete vaucluse vbf vegetal
    vegetalien vegetarien vendee ventoux vercors verger veritable verre vers vert vichy vide vie vieil vieilli
    viennois vierge vietnam vieux vigne vigueur village vinaigrette violet visqueux vitelotte vivant vol volatil
    volume vosges votre vous vpf vrac vsm zelande zeste zone`,
};

import type {LanguageLexicon} from './languageLexicon';

export const ENGLISH_LEXICON: LanguageLexicon = {
  varietyPosition: 'before',
  listPlurals: word => [
    `${word}s`,
    word.replace(/([^aeiou])y$/, '$1ies').replace(/([ioxz]|ss|[cs]h)$/, '$1es'),
  ],
  wholeFoods: `almond apple apricot artichoke asparagus avocado banana basil beef beet berry blackberry blueberry cabbage
    cactus carrot cheese cherry chicken chile chili chilli cinnamon cocoa coffee corn cucumber date fig flower
    ginger ginseng grape grapefruit ham honey kale lamb lemon lentil lettuce lime mandarin mango melon mint
    mushroom olive onion orange oregano papaya paprika peach pear pepper peppercorn pineapple plum pork potato
    pumpkin radish raisin raspberry rice salmon salt seaweed shrimp spinach squash strawberry tea tomato truffle
    tuna vanilla wine`,
  ingredients: `acacia acai acerola acesulfame acesulphame acetate acetic achiote adipate adipic advantame adzuki agar agave
    ajwain alanine alcohol alfalfa algae algin alginate allspice allulose aloe alum aluminate aluminium
    aluminosilicate aluminum amaranth amchur amla ammonia ammonium amylase anatto ancho angelica anise aniseed
    annato annatto anthocyanin applesauce aquafaba argan arginine aronia arrowroot arugula asafoetida ascorbate
    ascorbic ascorbyl ashwagandha aspartame aspartate aspartic aspergillopepsin astaxanthin astragalus aubergine
    azodicarbonamide babycorn bacon bajra bamboo baobab barberry basmati bay bayleaf bean beeswax beetroot
    bentonite benzaldehyde benzoate benzoic benzoyl benzyl bergamot besan betacarotene betaine betalain betanin
    bha bht bicarbonate bilberry biotin bisglycinate bison bisulfate bitartrate bixin blackcurrant boar bok bonnet
    borage borlotti bourbon boysenberry brandy breast brisket broccoli broccolini bromate bromelain brussel
    buckthorn buckwheat burdock buttercup butterhead butternut butyl butylhydroquinone cabernet cacao caffeine
    calamansi calcium calendula callaloo camomile camu candelilla cane cannellini canola cantaloupe canthaxanthin
    caper capicola capric caprylic capsanthin capsicum caraway carbon carbonate carboxymethyl
    carboxymethylcellulose cardamom cardamon cardoon carmine carmoisine carnauba carnitine carob carom carotenal
    carotene carotenoid carrageenan carrageenin cassava cassia catalase catnip catsup cauliflower cayenne
    cellulase cellulose chaga chamomile champagne chana chanterelle charcoal chard chardonnay chayote cherimoya
    chervil chia chickpea chicle chicory chipotle chive chlorella chloride chlorophyll chlorophyllin choi
    chokeberry cholecalciferol choline choy chromium chrysanthemum chymosin cichorium cider cilantro cinchona
    citrate citric citrulline citrus clementine cloudberry clove clover cmc cobalamin cochineal coconut cocoyam
    coenzyme cognac collagen collard copper copra cordyceps coriander cornflour cornflower cornmeal cornstarch
    cottonseed courgette cranberry creatine cremini cress crimini croscarmellose cumin cupric curcumin curdlan
    currant cyanocobalamin cyclamate cyclodextrin cysteine daikon dal damson dandelion datem dextrin dextrose dha
    dhal diacetate diacetyl dicalcium diglyceride dihydrate dihydrogen dill dillweed dimagnesium dimethyl
    dimethylpolysiloxane dioxide diphosphate dipotassium disodium distarch docosahexaenoic dragonfruit duck dulse
    durian echinacea edta eggplant eicosapentaenoic elderberry elderflower eleuthero elk endive enoki epa epazote
    ergocalciferol erythorbate erythorbic erythritol erythrosine escarole ethanol ethoxyquin ethyl
    ethylenediaminetetraacetate ethylvanillin eucalyptus faba fava feijoa fennel fenugreek ferric ferrocyanide
    ferrous flax flaxseed fluoride folacin folate folic fonio frisee fructan fructooligosaccharide fructose
    fumarate fumaric galactooligosaccharide galangal gallate gammon garbanzo gardenia garlic gelatin gelatine
    gellan gentian gherkin gin ginkgo glucan glucanase glucoamylase glucomannan gluconate gluconic glucono glucose
    glucuronolactone glutamate glutamic glutamine glyceride glycerin glycerine glycerol glyceryl glycinate glycine
    glycol glycoside gochugaru goji goldenberry goose gooseberry gourd grapeseed greengage guajillo guanabana
    guanylate guar guarana guava guayusa habanero hawthorn hemicellulase hemp hempseed hesperidin
    hexametaphosphate hibiscus hing histidine hominy honeybush honeydew hop horseradish hpmc huckleberry huito
    hydrochloric hydrochloride hydrogen hydroquinone hydroxide hydroxyanisole hydroxyethylcellulose hydroxypropyl
    hydroxytoluene hypromellose hyssop iceberg inchi inosinate inositol inulin invertase iodate iodide iodine iron
    isobutane isobutyrate isoleucine isomalt isomaltooligosaccharide isomaltulose jackfruit jaggery jalapeno
    jasmine jeera jicama jowar jujube juniper kalonji kaniwa karaya kelp kielbasa kiwi kiwifruit kohlrabi kombu
    kombucha konjac kumquat kuzu lactase lactate lactic lactitol lactone lactylate lactylic lanolin lard lauric
    lauryl lavender laver leaf leaves lecithin leek lemongrass leucine levulose licorice linden lingonberry
    linoleic linolenic linseed lipase liquorice lithothamnium loganberry longan lotus lovage lucuma lutein lychee
    lycopene lye lysine maca mace madeira magnesium maitake maize malate malic maltitol maltodextrin maltol
    maltose manganese mangosteen manioc mannitol maple maqui margarine marigold marionberry marjoram marrow
    marsala masa matcha mate mct melatonin menthol merlot mesclun metaphosphate methi methionine methyl
    methylcellulose methylcobalamin methylparaben mica microgreen millet mirin mizuna mogroside molasses molybdate
    molybdenum monocalcium monoglyceride monohydrate monohydrochloride mononitrate monooleate monophosphate
    monopotassium monosodium monostearate monoxide moong morel moringa msg mulberry mung muscadine muscovado
    mutton mycoprotein myristic myrtle natamycin nectarine neotame nettle niacin niacinamide nicotinamide
    nicotinic nigari nigella nisin nitrate nitrite nitrogen nitrous norbixin nori nutmeg okra oleate oligofructose
    oligosaccharide orthophosphate osmanthus oxidase oxide oxtail palm palmitate palmitic palmolein pandan
    pantothenate pantothenic papain paraffin parsley parsnip pasilla passionflower passionfruit pea pectin
    pectinase pentahydrate pentapotassium pentasodium peppermint pepperoncini pepsin peptidase perilla peroxide
    persimmon petrolatum pgpr pheasant phenylalanine phosphate phospholipase phosphoric phosphorus phylloquinone
    physalis phytase phytomenadione phytonadione picolinate pimento pinot pitaya plantain poblano polenta
    polydextrose polyethylene polyglycerol polyglycitol polyphosphate polyricinoleate polyricinoleic polysorbate
    polyvinyl pomegranate pomelo ponceau popcorn poppy poppyseed porcini portabella portobello potassium poultry
    povidone proline propane propanoate propionate propionic propyl propylene propylparaben protease prune
    prussiate psyllium pullulan purslane pyridoxine pyrophosphate quail quercetin quillaia quillaja quince quinine
    quinoa rabbit radicchio ragi rambutan rapeseed rapini rebaudioside rebiana redcurrant reishi rennet
    resveratrol retinol retinyl rhodiola rhubarb ribeye riboflavin ribonucleotide ribose rocket romaine rooibos
    rose rosehip rosemary rosin rum rutabaga rutin saccharin safflower saffron sage sago sake salsify samphire
    sarsaparilla sassafras satsuma sauerkraut sauterne sauvignon saviseed savory scallion schisandra seasalt
    selenate selenite selenium selenomethionine serine serrano shallot shea shellac sherry shiitake shiso shitake
    silica silicate silicoaluminate silicon simethicone skullcap soda sodium sorbate sorbic sorbitan sorbitol
    sorghum sorrel soursop spearmint spirulina ssl stanol stearate stearic stearin stearoyl sterol stevia steviol
    stevioside stpp succinate succinic sucralose sucromalt sucrose suet sugar sugarcane sulfate sulphate sultana
    sumac sunchoke sunflower swede sweetcorn syrup tabasco tagatose talc tallow tamarind tangelo tangerine tannic
    tapioca tara taro tarragon tartaric tartrate tartrazine tatsoi taurine tbhq teff tequila tetraphosphate
    tetrasodium thaumatin theanine thiamin thiamine thigh threonine thyme tigernut titanium tocopherol tocopheryl
    tomatillo toor tragacanth transglutaminase treacle trehalose triacetin tricalcium triethyl triglyceride
    triphosphate tripolyphosphate tripotassium trisodium tristearate tryptophan tulsi tumeric turkey turmeric
    turnip tyrosine ubiquinone urad valerian valine vanillin veal vegetable veggie venison verbena vermouth
    vinegar vodka wakame wasabi water watercress watermelon whiskey whisky wintergreen wombok xanthan xanthum
    xylanase xylitol xylose yacon yam yarrow yeast yerba yuca yucca yuzu zeaxanthin zein zinc zinfandel zucchini`,
  descriptors: `a aberdeen about absorbic accordance acetyl acetylated acid acidic acidified acidifier acidifying acidity
    acidophilus acidulant acorn actiregularis activated active actual add added adding addition additional
    additionally additive adjust adjuster adobo advice aeglefinus aerated aestivum africa african after against
    agaricus aged agent agglomerated agricultural agriculture aid air alalunga alaska alaskan albacares alcoholic
    alder alderwood aleppo algal alkali alkaline alkalised alkalized all allergen allergic allergy alliance allura
    alpha also alternative always amber america american amidated amino among amorphous amount amp an ancient and
    angus anhydrous animal animalis another anti antibiotic anticake anticaking antifoam antifoaming antimicrobial
    antioxidant any apo applewood approved approx approximately arabic arabica arbol arborio are argentina
    argentinian aril aroma artesian artificial artificially artisan as asia asian aspera aspergillus assorted
    assortment at atlantic attached australia australian autolysed autolyzed average b baby bacillus bacteria
    bacterial bacterium bag bake baked baker baking balance ball balm balsamic bar barbadensis barbecue bark barn
    base based basic basted batch bb bbq be bead bear because bee beech been before being belgian bell belly below
    beneficial bengal best beta better between beverage bi bifidobacteria bifidobacterium bifidum bifidus big
    billion binder biodynamic bioengineered bioflavonoid birch bird bisporus bit bite bitter bittersweet black
    blackened blackening blackeye blackeyed blackstrap blanched bleach bleached bleaching blend blended blond
    blood blossom blue boiled bold boletus bolognese bonded bone boneless borealis botanical both bottled bottom
    bouillon bovine braised bramley brand brazil break breakfast bred breve brewed brewing bright brilliant brine
    brined britain british broad brominated broth brown browned browning bruschetta brussel bud buffalo buffer
    buffered buffering bulb bulgaricus bulking burger burgundy burnt burrito but butt button butylated by c cage
    cajun caking calabrian calcareum california camellia can canada canadian candidum candied candy cane canned
    cannot cap capital capsule caramel caramelised caramelized caramelizing carbohydrate carbonated carbonation
    carboxy carefully carnitas carolina carrier casei casing caster castor caught caustic caution cell celtic
    center centre cereal ceremonial cerevisiae certain certified ceylon cfu chai chain chalcogramma chalcogrammus
    char charbroiled chargrilled charred chef chelate chelated chemical chewing chill chilled chimichurri china
    chinese chip choc choco chocolate chocolatey cholesterol chop chopped chorizo chuck chunk chunked churned
    chutney cinnamic circle cl clarified clarify clarifying class classic claw cleaned clear clotted clouding club
    clumping clupea cluster co coagulans coagulant coarse coated coating cob cocktail cola colada cold coldpressed
    colias colombia colombian color colorant colored coloring colour coloured colouring com combination come
    commercially common complex component compote compound compressed conc concentrate concentrated concord
    condensed conditioner cone confection confectionary confectioner confectionery confetti connective consist
    consistency consisting constituent contain containing content control controlled cooked cooking cool cooled
    core cored cornish cottage cotton could coulis country covered cow cracked creamed creaming creamy cremoris
    creole crinkle crisp crisped crispness crispy crumb crumble crumbled crunch crunchy crush crushed crust
    crystal crystalline crystallised crystallization crystallized cube cubed cultivated cultivation culture
    cultured culturing cup cupana cured curing curl curly curry custom cut d danish dark day deactivated deboned
    decaffeinated decorated decorating decoration decorative deep defatted defoamer defoaming degermed
    degerminated degreased dehulled dehusked dehydrated dehydration deionized delbrueckii delicious delta demerara
    deodorized dependent depending deproteinized derivative derived desiccated dessert destemmed deveined di
    diacetylactis diastatic dibasic dice diced diester diet dietarily dietary diluted dip dipped direct disc
    discoloration dish dispersing dispersion dissolving distillate distilled dl do does dog domestic dop double
    dough dragee dragon drained dressing dried drink drinking dripping drizzle drop drumstick dry dual due during
    dusted dusting dutch dutched dye e each ear earl earth eastern eat eco ecuador edible edodes edulis either
    elbow electrolyte electrolytic elemental elephant else emulsified emulsifier emulsifying emulsion encapsulated
    encased enchilada encrasicolus end energy english engraulis enhance enhancer enriched enrichment enrobed
    ensure enzyme equivalent erucic especially espresso essence essential ester esterified ethoxylated eu euchema
    europe european euthynnus evaporated every everything ewe except expeller expressed extend extender extra
    extract extracted extractive extruded eye eyed f fair fairtrade falafel family famous fancy farm farmed
    farming fashioned fat fatfree fatty fcf fd fed feed feet fermentation fermented fiber fibre field fiery filled
    filler fillet filling filter filtered filtration fine finely finest finger finished fire fired firm firming
    firmness first five flake flaked flank flash flat flavor flavored flavoring flavour flavoured flavouring flesh
    florentine floret florida floss flow flowering flowing fluffy fluid foam foaming following fondant food for
    forest form formed fortification fortified found four fraction fractionated fractioned fragrant france frank
    free freeze french fresh freshly freshness freudenreichii fried from frosted frosting frozen fructo fruit fry
    frying full fully functional fungal fungi fungus g gadus gamma garam garden garnish garnished gas gasifier
    gasseri gbi ge gel gelatinized gelling gem general genetically genoa gently germ germany gf ghost giant giblet
    gizzard glace glaze glazed glazing gluco glutinous gm gmo goat gold golden good gorbuscha gourmet grade grain
    granular granulated granule grass grated grating gravy great greater greece greek green grey grill grilled
    grit groat grosvenorii ground group grown gt guacamole guarantee guaranteed gum gummy h had halal half halved
    halves hand handle handled handling hard hardened hardwood harengus harissa harvested has hash hatch have
    hawaiian hazard hcl head heart heat heated heating heavy heirloom help helveticus hen herb herbal hexameta hi
    hickory high higher highlighted highly himalayan hint hip hispanica hock hog homemade homestyle homogenised
    homogenized honeycomb hoop hormone hot house how however hull hulled humectant husk husked hydrated hydro
    hydrocolloid hydrogenated hydrolysate hydrolysed hydrolysis hydrolyzed hydroxylated i ice iced icing idaho
    identical identity if igp ii iii imitation impart imported improve improver in inactivated inactive include
    included including inclusion india indian indica indicum indonesia infantis information infused infusion
    ingredient inhibit inhibitor inner ins inside insignificant insoluble inspired instant instantized
    interesterified intestine into invert inverted iodised iodized ireland irish irradiated is island iso isolate
    isolated isomalto it italian italy its iu iv ivory j jalfrezi jam japan japanese japonicus jar jelly jerk
    jerky jerusalem joint josh juice juicy julienne jumbo just k kaffir kalamata kashmiri katsuwonus keep kentucky
    kernal kernel keta ketchup kettle key kg kibbled kidney kiln kimchi king kit koji korean kosher l lac lactis
    lacto lactobacillus lactococcus lady lake lane large larger layer layered lb leafy lean least leaven leavened
    leavening leg leicester lemonade lemony lentinus less letter leuconostoc life light lightly like lima limed
    link lion lipolyzed liqueur liquid liquor listed lite litopenaeus live liver loaf local locust loin lollo
    lolly long longa longum louisiana low lower lowfat lt luteus machinery macrocephalus madagascar made madras
    magellanicus main maine mainly maintain make making malpighia mane manufacture manufactured manufacturing many
    marinade marinara marinated marked marmalade marrowfat marshmallow marzano masala mash mashed mass matchstick
    matter mature matured max maximum may mcg meal meat meatball meaty mechanically medallion mediterranean medium
    medley melanogrammus melanosporum melt melted merluccius mesquite mex mexican mexico mg micellar micro
    microbial microcrystalline micron micronized microwave mid middle mild mildly mill milled min mince minced
    mineral mini minimally minimum minute mix mixed mixture ml mocha mochi modena modified moist moistened
    moisture mold molded monk mono monobasic monounsaturated monster month montmorency moose more morhua most
    mostly mother mould mountain msc mtcc much multi multigrain must mykiss mytilus n nacho naked napa natural
    naturally nature navy nbsp neck nectar negligible nerka netherlands neutral never new nib nibbed nicoise
    nigrum niloticus nixtamalized no non nondairy nonfat nonhydrogenated nonpareil nor normal north northern not
    note nothing nte nugget nutrient nutritional nutritive o oak occasional occasionally occurring of officinale
    officinalis often og oil old oleic oleifera olein oleoresin oligo omega on once oncorhynchus one only or
    ordinary oreochromis org organic organically origin original oryzae osmosis ostreatus other ounce our out
    outdoor ovata oven over oxidation oz p pacific pack packaging packed packet pak paleo panax pancetta pandalus
    paper paracasei parboiled pareve parfait parfried part partial partially partly passata passion paste pastel
    pasteurised pasteurized pasture pattie patty paullinia pdo pearl pearled pearlescent pearlized peel peeled
    pekoe pelamis pellet penaeus penicillium people peppered pepperoni peptide per percent percentage perfect peri
    permitted peru peruvian petal petite pgi ph phenylketonuric picholine picked pickle pickled pickling pico
    piece pig pigeon pilaf pilau pilchardus pine pinhead pink pinto piper piri pit pitted placopecten plain plant
    plantago plantarum plantation platensis please pleurotus plum plus poached pocket pod polished polishing
    pollachius pollen poly polyphenol polyunsaturated pomace pop popped porcine port portion possible pot pouch
    powder powdered power ppm pre prebiotic preblanched prebrowned precipitated precooked prefried pregelatinized
    premium premix preparation prepared present preservation preservative preserve preserved preserving pressed
    presweetened prevent prime prior probiotic process processed processing produced product prolong promote
    propellant property propionibacterium proprietary prosciutto protect protected protection protein provide
    providing puff puffed pulled pulp pulse pulverized punch pure puree pureed purified purple purpose purpurea q
    quality quart quarter quartered quick quorn quot r ragu rainbow rainforest raised raising ranch range rasher
    ratio raw rbd rbgh rbst ready real reared reb rebaudiana recipe reconstituted red redskin reduce reduced
    reducing reduction refined refinery reformed refried reggiano regular regulator rehydrated release
    relecithinated relish remain removed rendered replacement replacer resin resinous resistant responsible
    responsibly result retain retard retention reuteri reverse rhamnosus rib ribbon riced rich rind ring ringens
    rinsed ripe ripened ripeness ripening ripple roast roasted robusta rock rogan roll rolled roma root roqueforti
    rossa rosso round royal rspo rub rubbed ruby russet rustic s sac saccharomyces sacha sachet safe salad salami
    salar salivarius salsa salted salty salvia sambal same san sanding sandwich sap sativa sativum saturated sauce
    sausage sauteed savory savoury savoy scalded scomber scombrus scored scotch scottish scrambled sea sealed
    seared season seasonal seasoned seasoning second section seed seeded seedless segment select selected semi
    semisweet separated separation sequestrant served set seven shade shank shaped sharp shaved shaving sheep
    sheet shelf shell shelled shoot short shortening shoulder shred shredded shredding sichuan sicilian sieved
    sifted signature significant signifies silken similar simmered simply since sinensis single sirloin six skim
    skimmed skin skinless skinned skirt slaw slice sliced slippery slivered slow small smashed smoke smoked
    smokehouse smokey smoking smoky smooth smoothie snack snap snout snow soaked soaking soft softened softener
    softness sojae solar sold solid soluble solution some somerset sometimes sorbet soup sour source sourced
    soured south southern southwest sp spain spanish sparkling spear special speciality specialty speck spent
    spice spiced spicy spirit splenda split spoilage spoiling spore spp sprattus spray spread sprig spring
    sprinkle sprout sprouted square squeezed sriracha stabilised stabiliser stability stabilization stabilized
    stabilizer stabilizing stalk standard standardized star starch starter state statement steak steam steamed
    steaming steel stem stemmed sterilized stewed stick sticking sticky stir stirred stock stone stoneground
    straight strain strained strap straw streaky strength streptococcus string strip strong stuffed style subsp
    substance substitute subtilis such sufferer sufficient sugared sugary suillus suitable summer sun sundried
    sunset super superior supplement surface sushi suspending sustainable sustainably sweet sweetened sweetener
    sweetening sweetness swirl swiss synthetic t table tack taco tail tandoori tango tangy tart tartness taste
    tasty tempered tender tenderized tenderizer tenderloin tenderness tennessee tert tertiary tetra tex texture
    textured thai thailand than that thawed the their then theragra there thermophilus these thick thickened
    thickener thickening thickness thin this those thread three through thunnus tidbit tikka tip tm to toasted
    tocotrienol too top topical topped topping tortilla torula tossed total totally trace track trade traded
    traditional trans treated treatment tri tribasic trim trimmed trimming tripe triple tripoly trivial tropical
    true tube tuber turbinado turkish turtle tuscan twist two type typical typically u ug uk ultra ultrafiltered
    umami unblanched unbleached unbromated uncolored uncooked uncured under underlined unenriched unfiltered
    unflavored unflavoured unfortified unhulled unhydrogenated uniform united unmodified unpasteurised
    unpasteurized unpeeled unprocessed unrefined unripened unroasted unsalted unsaturated unseasoned unshelled
    unsmoked unsulfured unsulphured unsweetened until untreated unwaxed up us usa usda use used using utz v
    vaccinium vacuum valley vannamei vapor variegate variety various vary varying veg vegan vegetarian velvet vera
    very vi vidalia vietnam vinaigrette vine vintage virens virgin virginia vit vital vitamin vulgaris w warm
    warning was wash washed wax waxy we wedge weed weight well were west western wheel when where which while whip
    whipped whipping white whiteness whitening whole wholegrain wholemeal whose wild will wiltshire wing winter
    wisconsin with within without wood world worm would wrap wrapped wrapper x y yellow you young your yukon z
    zante zealand zero zest zesty`,
};

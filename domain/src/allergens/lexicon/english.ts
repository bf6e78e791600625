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
  ingredients: `acacia acai acerola acesulfame acetate acetic achiote adipate adipic advantame adzuki agar agave ajwain
    alanine alcohol alfalfa algae alginate allspice allulose aloe alum aluminium aluminosilicate aluminum amaranth
    amchur amla ammonia ammonium amylase ancho angelica anise aniseed annato annatto anthocyanin applesauce argan
    arginine aronia arrowroot arugula asafoetida ascorbate ascorbic ascorbyl ashwagandha aspartame aspartate
    aspartic aspergillopepsin astaxanthin astragalus aubergine azodicarbonamide bacon bajra bamboo baobab barberry
    basmati bay bean beeswax beetroot bentonite benzoate benzoic benzoyl benzyl bergamot besan betacarotene
    betaine betanin bha bht bicarbonate bilberry biotin bisglycinate bison bisulfate bitartrate bixin blackcurrant
    boar bok bonnet borage borlotti bourbon boysenberry brandy brisket broccoli broccolini bromate bromelain
    brussel buckthorn buckwheat burdock buttercup butterhead butternut butylhydroquinone cabernet cacao caffeine
    calamansi calcium calendula camomile camu candelilla cane cannellini canola cantaloupe canthaxanthin caper
    capric caprylic capsanthin capsicum caraway carbon carbonate carboxymethyl carboxymethylcellulose cardamom
    cardamon cardoon carmine carmoisine carnauba carnitine carob carom carotenal carotene carotenoid carrageenan
    carrageenin cassava cassia catalase catnip catsup cauliflower cayenne cellulase cellulose chaga chamomile
    champagne chana chanterelle charcoal chard chardonnay chayote cherimoya chervil chia chickpea chicory chipotle
    chive chlorella chloride chlorophyll chlorophyllin choi cholecalciferol choline choy chromium chrysanthemum
    chymosin cider cilantro citrate citric citrulline citrus clementine cloudberry clove clover cmc cobalamin
    cochineal coconut coenzyme cognac collagen collard copper copra cordyceps coriander cornflour cornflower
    cornmeal cornstarch cottonseed courgette cranberry creatine cremini cress crimini croscarmellose cumin cupric
    curcumin curdlan currant cyanocobalamin cyclamate cyclodextrin cysteine daikon dal damson dandelion datem
    dextrin dextrose dha diacetate diacetyl dicalcium diglyceride dihydrogen dill dillweed dimagnesium dimethyl
    dimethylpolysiloxane dioxide diphosphate dipotassium disodium distarch dragonfruit duck dulse durian echinacea
    edta eggplant elderberry elderflower eleuthero elk endive enoki epazote ergocalciferol erythorbate erythorbic
    erythritol erythrosine escarole ethanol ethoxyquin ethyl ethylenediaminetetraacetate ethylvanillin eucalyptus
    faba fava feijoa fennel fenugreek ferric ferrocyanide ferrous flax flaxseed fluoride folacin folate folic
    fonio frisee fructooligosaccharide fructose fumarate fumaric galactooligosaccharide galangal gallate gammon
    garbanzo gardenia garlic gelatin gelatine gellan gentian gherkin gin ginkgo glucan glucanase glucoamylase
    glucomannan gluconate gluconic glucono glucose glucuronolactone glutamate glutamic glutamine glyceride
    glycerin glycerine glycerol glyceryl glycinate glycine glycol glycoside gochugaru goji goldenberry goose
    gooseberry gourd grapeseed greengage guajillo guanabana guanylate guar guarana guava guayusa habanero hawthorn
    hemicellulase hemp hempseed hesperidin hexametaphosphate hibiscus hing histidine hominy honeybush honeydew hop
    horseradish hpmc huckleberry huito hydrochloric hydrochloride hydrogen hydroxide hydroxyanisole hydroxypropyl
    hydroxytoluene hypromellose hyssop iceberg inchi inosinate inositol inulin invertase iodate iodide iodine iron
    isobutyrate isoleucine isomalt isomaltooligosaccharide isomaltulose jackfruit jaggery jalapeno jasmine jeera
    jicama jowar jujube juniper kalonji kaniwa karaya kelp kiwi kiwifruit kohlrabi kombu kombucha konjac kumquat
    lactase lactate lactic lactitol lactone lactylate lactylic lanolin lard lauryl lavender laver lecithin leek
    lemongrass leucine licorice linden lingonberry linseed lipase liquorice loganberry longan lotus lovage lucuma
    lutein lychee lycopene lysine maca mace madeira magnesium maitake maize malate malic maltitol maltodextrin
    maltol maltose manganese mangosteen manioc mannitol maple maqui margarine marigold marionberry marjoram
    marsala masa matcha mate mct melatonin menthol merlot mesclun metaphosphate methi methionine methyl
    methylcellulose methylcobalamin methylparaben mica microgreen millet mirin mizuna mogroside molasses molybdate
    molybdenum monocalcium monoglyceride monohydrate monohydrochloride mononitrate monooleate monophosphate
    monopotassium monosodium monostearate moong morel moringa msg mulberry mung muscovado mutton mycoprotein
    myrtle natamycin nectarine neotame nettle niacin niacinamide nicotinamide nicotinic nigari nigella nisin
    nitrate nitrite nitrogen nitrous norbixin nori nutmeg okra oleate oligofructose oligosaccharide orthophosphate
    osmanthus oxidase oxide palm palmitate palmolein pandan pantothenate pantothenic papain paraffin parsley
    parsnip pasilla passionflower passionfruit pea pectin pectinase pentasodium peppermint pepperoncini pepsin
    peptidase perilla peroxide persimmon petrolatum pgpr pheasant phenylalanine phosphate phospholipase phosphoric
    phosphorus phylloquinone physalis phytase phytonadione picolinate pimento pinot pitaya plantain poblano
    polenta polydextrose polyethylene polyglycerol polyglycitol polyphosphate polyricinoleate polysorbate
    polyvinyl pomegranate pomelo ponceau popcorn poppy poppyseed porcini portabella portobello potassium poultry
    povidone proline propionate propionic propyl propylene propylparaben protease prune prussiate psyllium
    pullulan purslane pyridoxine pyrophosphate quail quercetin quillaia quillaja quince quinine quinoa rabbit
    radicchio ragi rambutan rapeseed rapini rebaudioside redcurrant reishi rennet resveratrol retinol retinyl
    rhodiola rhubarb ribeye riboflavin ribonucleotide ribose rocket romaine rooibos rose rosehip rosemary rosin
    rum rutabaga rutin saccharin safflower saffron sage sago sake salsify samphire sarsaparilla sassafras satsuma
    sauerkraut sauterne sauvignon savory scallion schisandra seasalt selenate selenite selenium serine serrano
    shallot shea shellac sherry shiitake shiso shitake silica silicate silicoaluminate silicon simethicone
    skullcap soda sodium sorbate sorbic sorbitan sorbitol sorghum sorrel soursop spearmint spirulina ssl stearate
    stearic stearin stearoyl sterol stevia steviol stevioside succinate succinic sucralose sucrose suet sugar
    sugarcane sulfate sulphate sultana sumac sunchoke sunflower swede sweetcorn syrup tagatose talc tallow
    tamarind tangelo tangerine tannic tapioca tara taro tarragon tartaric tartrate tartrazine tatsoi taurine tbhq
    teff tequila tetraphosphate tetrasodium thaumatin theanine thiamin thiamine threonine thyme tigernut titanium
    tocopherol tocopheryl tomatillo toor tragacanth transglutaminase treacle trehalose triacetin tricalcium
    triethyl triglyceride triphosphate tripolyphosphate tripotassium trisodium tristearate tryptophan tulsi
    tumeric turkey turmeric turnip tyrosine ubiquinone urad valerian valine vanillin veal vegetable veggie venison
    verbena vermouth vinegar vodka wakame wasabi water watercress watermelon whiskey whisky wintergreen wombok
    xanthan xanthum xylanase xylitol xylose yacon yam yarrow yeast yerba yuca yucca yuzu zeaxanthin zein zinc
    zinfandel zucchini`,
  descriptors: `a aberdeen about absorbic accordance acetylated acid acidic acidified acidifier acidifying acidity acidophilus
    acidulant acorn actiregularis activated active actual add added adding addition additional additionally
    additive adjust adobo advice aestivum africa african after against agaricus aged agent agglomerated
    agricultural agriculture aid air alalunga alaska alaskan albacares aleppo algal alkali alkalised alkalized all
    allergen allergic allergy alliance allura alpha also always amber america american amino among amount amp an
    ancient and angus anhydrous animal animalis another anti antibiotic anticake anticaking antifoam antifoaming
    antimicrobial antioxidant any apo applewood approx approximately arabic arabica arborio are argentina
    argentinian aril aroma artesian artificial artificially artisan as asia asian aspergillus assorted assortment
    at atlantic attached australia australian autolysed autolyzed average b baby bacillus bacteria bacterial
    bacterium bag bake baked baker baking balance ball balm balsamic bar barbadensis barbecue bark barn base based
    basted batch bb bbq be bead because bee beech been before being belgian bell belly below bengal beta better
    between beverage bi bifidobacterium bifidum bifidus big billion binder bioengineered bioflavonoid birch bird
    bisporus bit bite bitter bittersweet black blackened blackeye blackeyed blackstrap blanched bleach bleached
    bleaching blend blended blond blood blossom blue boiled bold boletus bolognese bone boneless borealis both
    bottled bouillon bovine braised bramley brand brazil break breakfast breast bred breve brewed brewing bright
    brilliant brine brined britain british broad brominated broth brown browned browning brussel bud buffalo
    buffer buffered buffering bulb bulgaricus bulking burger burgundy burnt burrito but butt button butylated by c
    cage cajun caking california camellia can canada canadian candied candy cane canned cannot capital capsule
    caramel caramelised caramelized carbohydrate carbonated carbonation carboxy carefully carnitas carrier casei
    casing caster castor caught caution cell celtic center centre cereal cerevisiae certain certified ceylon cfu
    chai chain chalcogramma chalcogrammus char chargrilled charred chef chelate chelated chemical chewing chill
    chilled china chinese chip choc choco chocolate chocolatey chopped chorizo chuck chunk chunked chutney
    cinnamic cl clarified clarify clarifying classic clear clotted clouding club clumping clupea cluster co
    coagulans coagulant coarse coated coating cob cocktail cola colada cold coldpressed colombia colombian color
    colorant colored coloring colour coloured colouring com combination come commercially common complex component
    compote compound compressed conc concentrate concentrated concord condensed conditioner cone confection
    confectionary confectioner confectionery confetti consist consistency consisting constituent contain
    containing content control cooked cooking cooled core cored cornish cottage cotton could coulis country
    covered cow cracked creamed creaming creamy cremoris creole crinkle crisp crisped crispness crispy crumb
    crumble crumbled crunch crunchy crush crushed crust crystal crystalline crystallised crystallization
    crystallized cube cubed cultivated culture cultured cup cured curing curl curry custom cut d dark day
    deactivated deboned decaffeinated decorated decoration deep defatted defoamer defoaming degermed degerminated
    degreased dehulled dehusked dehydrated deionized delbrueckii delicious delta demerara deodorized dependent
    depending derivative derived desiccated dessert destemmed deveined di diacetylactis dibasic dice diced diester
    diet dietarily dietary diluted dip dipped discoloration dish dispersing distillate distilled dl do does
    domestic dop double dough dragon drained dressing dried drink drinking dripping drizzle drop drumstick dry due
    during dusted dusting dutch dutched dye e each earl eastern eat eco ecuador edible edodes edulis either elbow
    electrolyte elemental else emulsified emulsifier emulsifying emulsion encapsulated enchilada encrasicolus
    energy english engraulis enhance enhancer enriched enrichment enrobed ensure enzyme equivalent erucic
    especially espresso essence essential ester esterified ethoxylated eu euchema europe european euthynnus
    evaporated every ewe except expeller expressed extend extender extra extract extracted extractive extruded eye
    eyed f fair fairtrade falafel fancy farm farmed farming fat fatfree fatty fcf fd fed feed fermentation
    fermented fiber fibre field fiery filled filler fillet filling filter filtered filtration fine finely finest
    finished fire firm firming firmness first five flake flaked flash flat flavor flavored flavoring flavour
    flavoured flavouring flesh floret florida floss flow flowering flowing fluffy fluid foam foaming following
    fondant food for formed fortified found four fraction fractionated fractioned france frank free freeze french
    fresh freshly freshness freudenreichii fried from frosted frosting frozen fructo fruit fry full fully fungal
    fungus g gadus gamma garam garden garnish garnished gas gasifier gasseri gbi ge gel gelatinized gelling gem
    general genetically genoa gently germ germany gf giant giblet gizzard glace glaze glazed glazing glutinous gm
    gmo goat gold golden good gorbuscha gourmet grade grain granular granulated granule grass grated grating gravy
    great greater greece greek green grey grill grilled grit ground group grown gt guacamole guarantee guaranteed
    gum gummy h had halal half halved halves hand handle handled handling hard hardwood harengus harissa harvested
    has hatch have hawaiian hazard hcl heart heat heavy heirloom help helveticus hen herb herbal hexameta hi
    hickory high highlighted highly himalayan hip hispanica hock hog homemade homestyle homogenised homogenized
    hormone hot house how however hull hulled humectant husk hydrated hydro hydrogenated hydrolysate hydrolysed
    hydrolysis hydrolyzed hydroxylated i ice icing idaho identical if igp ii iii imitation imported improve
    improver in inactive include included including india indian indonesia infantis information infused infusion
    ingredient inhibit inhibitor ins insignificant insoluble inspired instant instantized interesterified into
    invert inverted iodised iodized ireland irish irradiated is iso isolate isolated isomalto it italian italy its
    iu iv ivory j jam japan japanese jar jelly jerusalem joint josh juice juicy julienne jumbo just k kaffir
    kalamata katsuwonus keep kernal kernel keta ketchup kettle key kg kibbled kidney kiln kimchi king kit koji
    korean kosher l lac lactis lacto lactobacillus lactococcus lake large layer layered lb leaf lean least
    leavened leavening leaves leg leicester lemonade lemony lentinus less letter leuconostoc life light lightly
    like lima limed link lipolyzed liqueur liquid liquor listed lite litopenaeus live liver loaf local locust loin
    lollo long longum low lowfat lt machinery macrocephalus madagascar made main mainly maintain make making
    malpighia manufacture manufactured manufacturing many marinade marinara marinated marked marmalade marrowfat
    marshmallow marzano masala mash mashed mass matter mature matured max maximum may mcg meal meat meatball
    mechanically medallion mediterranean medium medley melanosporum melt melted merluccius mesquite mexican mexico
    mg micellar micro microbial microcrystalline micronized microwave mid middle mild milled min mince minced
    mineral mini minimally minimum minute mix mixed mixture ml mocha mochi modena modified moist moisture mold
    molded monk mono monobasic monounsaturated monster month montmorency moose more morhua most mother mould
    mountain msc mtcc much multi multigrain must mykiss mytilus n nacho napa natural naturally nature navy nbsp
    nectar negligible nerka neutral never new nib nibbed nixtamalized no non nonfat nonhydrogenated nonpareil nor
    north northern not note nothing nte nugget nutrient nutritional nutritive o oak occasional occasionally
    occurring of officinale officinalis often og oil old oleic olein oleoresin oligo omega on once oncorhynchus
    one only or org organic organically origin original oryzae osmosis ostreatus other our out outdoor oven over
    oxidation oz p pacific pack packaging packed packet pak panax pancetta pandalus paracasei parboiled parfait
    parfried part partial partially partly passata passion paste pasteurised pasteurized pasture pattie patty pdo
    pearl pearled pearlescent peel peeled pekoe pelamis penaeus penicillium people pepperoni peptide per percent
    percentage perfect peri permitted peru peruvian petal petite pgi ph phenylketonuric picked pickle pickled
    pickling pico piece pigeon pilau pilchardus pine pink pinto piri pit pitted plain plant plantarum plantation
    please pleurotus plum plus poached pocket pod pollachius pollen poly polyphenol polyunsaturated pop popped
    porcine port portion possible pot pouch powder powdered power ppm pre prebiotic preblanched prebrowned
    precipitated precooked prefried pregelatinized premium premix preparation prepared present preservation
    preservative preserve preserved pressed presweetened prevent prior probiotic process processed processing
    produced product promote propellant propionibacterium proprietary prosciutto protect protected protection
    protein provide puff puffed pulled pulp pulverized punch pure puree pureed purified purple purpose q quality
    quartered quick quorn quot r ragu rainbow rainforest raised raising ranch range raw rbgh rbst ready real
    reared reb rebaudiana recipe reconstituted red reduce reduced reducing refined refinery reformed refried
    reggiano regular regulator rehydrated release relish remain removed rendered replacement replacer resin
    resistant responsible responsibly result retain retard retention reuteri reverse rhamnosus rib ribbon riced
    rich rind ring ringens rinsed ripe ripened ripeness ripening ripple roast roasted robusta rock rogan roll
    rolled roma root roqueforti rossa rosso round royal rspo rub rubbed ruby russet rustic s saccharomyces sacha
    sachet safe salad salami salar salivarius salsa salted salvia sambal same san sanding sandwich sap sativa
    sativum saturated sauce sausage sauteed savory savoury savoy scomber scombrus scored scotch scottish scrambled
    sea sealed seared season seasonal seasoned seasoning second section seed seeded seedless segment select
    selected semi semisweet separated separation sequestrant set shade shaped sharp shaved shaving sheep sheet
    shelf shell shelled shoot short shortening shoulder shredded shredding sichuan sicilian sieved sifted
    signature significant similar simmered simply since sinensis single sirloin skim skimmed skin skinless slice
    sliced slippery slivered slow small smashed smoke smoked smokehouse smokey smoking smoky smooth smoothie snack
    snap snout snow soaked soft softened softener softness solid soluble solution some sometimes sorbet soup sour
    source sourced soured south southern southwest sp spain spanish sparkling spear special speck spice spiced
    spicy spirit splenda split spoilage spoiling spp spray spread spring sprinkle sprout sprouted squeezed
    sriracha stabilised stabiliser stability stabilized stabilizer stabilizing stalk standard standardized star
    starch starter statement steak steam steamed steel stem stemmed sterilized stewed stick sticking stir stirred
    stock stone stoneground straight strain strained strap straw streaky strength streptococcus string strip
    strong stuffed style subsp substance substitute subtilis such sufferer sufficient sugared sugary suitable
    summer sun sundried sunset super superior supplement surface sushi suspending sustainable sustainably sweet
    sweetened sweetener sweetening sweetness swirl swiss synthetic t table tack taco tail tandoori tango tangy
    tart tartness taste tasty tempered tender tenderized tenderizer tenderloin tenderness tennessee tertiary tetra
    texture textured thai thailand than that thawed the their then theragra there thermophilus these thick
    thickened thickener thickening thigh thin this those three through thunnus tikka tip tm to toasted tocotrienol
    too top topical topped topping tortilla torula tossed total totally trace track trade traded traditional trans
    treated treatment tri tribasic trim trimmed trimming tripe triple tripoly trivial tropical true tuber
    turbinado turkish turtle tuscan twist two type typical typically u ug uk ultra ultrafiltered unblanched
    unbleached unbromated uncolored uncooked uncured under underlined unenriched unfiltered unflavored unflavoured
    unfortified unhulled unhydrogenated unmodified unpasteurised unpasteurized unpeeled unprocessed unrefined
    unripened unroasted unsalted unsaturated unseasoned unshelled unsmoked unsulfured unsulphured unsweetened
    until untreated unwaxed up us usa use used using utz v vacuum valley vannamei variegate variety various vary
    varying veg vegan vegetable vegetarian vera very vi vietnam vinaigrette vine virens virgin virginia vit vital
    vitamin vulgaris w warm warning was washed wax waxy we wedge weed weight well were western when where which
    while whipped whipping white whiteness whitening whole wholegrain wholemeal whose wild will wiltshire wing
    winter wisconsin with within without wood worm would wrap wrapped wrapper x y yellow you young your yukon z
    zealand zero zest zesty`,
};

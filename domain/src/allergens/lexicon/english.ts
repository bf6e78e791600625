import type {LanguageLexicon} from './languageLexicon';

export const ENGLISH_LEXICON: LanguageLexicon = {
  listPlurals: word => [
    `${word}s`,
    word.replace(/([^aeiou])y$/, '$1ies').replace(/([ioxz]|ss|[cs]h)$/, '$1es'),
  ],
  staples: `acid acidity alkali annatto antioxidant apple artificial ascorbic benzoate bicarbonate calcium canola
    caramel carbonate carnauba carrot cellulose chicken chloride chocolate cinnamon citrate citric cocoa coconut
    color colour concentrate corn culture dehydrated dextrose dioxide disodium dried emulsifier enriched enzyme
    extract flavor flavoring flavour flavouring folic fructose garlic gelatin ginger glucose glycerin guar gum
    hydrogenated ingredient inulin invert iodate iodide iron juice lactic leavening lecithin lemon maltodextrin
    modified mononitrate natural niacin oil olive onion orange organic palm paprika parsley pectin pepper
    phosphate potassium potato powder preservative protein raisin rapeseed reduced regulator riboflavin rice salt
    silicon sodium sorbate spice starch sucrose sugar sunflower syrup tapioca thiamin thiamine tomato turmeric
    vanilla vegetable vinegar virgin vitamin water xanthan yeast`,
  ingredients: `abietate acacia acai acerola acesulfame acesulphame acetate acetic acetylcysteine acetyltartaric
    achiote adipate adipic aduki advantame adzuki agar agave ajwain alanine alcohol aldehyde alfalfa algae algin
    alginate alginic allium allspice allulose aloe alpinia alum aluminate aluminium aluminosilicate aluminum
    amaranth ambarella amchur amla ammonia ammonium amomum amylase amylopectin anatto ancho angelica angostura
    anise aniseed anisette annato annatto anthocyanin apocarotenal apple applesauce apricot aqua aquafaba arabica
    arabinogalactan arachidonic arame arbutus argan arginate arginine aronia arrowroot artichoke arugula
    asafoetida ascorbate ascorbic ascorbyl ashwagandha asparagus aspartame aspartate aspartic aspergillopepsin
    astaxanthin astragalus aubergine avocado azodicarbonamide azuki babycorn bacon bacopa bajra bamboo banana
    baobab barberry basil basmati bay bayleaf bean bearberry beef beeswax beet beetroot bentonite benzaldehyde
    benzoate benzoic benzoyl benzyl berberine bergamot berry besan betacarotene betaine betalain betanin betel bha
    bht bicarbonate bilberry biotin bisglycinate bison bisulfate bisulphate bitartrate bitterleaf bittermelon
    bixin blackberry blackcap blackcurrant bladderwrack blueberry boar bok bologna bonnet borage borate borlotti
    borojo boron boswellia bourbon boysenberry brandy breast brisket broccoli broccolini bromate bromelain bromide
    brussel buckthorn buckwheat burdock butane buttercup butterhead butternut butyl butylhydroquinone butyrate
    cabbage cabernet cacao cactus caffeine caigua calamansi calamondin calcium calendula callaloo camelina
    camomile camu candelilla cane cannellini canola cantaloupe canthaxanthin caper caperberry capicola capric
    caprylate caprylic capsaicin capsanthin capsicum caraway carbamide carbon carbonate carboxymethyl
    carboxymethylcellulose cardamom cardamon cardoon caribou carmine carminic carmoisine carnauba carnitine
    carnosine carob carom carotenal carotene carotenoid carrageenan carrageenin carrot cascabel cascara cassava
    cassia catalase catechin catnip catsup cauliflower cayenne cellulase cellulose celosia celtuce chablis chaga
    chamomile champagne chana chanterelle charcoal chard chardonnay chayote cherimoya cherry chervil chia chianti
    chicken chickory chickpea chickweed chicle chicory chile chili chilli chilly chipotle chive chlorella chloride
    chlorite chlorofluorocarbon chlorophyll chlorophyllin choi chokeberry cholecalciferol choline chondrus choy
    chromium chrysanthemum chymosin cichorium cider cilantro cinchona cinnamaldehyde cinnamon citicoline citral
    citrate citric citron citronella citrulline citrus cleavers clementine cloudberry clove clover cmc cobalamin
    coca cochineal cocoa cocona coconut cocoyam coenzyme coffee coffeeberry cognac cohosh collagen collard comfrey
    copper copra cordyceps coriander corn cornflour cornflower cornmeal cornstarch cottonseed courgette crabapple
    cranberry creatine cremini cress crimini croscarmellose crospovidone csl cucumber culantro cumin cummin cupric
    cupuacu curcumin curdlan currant cyanocobalamin cyclamate cyclodextrin cysteine cystine daal dahl daikon dal
    damiana damson dandelion dasheen date datem dehydroacetate dewberry dextran dextrin dextrose dha dhal
    diacetate diacetyl diacetyltartaric diammonium dicalcium dicarbonate diglyceride dihydrate dihydrochloride
    dihydrogen dill dillweed dimagnesium dimethicone dimethyl dimethylpolysiloxane dioctyl dioxide diphosphate
    dipotassium disaccharide disodium distarch docosahexaenoic dragonfruit duck dulse durian echinacea eddoe edta
    eggplant eicosapentaenoic elder elderberry elderflower eleuthero elk emu endive enoki epa epazote epimedium
    ergocalciferol erythorbate erythorbic erythorbin erythritol erythrosine escarole ethanol ethoxyquin ethyl
    ethylcellulose ethylenediaminetetraacetate ethylmaltol ethylvanillin eucalyptus faba fatback fava feijoa
    fennel fenugreek ferric ferrocyanide ferrous feverfew fiddlehead fig flavonoid flax flaxseed flower fluoride
    folacin folate folic fonio formate formic frisee fructan fructooligosaccharide fructose fuki fumarate fumaric
    galactooligosaccharide galactose galanga galangal gallate gammon garbanzo garcinia gardenia garlic gelatin
    gelatine gellan gentian geraniol geranium gherkin gin ginger ginkgo ginseng glucan glucanase glucoamylase
    glucomannan gluconate gluconic glucono gluconodelta glucose glucosidase glucuronolactone glutamate glutamic
    glutamine glutathione glyceride glycerin glycerine glycerol glycerophosphate glyceryl glycinate glycine glycol
    glycoside glycyrrhizin gobo gochugaru goji goldenberry goose gooseberry goosefat gotu gourd grape grapefruit
    grapeseed greengage guajillo guanabana guanylate guar guarana guava guayusa habanero hackberry ham haskap
    hawthorn heliotropine hemicellulase hemp hempseed hesperidin hexacyanoferrate hexametaphosphate hexane hfcs
    hibiscus hing histidine hominy honey honeybush honeydew honeysuckle hop horehound horseradish horsetail hpmc
    huckleberry huito hyaluronate hyaluronic hydrochloric hydrochloride hydrogen hydroquinone hydroxide
    hydroxyanisole hydroxyethylcellulose hydroxypropyl hydroxypropylcellulose hydroxypropylmethylcellulose
    hydroxytoluene hypochlorite hypromellose hyssop iceberg inchi indigotine inosinate inositol inulin invertase
    iodate iodide iodine iron isoascorbate isoascorbic isobutane isobutyrate isoglucose isoleucine isomalt
    isomaltooligosaccharide isomaltulose jaboticaba jaca jackfruit jaggery jalapeno jasmine jeera jicama
    jostaberry jowar jujube juniper kabocha kaempferia kakadu kale kalium kalonji kangaroo kaniwa kaolin karaya
    kava kelp kesar kewra kielbasa kikurage kinnow kirsch kiwi kiwifruit kohlrabi kokum kombu kombucha konjac
    kudzu kukicha kumquat kuzu lactase lactate lactic lactitol lactoester lactone lactylate lactylic lakanto lamb
    lanolin lard lauric lauryl lavender laver leaf leaves lecithin leek lemon lemongrass lentil lettuce leucine
    levulose licorice lignan lime limoncello limonene linden lingonberry linoleic linolenic linseed lipase
    liquorice lithothamnium loganberry longan loquat lotus lovage lucuma lulo lutein lychee lycopene lye lysine
    lysolecithin maca mace madeira magnesium maitake maize makrut malanga malate malic mallow maltitol
    maltodextrin maltodextrose maltol maltooligosaccharide maltose mamaki mamey mandarin manganese mangetout mango
    mangosteen manioc mannitol manuka maple maqui margarine marigold marionberry marjoram marrow marsala marula
    masa mastic matcha mate matpe mct meadowsweet mealworm melatonin melon menaquinone menthol merlot mesclun
    metaphosphate methi methionine methyl methylcellulose methylcobalamin methylfolate methylparaben
    methylsulfonylmethane mica microgreen millet mint mirin mitsuba mizuna mogroside molasses molybdate molybdenum
    monkfruit monoammonium monocalcium monodiglyceride monoglutamate monoglyceride monohydrate monohydrochloride
    monolaurate mononitrate monooleate monophosphate monopotassium monopropylene monosodium monostearate monoxide
    moong morel moringa msg msm mulberry mullein mung mungbean muscadine muscat muscovado mushroom mutton
    mycoprotein myristic myrtle naranjilla nasturtium natamycin nduja nectarine neem neotame nettle niacin
    niacinamide nicotinamide nicotinic nigari nigella nisin nitrate nitrite nitrogen nitrous noni nopal nopales
    norbixin nori nucleotide nutmeg octenyl okra oleate oligofructose oligosaccharide olive onion oolong orange
    oregano origanum orris orthophosphate orthophosphoric oryza osmanthus ostrich oxidase oxide oxtail palm
    palmitate palmitic palmolein pandan pantothenate pantothenic papain papaya paprica paprika paraffin parsley
    parsnip partridge pasilla passionflower passionfruit pawpaw pea peach pear pectin pectinase pentahydrate
    pentapotassium pentasodium peony pepita peppadew pepper peppercorn peppermint pepperoncini pepsin peptidase
    pequin perilla peroxide persimmon petrolatum pgpr pheasant phenylalanine phosphate phosphatide phospholipase
    phosphoric phosphorus phylloquinone physalis phytase phytomenadione phytonadione picolinate pimento pimiento
    pineapple pinot piperine piquillo pitahaya pitaya plantain plum poblano polenta polyacrylate polydextrose
    polydimethylsiloxane polyethylene polyglycerol polyglycitol polyol polyoxyethylene polyphosphate
    polyricinoleate polyricinoleic polysaccharide polysorbate polyvinyl polyvinylpyrrolidone pomegranate pomelo
    pomerac ponceau ponderosa popcorn poppy poppyseed porcini pork portabella portobello potassium potato poultry
    povidone proline propane propanoate propionate propionic propyl propylene propylparaben protease prune
    prussiate psyllium pteroylmonoglutamic pullulan pumpkin purslane pyridoxal pyridoxine pyrophosphate quail
    quandong quercetin quillaia quillaja quince quinine quinoa rabbit rabe radicchio radish ragi raisin rambutan
    ramp ramson rapeseed rapini raspberry rebaudioside rebiana redcurrant reishi rennet resveratrol retinol
    retinyl rhodiola rhubarb ribeye riboflavin ribonucleotide ribose rice robusta rocket romaine rooibos rose
    rosebud rosehip rosemary rosewater rosin rowan rowanberry rum rutabaga rutin saccharin safflower saffron sage
    sago sake salal salame salba salsify salt saltpeter saltpetre samphire sapodilla saponaria sapote sarsaparilla
    saskatoon sassafras satsuma sauerkraut sauterne sauvignon saviseed savory scallion schisandra seabean
    seabuckthorn seasalt seaweed selenate selenite selenium selenomethionine senna senposai serine serrano
    sesquicarbonate shallot shatavari shea shellac sherry shiitake shiso shitake silica silicate silicoaluminate
    silicon siloxane simethicone skullcap sloe soda sodium sorbate sorbic sorbitan sorbitol sorbose sorghum sorrel
    soursop spearmint spikenard spinach spirulina squash ssl stachyose stanol stearate stearic stearin stearine
    stearoyl stearyl sterol stevia steviol stevioside stpp strawberry sucanat succinate succinic sucralose
    sucromalt sucrose sudachi suet sugar sugarcane sulfate sulfosuccinate sulfuric sulphate sultana sumac sunchoke
    sunflower swede sweetcorn sweetpotato syrup tabasco tagatose talc tallow tamarind tangelo tangerine tannic
    tannin tapioca tara taro tarragon tartaric tartrate tartrazine tatsoi taurine tayberry tbhq tcp tea teff
    tejocote tepary tequila tetraphosphate tetrapotassium tetrasodium thaumatin theanine theobromine thiamin
    thiamine thigh thiosulfate thistle threonine thyme thymus tigernut tilia titanium tocopherol tocopheryl
    tomatillo tomato toor tragacanth transglutaminase treacle trehalose triacetin tricalcium triethyl triglyceride
    trimagnesium triphala triphosphate tripolyphosphate tripotassium trisodium tristearate truffle tryptophan
    tsaoko tulsi tumeric turkey turmeric turnip tyrosine ube ubiquinol ubiquinone ume umeboshi urad urid valerian
    valine vanadium vanilla vanillin veal vegetable veggie venison verbena verjuice vermouth vinegar vodka wakame
    wasabi water watercress watermelon wattleseed whiskey whisky wildberry wine wintergreen wolfberry wombok
    wormwood xanthan xanthum xylanase xylitol xylose yacon yam yarrow yaupon yeast yerba youngberry yuca yucca
    yumberry yuzu zeaxanthin zedoary zein zinc zinfandel zucchini`,
  classes: `acid acidifier acidity acidophilus acidulant additive agent allergen anticaking antifoam antioxidant
    aroma aromatic baking bifidobacteria bifidobacterium bifidus blue boletus bouillon brine broth bulgaricus
    caramel carbonation carrageen casing chocolate chorizo coagulant color coloring colour colouring concentrate
    condiment conditioner cotton culture curry dye else emulsifier enzyme espresso essence extract extractive fat
    ferment fiber fibre flavor flavoring flavour flavouring fruit glaze gmo green gum harissa herb humectant
    illipe ingredient invert juice ketchup koji lactobacillus lactococcus leavening leuconostoc liquor liver love
    masala meat mesquite mineral nutrient oil oleoresin passata penicillium pepperoni pickle pollen port powder
    preservative probiotic processed propellant provitamin puree red salami sausage seasoning shortening smoke
    solid spice splenda stabiliser stabilizer starch starter stock sweetener thermophilus thickener vegan
    vegetarian vit vitamin wax yellow`,
  descriptors: `a aberdeen about above abruzzo absolutely absorb absorbent absorber absorbic abv accent accordance
    according aceto acetyl acetylated achieve acidic acidified acidifying acidulated acorn acre across acting
    actiregularis activated active activity actual actually add added adding addition additional additionally
    adhesion adhesive adirondack adjust adjusted adjuster adjustment adobo advanced adverse advice aerated affect
    afghan africa african after against agaricus age aged agglomerated aging agricultural agriculture aid air airy
    alabama alaea alaska alaskan albion alcoholic alcoholised alder alderwood aleppo algal algarve alkali alkaline
    alkalised alkalized all allergic allergy alliance allura almost alone along alpha alphonso already also
    alternative always amalfi amarena amazon amazonian amber ambrosia america american amfissa amidated amino
    amish among amontillado amorphous amount amp an anaheim analysis anasazi ancient and andalusian andean
    andouille anglesey angus anhydrous animal animalis anjou annuum another anti antibiotic anticake anticlumping
    antifoaming antimicrobial antimycotic antistick antisticking any apo apollo appear appearance applewood
    applied apply appropriate approved approx approximately apulian aquaresin aqueous arabian arabic arabica
    aragon arbequina arbol arborio ardennes are area argentina argentine argentinian aril arizona arkansas
    aromatized around arrabbiata arrabiata artesian artificial artificially artisan artisanal as ash asia asian
    aspera aspergillus assam assist assorted assortment assure assured at atacama ataulfo atlantic attached
    attention australia australian austria austrian authentic authorised authorized autolysed autolyzate autolyzed
    autumn autumnal availability average avoid azores b baby bacchus bacillus back bacteria bacterial bacterium
    bag bake baked baker bakery balance balanced balinese balkan ball balm balsamic bar barbadensis barbados
    barbecue barbeque barhi barista bark barn barolo barrel bartlett base based basic basis basque basted basting
    batch bath bavarian bb bbq be bead bear beaten beautiful because become bee beech beechwood beefsteak been
    before being belgian belgium belize bell belly below beluga beneficial benefit bengal bengali berbere bergeron
    berio berkshire best beta better between beverage beyond bhut bhutanese bi bifido bifidum big billion bind
    binder binding bing bioavailable biodynamic bioengineered biofermented bioflavonoid biological biotechnology
    biovar birch bird birthday biryani bisporus bit bite bitter bitterness bittersweet black blackened blackening
    blackeye blackeyed blackstrap blade blanched blast bleach bleached bleaching blend blended blending blenheim
    blistered block blond blonde blood bloom blossom boil boiled boiling bold bolivia bolivian bolognese bonded
    bone boneless boost booster borealis borettane borneo bosc boston botanical both botija bottle bottled bottom
    bound bouquet bovine bowl braeburn bragg braised braising bramble bramley branch branched brand brassica
    bratwurst brazil brazilian breadfruit break breakfast bred breed breton breve brevis brew brewed brewing brick
    bright brilliant brined brining britain british brittany broad broiled broiler broken bromated brominated
    brown browned browning brownulated bruschetta brushed brussel bubble bud buffalo buffer buffered buffering
    bulb bulgaria bulgarian bulgaris bulk bulking bumped bunch bunny burger burgundian burgundy burnt burst but
    butcher butt butterflied butterfly button butylated by c cage cajun caking calabria calabrian calamata
    calcareum california californian calimyrna calorie calves camargue cambodia camellia campari can canada
    canadian candidum candied candy candying cane canned canning cannot cap capital capped capsule cara
    caramelised caramelized caramelizing carb carbo carbohydrate carbonated carbonic carboxy care carefully
    caribbean carignan carnaroli carnitas carolina carrier carton carved cascade case casei casserole
    castelvetrano caster castilian castor catalan catalyst caught cause caustic caution cave cavendish cedar cell
    cellar celtic center central centre ceremonial cerevisiae cerignola certain certification certified ceylon cfu
    chai chain change chantenay char characteristic charbroiled chargrill chargrilled charm charred cheek chef
    chelate chelated chemical cherrywood chesapeake cheshire chewing chewy chick chickenless chilaca children
    chilean chill chilled chimichurri china chinese chioggia chip chipped choc choco chocolatey chocolaty choice
    choking cholesterol chop chopped chosen christmas chuck chunk chunked chunky churned chutney cinnamic
    cinnamomum circle cl clarified clarify clarifying clarity class classic claw clean cleaned clear cling
    clingstone closed clotted cloud clouding cloudy club clump clumping cluster co coagulans coarse coarsely coast
    coastal coated coating cob cocktail cocos coffea coin cola colada cold coldpressed colloidal colombia
    colombian colorado colorant colored colorful colourant coloured com combination combined come comice
    commercial commercially comminute comminuted common complete complex compliance compliant component composed
    composition compote compound compressed conc concentrated concentration concord condensed conditioning cone
    confection confectionary confectioner confectionery conference confetti confit conjugated connective
    conservative conserve considered consist consistency consisting constituent consume consumed consumption
    contain container containing content continental control controlled conventional converted cook cooked cooking
    cool cooled cooler cooling coral coratina core cored corned cornish cornwall corsican cortland cos costa
    cotswold cottage cotto could coulis country couverture cover covered covering coverture cow cox cracked
    crackle crackling craft crafted creamed creamery creaming creamy create creek cremoris creole cretan crete
    crinkle criollo cripps crisp crisped crispies crispness crispy crop crumbled crumbly crunch crunchy crush
    crushed crusted crystal crystalline crystallisation crystallised crystallization crystallized crystallizing
    cuban cubanelle cube cubed cuisine culinary cultivated cultivation cultured culturing cumberland cumbrian cup
    cupana curcuma cure cured curing curl curly current custom customer cut cutlet cypriot cyprus d daily dakota
    danish danone darjeeling dark dash datterini day deacidified deactivated dealcoholized debittered deboned
    decaf decaffeinated decolorized decorated decorating decoration decorative decorette decorticated deep
    defatted defoamer defoaming defrosted degermed degerminated deglet degreased degummed dehulled dehusked
    dehydrated dehydration deionised deionized delbrueckii deli delicata delicate delicately delicious delight
    delta deluxe demerara demineralised demineralized denmark denotes dense deodorised deodorized deoiled
    dependent depending deproteinized derivative derived desalted deseeded desi desiccated design dessert
    dessicated destemmed detoxified deveined devon dew di diacetylactis diafiltered diamond diastatic dibasic dice
    diced diester diet dietarily dietary difference different digestible digestion digestive dilute diluted dinner
    dip dipped dipping direct disc discoloration discolouration dish disk dispense dispersant dispersed dispersing
    dispersion dissolved dissolving distillate distillation distilled dl do does dog domestic dominican doneness
    dop dorset double dragee dragon drained dressed dressing dried drink drinking dripping drizzle drizzled drop
    drum drumstick dry drying dual due during duroc dusky dust dusted dusting dutch dutched e each ear earl early
    earth earthy east easter eastern easy eat eating ec eco ecuador ecuadorian eden edge edible edodes edulis
    effect egypt egyptian eight either elbow electrolyte electrolytic element elemental elephant elixir elstar
    empeltre empire emulsified emulsify emulsifying emulsion encapsulated encased enchilada end energy engineered
    england english enhance enhanced enhancement enhancer enhancing enjoy enough enriched enriching enrichment
    enrobed enrobing ensure entire entirely environmentally envy enzymatic enzymatically enzymic equivalent erucic
    especially essential essex estate ester esterified ethical ethically ethiopia ethiopian ethoxylated eu euchema
    eucheuma europaea europe european evaporated evaporation even evenly ever every everything ewe exceed
    excellent except excess exclusively exotic expanded expelled expeller expressed extend extender exterior extra
    extracted extraction extruded extrusion eye eyed f fair fairtrade fajita falafel family famous fancy farm
    farmed farmer farmhouse farming fashioned fast fatfree fatty favorite favourite fcf fd feather fed feed feet
    fermentation fermented fermenting fermentum festive few field fiery fiesta fiji filippo fill filled filler
    fillet filling film filter filtered filtration final fine finely finest finger fingerling finish finished
    finishing finland finnish fire fired firm firming firmness first five fizzy flake flaked flaky flame flank
    flanken flash flat flavedo flavorant flavored flavorful flavourant flavoured fleck flesh flint florentine
    floret florida floss flow flowering flowing fluffy fluid flushed foam foaming fodder foliage following fondant
    food foodstuff for foraged forastero forbidden forest form formed forming formula formulated fortification
    fortified fortify found four foxtail fraction fractionated fractioned fragment fragrance fragrant france frank
    frankfurter frantoio free freestone freeze freezing french frenched fresh freshly freshness fresno
    freudenreichii fried friendly from frost frosted frosting frozen fructo fruited fruiting fruity fry frying
    fuji full fully functional fungal fungi fungus g gaeta gala gallo gamma ganoderma garam garden garnish
    garnished gas gasifier gasseri gathered gb gbi ge gel gelatinised gelatinized gelling gem general generous
    genetically genoa genoese genovese gentle gently genuine georgia germ german germany germinated gewurztraminer
    gf ghana ghanaian ghost giant giblet giffoni gizzard glace glacial glass glazed glazing glitter gloss glossy
    gloucestershire gluco glutinous glycyrrhiza gm goat gold golden good goodness gordal gourmet grade gradually
    grain grainy gram granatum granny granular granulated granulation granule grass grassfed grated grating
    gravenstein gravy gray grazed grease great greater greatest greece greek grenache grey grill grilled grind
    grinding grit groat grosvenorii ground group grove grower growing grown growth gt guacamole guarantee
    guaranteed guatemala guatemalan guerande guinea gulf gummy gunpowder h hachiya had halal half halkidiki halved
    halves hamburger hampshire hand handcrafted handful handle handled handling handmade handpicked hard hardened
    hardwood harmless harvest harvested has hash hass hatch have hawaii hawaiian hazard hcl head health healthy
    heart hearth hearty heat heated heather heating heavy hebridean heirloom help helveticus hen heptahydrate
    herbal hereford herefordshire heritage hexameta hi hickory high higher highest highland highlighted highly
    hill himalaya himalayan hint hip hispanica hock hog hojiblanca hokkaido holland hollow holy home homegrown
    homemade homestyle homogenised homogenized honduran honduras honest honeycomb honeycrisp honeyed hoop hopped
    hormone hot hothouse hour house how however hsing hudson hull hulled humanely hundred hungarian hungary husk
    husked hybrid hydrated hydrating hydration hydro hydrocolloid hydrogenated hydrolysate hydrolysed hydrolysis
    hydrolyzed hydroponic hydrous hydroxylated i iberian iberico ibiza ice iced iceland icelandic icing idaho
    identical identity if igp ii iii illinois imitation immature immune impart imperial important imported improve
    improved improvement improver improving in inactivated inactive inca inch incl include included including
    inclusion increase india indian indiana indica indicated indicates indicum indigo indonesia indonesian inert
    infantis info information infused infusion inhibit inhibiting inhibitor injected inner inoculated ins inside
    insignificant insoluble inspired instant instantized intact integrity intense intensity interesterified
    intestine into intolerance intolerant inverted iodinated iodised iodized ionic iowa iran iranian ireland irish
    irradiated is island isle iso isolate isolated isomalto israel israeli it italian italy item its itself iu iv
    ivory j jacket jacobsen jaffa jalfrezi jalisco jam jamaica jamaican japan japanese japonica japonicus jar
    jasmin java jazz jellied jelly jerk jerky jersey jerusalem jewel joint jolokia jonagold jonathan josh juiced
    juicy julienne julienned jumbo just k kaffir kalahari kalamata kalamon kampot kansas kashmiri kebab keep
    keeping keitt kennebec kent kentish kentucky kenya kenyan kept kerala kernal kernel kettle key kg kibbled
    kidney kiln kind king kingdom kit knuckle kona korea korean korintje koroneiki kosher l laboratory lac
    lacinato lacquer lacticaseibacillus lactiplantibacillus lactis lacto lady lake lampong land lane lanka lapsang
    large larger lasting late later layer layered lb leafy lean least leaven leavened leavener lebanese leccino
    leg lemonade lemony lentinula lentinus less lesser letter level lid liege life lifestyle lifting light lighter
    lightly ligurian like lilac lily lima limeade limed limestone limit limited lincolnshire line lined lining
    link lion lipolyzed liquefied liqueur liquid liquified listed lite little live living loaded loaf local
    locally lock locust loin lolla lollipop lollo lolly long longa longum louisiana lovingly low lower lowfat
    lowland lt lubricant lucidum lucques lump lung luster lustre luteus lyles lyophilized macedonian macerated
    machinery madagascan madagascar made madras magic magnatum mahogany main maine mainly maintain maintaining
    majority make making malabar malawi malay malaysia malaysian malbec maldon mallorca malpighia maltese mane
    mangifera manufacture manufactured manufacturing many manzanilla manzanillo maraschino marble marbled
    margarita marinade marinara marinated marinating marion maris marked market marmalade marrowfat marshmallow
    maryland marzano mash mashed masking mass master matchstick material matrix matter mature matured maturing max
    maximum may mayan mays mcg mcintosh meadow meal meatball meatless meaty mechanically medallion mediterranean
    medium medjool medley melanosporum mellow melt melted melting member mendocino mentha metallic method methoxyl
    mex mexican mexico meyer mg micellar michigan micro microalgae microbial microbiological microcrystalline
    microencapsulated microfiltered microflora microground micron micronized micronutrient microorganism microwave
    mid middle milano mild milder mildly milled milling mills min mince minced mineralized mini miniature minimal
    minimally minimise minimize minimum minnesota minor minty minute mission mississippi missouri mist mix mixed
    mixing mixture ml mocha mochi modena modified modifier modify modifying moist moistened moisture mojave mojito
    molasse mold molded monk mono monobasic monoester monofloral monounsaturated monster montana month montmorency
    monukka moose moravian more morello morita morning moroccan morocco morsel moss most mostly mother mould
    mountain mouthfeel mozambique msc mtcc much mulled mulling multi multicolor multicolored multiple murray musa
    muscle mushy must n nacho naked nantes napa napoli nappa nashville national native natural naturally nature
    naturel navarra navel navy nbsp near nearly nebraska necessary neck nectar needed needle negligible nepal
    nestle netherlands neutral neutralizer neutralizing nevada never new newfoundland niagara nib nibbed nicaragua
    nicaraguan nicoise nigerian nigrum nilgiri nine nitrogenated nixtamalized no noble nocellara non nonalcoholic
    noncaloric nondairy nondiastatic nonfat nongmo nonhydrogenated nonnutritive nonorganic nonpareil nonstick noor
    nor norfolk normal normally normandy north northern northwest norway norwegian not note nothing nourishing
    nova nte nucifera nugget nutraceutical nutritional nutritious nutritive nz o oak obtained occasional
    occasionally occur occuring occurring ocean odor odourless of offal officinale officinalis often og ohio
    okanagan okinawan oklahoma old olea oleic oleifera olein oleo oleracea oligo oligosporus omega on once one
    only ontario opacifier open optimal optimum optional or orchard ordinary oregon org organic organically
    oriental origin original originally orleans oryzae osmosis ostreatus other ounce our out outdoor outer outside
    oval ovata oven over overnight own oxidant oxidation oxidised oxidized oxidizing oxygen oz ozonated ozone p
    pacific pack packaged packaging packed packet packing padron pak pakistan pakistani palatability pale paleo
    panama panax pancetta panela paper papua paracasei paraguay paraguayan parbaked parboiled parcooked pareve
    parfried part partial partially particle partly parve passion passover paste pastel pasteurisation pasteurised
    pasteurization pasteurized pastrami pasture pastured patagonian patch patented pattie patty paullinia pdo peak
    pearl pearled pearlescent pearlized pebble pectic peel peeled peeling pekoe pellet pembrokeshire pennsylvania
    people peppered peppery peptide per percent percentage perfect perfectly performance peri permitted persia
    persian peru peruvian pesticide petal petite pgi ph phenylketonuric philippine philippines picante picholine
    pick picked pickled pickling picnic pico picual piece piedmont pig pigeon pigment pilaf pilau pinch pine
    pinhead pink pinto piper pippin piquant piquante piri pit pitted pitting place plain plank plant plantago
    plantarum plantation planting plate platensis platinum please pleurotus plum plump plumped plus poached pocket
    pod poland polish polished polishing poly polyphenol polyunsaturated pomace pomodoro ponkan pop popped popping
    porcine porterhouse portion portioned portugal portuguese possible possibly postbiotic pot potable potent
    potential potted pouch pound powdered power ppm pre prebiotic preblanched prebrowned precipitated precook
    precooked predominantly prefermented prefried pregelatinised pregelatinized pregelled premium premix premixed
    preparation prepare prepared prepped presence present preservation preserve preserved preserving presoaked
    press pressed pressing pressure presweetened prevent prevented preventing prevention previously prewashed
    prickly primarily primary prime prior process processing processor produce produced producer product
    production profile project prolong promote promoting proof proper property propionibacterium proportion
    proprietary prosciutto protect protectant protected protecting protection protective protein proteolytic proud
    provencal provence provide providing puff puffed puglia pulled pulp pulpy pulse pulverised pulverized punch
    pungent punica pure pureed purification purified purity purple purpose purpurea purse puy q quaker quality
    quantity quart quarter quartered quebec queen queensland quick quot r ragu rain rainbow rainforest rainier
    raised raising rancidity range rapid rare rasher ratatouille ratio raw rbd rbgh rbst reaction ready real
    really reared reb rebalanced rebaudiana recipe recombined reconstituted reconstitution recovered redistilled
    redmond redskin reduce reduced reduces reducing reduction refined refiner refinery refining reformed
    refreshing refried refrigerated regenerative region regional regular regulate regulating regulator rehydrated
    reinforced rejuvenating relative release releasing relecithinated relish remain remainder remaining removed
    rendered renewable rennetless replace replacement replacer required reserve residual residue resin resinous
    resistant responsible responsibly rest restaurant restore restored result retain retained retaining retard
    retarder retention reuteri reverse rhamnosus rhizome rhizopus rib ribbon riblet rica rican riced rich richness
    ricola ridged rind ring rinsed ripe ripened ripeness ripening ripple rising river roast roasted roaster
    roasting robust robusta rock rocky rogan roll rolled roma roman romania root rope roqueforti rossa rosso
    rotisserie rough roughly round royal rspca rspo rub rubbed rubus ruby rump runner runny russet russian rustic
    rwanda rwandan s sabdariffa sac saccharomyces sacha sachet safe safety saigon salad salivarius salsa salted
    salting salty salvia same san sanded sanding sandwich sangiovese santa sap sardinian sativa sativum saturated
    sauce saucy saute sauteed savory savoury savoy scalded scent scented scoop scorching scored scorpion scotch
    scottish scratch scratchings sea sealed sealing seared season seasonal seasonally seasoned seawater second
    secret section sector seed seeded seedless seedling segment seine select selected selection selectively self
    semi semidried semisoft semisweet sencha separate separated separately separation sequestering sequestrant
    sequin serbia serbian serve served serving set setting settling seven seville shade shake shank shao shape
    shaped sharp shaved shaving sheen sheep sheet shelf shell shelled shermanii shine shiny shiraz shishito
    shoestring shoot short shot shoulder shred shredded shredding shropshire shucked siberian sichuan sicilian
    sicily side sieved sifted signature significant signifies silken silky silver silverside silverskin similar
    simmer simmered simple simply since sinensis single sirloin site siu six size sized skewer skim skimmed skin
    skinless skinned skinny skirt slaw slice sliced slightly slippery sliver slivered slow slowly slurry small
    smaller smashed smith smoked smokehouse smokey smoking smoky smooth smoothie smoothness snack snacking snap
    snf snipped snout snow soaked soaking soft softened softener softening softgel softness soil solar sold
    solubility soluble solution solvent some somerset sometimes somewhat sonoma soppressata sopressata sorbet
    sorrento sorted souchong soup sour source sourced soured souring sourness south southern southwest
    southwestern sp spain spanish spare sparerib sparkle sparkling spear special speciality specially specialty
    species specific speck speckled spectrum spent spiced spicy spiral spiralized spirit splash split spoilage
    spoiling spoon spore spp spray sprayed spread spreadable sprig spring sprinkle sprinkled sprout sprouted spun
    square squeeze squeezed sri sriracha stabilise stabilised stabilising stability stabilization stabilize
    stabilized stabilizing stable stage stale staling stalk standard standardised standardized star starbucks
    starchy state statement steak steam steamed steaming steel steeped steeping stem stemmed sterile sterilised
    sterilized stew stewed stewing stick sticking sticky still stinging stir stirred stomach stone stonebaked
    stoned stoneground straight strain strained strand strap straw streaky strength strengthener streptococci
    streptococcus string strip stripe striped strong strongly structure stuffed stuffer style styrian subarea
    subsp subspecies substance substitute substrate subtilis subtle succinylated succulent such sufferer
    sufficient suffolk sugared sugarless sugary suillus suitable sultanina sum sumatra sumatran summer sun
    sundried sunny sunripened sunset sunshine super superfine superfood superfruit superior supersweet supplement
    supplemented supply support supreme surface sushi suspending suspension sussex sustain sustainable sustainably
    sustained sweden swedish sweet sweeten sweetened sweetening sweetest sweetly sweetness swimming swirl swirled
    swiss switzerland synthetic syrah syrian syrupy szechuan t table tablet tack taco taggiasca tahiti tahitian
    tail taiwan taiwanese tamed tango tangy tanzania tanzanian tart tartness tasmanian taste tasting tasty tbsp
    teaspoon technology tellicherry temperature tempered tempranillo ten tender tenderised tenderized tenderizer
    tenderizing tenderloin tenderness tenderstem tennessee tert tertiary tested tetra tex texas textural texture
    textured texturized texturizer texturizing thai thailand than that thawed the their them then theobroma there
    therefore thereof thermally thermized these thick thicken thickened thickening thicker thickly thickness thin
    thinly this thompson thoroughly those thread three through tibetan tidbit time tinted tiny tip tm to toasted
    tocotrienol together toll toned tongue tonic too top topical topped topping torn torula toscano tossed total
    totally touch trace track trade traded traditional traditionally trans treated treatment trebbiano tri
    tribasic tricolor trim trimmed trimming trinidad trinitario tripe triple tripoly trivial tropical true truly
    tsp tube tuber tumbled tunisia tunisian turbinado turkish turkiye turtle tuscan tuscany twice twig twist
    twisted two type typical typically u ug uganda ugandan uk ukraine ukrainian ultimate ultra ultrafiltered
    ultrapasteurized umami umbrian unaltered unblanched unbleached unbromated uncoated uncolored uncooked uncured
    under underlined undiluted unenriched unfermented unfiltered unflavored unflavoured unfortified unhulled
    unhydrogenated uniform unique united unmodified unpasteurised unpasteurized unpeeled unpitted unpolished
    unpreserved unprocessed unrefined unripe unripened unroasted unsalted unsaturated unseasoned unshelled
    unsmoked unsprayed unsulfited unsulfured unsulphured unsweet unsweetened until untreated unwashed unwaxed up
    upon upright uruguay uruguayan us usa usda use used using usually utah utz uzbek v vaccinium vacuum valencia
    valley value vapor vapour variable variation varied variegate varietal variety various vary varying veg
    vegetal velvet venezuela venezuelan vera veracruz verde verified vermont very vi vibrant victoria vidalia
    vietnam vietnamese village vinaigrette vine vinifera vintage viognier virens virgin virginia viscosity vital
    vitis volatile volcanic volume vostizza vulgaris w wagyu walbaum wales walla warm warning was wash washed
    washington watery waxy way we wedge weed weight well welsh were west western wetting wheel when where which
    while whip whipped whipping white whitener whiteness whitening whole wholegrain wholesome whose wide wild
    wildcrafted wildfarmed wildflower wildharvested will williams wilted wiltshire windsor winemaking winesap wing
    winter wisconsin with within without wok wood woodland woodsmoke world worm would wrapped x y yakima year
    yield yirgacheffe york yorkshire you young your yucatan yukon yunnan z zambian zante zanzibar zea zealand zero
    zest zesty zingiber zone`,
};

import type {LanguageLexicon} from './languageLexicon';

export const ENGLISH_LEXICON: LanguageLexicon = {
  varietyPosition: 'before',
  listPlurals: word => [
    `${word}s`,
    word.replace(/([^aeiou])y$/, '$1ies').replace(/([ioxz]|ss|[cs]h)$/, '$1es'),
  ],
  wholeFoods: `almond apple apricot artichoke asparagus avocado bacon banana basil bean beef beet berry blackberry
    blueberry cabbage cactus carrot cheese cherry chicken chile chili chilli cinnamon cocoa coffee corn cranberry
    cucumber date eggplant fig flower ginger ginseng grape grapefruit ham honey kale lamb lemon lentil lettuce
    lime mackerel mandarin mango melon mint mushroom nectarine olive onion orange oregano papaya paprika pea peach
    pear pepper peppercorn pineapple plum pork potato pumpkin quinoa radish raisin raspberry rice salmon salt
    seaweed shrimp spinach squash strawberry tea tomato truffle tuna turkey vanilla vinegar wine yam`,
  ingredients: `acacia acai acerola acesulfame acesulphame acetate acetic acetylcysteine achiote adipate adipic
    advantame adzuki agar agave ajwain alanine alcohol aldehyde alfalfa algae algin alginate allium allspice
    allulose aloe alpinia alum aluminate aluminium aluminosilicate aluminum amaranth ambarella amchur amla ammonia
    ammonium amylase amylopectin anatto ancho angelica anise aniseed anisette annato annatto anthocyanin
    apocarotenal applesauce aquafaba arabica arabinogalactan arachidonic arame argan arginine aronia arrowroot
    arugula asafoetida ascorbate ascorbic ascorbyl ashwagandha aspartame aspartate aspartic aspergillopepsin
    astaxanthin astragalus aubergine azodicarbonamide azuki babycorn bacon bacopa bajra bamboo baobab barberry
    basmati bay bayleaf bean bearberry beeswax beetroot bentonite benzaldehyde benzoate benzoic benzoyl benzyl
    berberine bergamot besan betacarotene betaine betalain betanin betel bha bht bicarbonate bilberry biotin
    bisglycinate bison bisulfate bitartrate bittermelon bixin blackcap blackcurrant bladderwrack boar bok bonnet
    borage borate borlotti boron boswellia bourbon boysenberry brandy breast brisket broccoli broccolini bromate
    bromelain bromide brussel buckthorn buckwheat burdock butane buttercup butterhead butternut butyl
    butylhydroquinone butyrate cabernet cacao caffeine calamansi calamondin calcium calendula callaloo camelina
    camomile camu candelilla cane cannellini canola cantaloupe canthaxanthin caper capicola capric caprylate
    caprylic capsaicin capsanthin capsicum caraway carbamide carbon carbonate carboxymethyl carboxymethylcellulose
    cardamom cardamon cardoon carmine carmoisine carnauba carnitine carnosine carob carom carotenal carotene
    carotenoid carrageenan carrageenin cascabel cassava cassia catalase catechin catnip catsup cauliflower cayenne
    cellulase cellulose celtuce chaga chamomile champagne chana chanterelle charcoal chard chardonnay chayote
    cherimoya chervil chia chickpea chickweed chicle chicory chipotle chive chlorella chloride chlorite
    chlorophyll chlorophyllin choi chokeberry cholecalciferol choline chondrus choy chromium chrysanthemum
    chymosin cichorium cider cilantro cinchona cinnamaldehyde citicoline citral citrate citric citron citronella
    citrulline citrus cleavers clementine cloudberry clove clover cmc cobalamin cochineal coconut cocoyam coenzyme
    cognac cohosh collagen collard comfrey copper copra cordyceps coriander cornflour cornflower cornmeal
    cornstarch cottonseed courgette crabapple cranberry creatine cremini cress crimini croscarmellose cumin cupric
    cupuacu curcumin curdlan currant cyanocobalamin cyclamate cyclodextrin cysteine cystine daikon dal damiana
    damson dandelion datem dewberry dextran dextrin dextrose dha dhal diacetate diacetyl diammonium dicalcium
    dicarbonate diglyceride dihydrate dihydrochloride dihydrogen dill dillweed dimagnesium dimethicone dimethyl
    dimethylpolysiloxane dioxide diphosphate dipotassium disaccharide disodium distarch docosahexaenoic
    dragonfruit duck dulse durian echinacea edta eggplant eicosapentaenoic elderberry elderflower eleuthero elk
    endive enoki epa epazote ergocalciferol erythorbate erythorbic erythorbin erythritol erythrosine escarole
    ethanol ethoxyquin ethyl ethylcellulose ethylenediaminetetraacetate ethylmaltol ethylvanillin eucalyptus faba
    fava feijoa fennel fenugreek ferric ferrocyanide ferrous feverfew fiddlehead flavonoid flax flaxseed fluoride
    folacin folate folic fonio formate formic frisee fructan fructooligosaccharide fructose fumarate fumaric
    galactooligosaccharide galactose galanga galangal gallate gammon garbanzo garcinia gardenia garlic gelatin
    gelatine gellan gentian geraniol geranium gherkin gin ginkgo glucan glucanase glucoamylase glucomannan
    gluconate gluconic glucono glucose glucosidase glucuronolactone glutamate glutamic glutamine glutathione
    glyceride glycerin glycerine glycerol glycerophosphate glyceryl glycinate glycine glycol glycoside
    glycyrrhizin gochugaru goji goldenberry goose gooseberry goosefat gourd grapeseed greengage guajillo guanabana
    guanylate guar guarana guava guayusa habanero hackberry hawthorn hemicellulase hemp hempseed hesperidin
    hexametaphosphate hibiscus hing histidine hominy honeybush honeydew honeysuckle hop horehound horseradish
    horsetail hpmc huckleberry huito hyaluronate hyaluronic hydrochloric hydrochloride hydrogen hydroquinone
    hydroxide hydroxyanisole hydroxyethylcellulose hydroxypropyl hydroxypropylcellulose
    hydroxypropylmethylcellulose hydroxytoluene hypochlorite hypromellose hyssop iceberg inchi indigotine
    inosinate inositol inulin invertase iodate iodide iodine iron isoascorbate isoascorbic isobutane isobutyrate
    isoglucose isoleucine isomalt isomaltooligosaccharide isomaltulose jaboticaba jackfruit jaggery jalapeno
    jasmine jeera jicama jostaberry jowar jujube juniper kabocha kalonji kaniwa kaolin karaya kelp kielbasa kirsch
    kiwi kiwifruit kohlrabi kokum kombu kombucha konjac kudzu kumquat kuzu lactase lactate lactic lactitol lactone
    lactylate lactylic lanolin lard lauric lauryl lavender laver leaf leaves lecithin leek lemongrass leucine
    levulose licorice lignan limoncello limonene linden lingonberry linoleic linolenic linseed lipase liquorice
    lithothamnium loganberry longan loquat lotus lovage lucuma lutein lychee lycopene lye lysine lysolecithin maca
    mace madeira magnesium maitake maize makrut malate malic mallow maltitol maltodextrin maltol maltose mamey
    manganese mangosteen manioc mannitol manuka maple maqui margarine marigold marionberry marjoram marrow marsala
    masa matcha mate mct meadowsweet melatonin menaquinone menthol merlot mesclun metaphosphate methi methionine
    methyl methylcellulose methylcobalamin methylfolate methylparaben methylsulfonylmethane mica microgreen millet
    mirin mizuna mogroside molasses molybdate molybdenum monkfruit monoammonium monocalcium monoglyceride
    monohydrate monohydrochloride monolaurate mononitrate monooleate monophosphate monopotassium monosodium
    monostearate monoxide moong morel moringa msg mulberry mullein mung muscadine muscat muscovado mutton
    mycoprotein myristic myrtle nasturtium natamycin nectarine neotame nettle niacin niacinamide nicotinamide
    nicotinic nigari nigella nisin nitrate nitrite nitrogen nitrous nopal nopales norbixin nori nutmeg octenyl
    okra oleate oligofructose oligosaccharide orris orthophosphate osmanthus oxidase oxide oxtail palm palmitate
    palmitic palmolein pandan pantothenate pantothenic papain paprica paraffin parsley parsnip partridge pasilla
    passionflower passionfruit pawpaw pea pectin pectinase pentahydrate pentapotassium pentasodium pepita
    peppermint pepperoncini pepsin peptidase perilla peroxide persimmon petrolatum pgpr pheasant phenylalanine
    phosphate phospholipase phosphoric phosphorus phylloquinone physalis phytase phytomenadione phytonadione
    picolinate pimento pimiento pinot piperine piquillo pitahaya pitaya plantain poblano polenta polydextrose
    polyethylene polyglycerol polyglycitol polyol polyphosphate polyricinoleate polyricinoleic polysorbate
    polyvinyl polyvinylpyrrolidone pomegranate pomelo ponceau ponderosa popcorn poppy poppyseed porcini portabella
    portobello potassium poultry povidone proline propane propanoate propionate propionic propyl propylene
    propylparaben protease prune prussiate psyllium pullulan purslane pyridoxal pyridoxine pyrophosphate quail
    quercetin quillaia quillaja quince quinine quinoa rabbit radicchio ragi rambutan ramp ramson rapeseed rapini
    rebaudioside rebiana redcurrant reishi rennet resveratrol retinol retinyl rhodiola rhubarb ribeye riboflavin
    ribonucleotide ribose robusta rocket romaine rooibos rose rosehip rosemary rosewater rosin rowan rowanberry
    rum rutabaga rutin saccharin safflower saffron sage sago sake salal salsify saltpeter saltpetre samphire
    sapodilla sarsaparilla saskatoon sassafras satsuma sauerkraut sauterne sauvignon saviseed savory scallion
    schisandra seabuckthorn seasalt selenate selenite selenium selenomethionine serine serrano sesquicarbonate
    shallot shea shellac sherry shiitake shiso shitake silica silicate silicoaluminate silicon simethicone
    skullcap sloe soda sodium sorbate sorbic sorbitan sorbitol sorbose sorghum sorrel soursop spearmint spikenard
    spirulina ssl stachyose stanol stearate stearic stearin stearoyl sterol stevia steviol stevioside stpp sucanat
    succinate succinic sucralose sucromalt sucrose suet sugar sugarcane sulfate sulfuric sulphate sultana sumac
    sunchoke sunflower swede sweetcorn sweetpotato syrup tabasco tagatose talc tallow tamarind tangelo tangerine
    tannic tannin tapioca tara taro tarragon tartaric tartrate tartrazine tatsoi taurine tayberry tbhq teff
    tequila tetraphosphate tetrapotassium tetrasodium thaumatin theanine theobromine thiamin thiamine thigh
    thistle threonine thyme tigernut tilia titanium tocopherol tocopheryl tomatillo toor tragacanth
    transglutaminase treacle trehalose triacetin tricalcium triethyl triglyceride trimagnesium triphosphate
    tripolyphosphate tripotassium trisodium tristearate tryptophan tulsi tumeric turkey turmeric turnip tyrosine
    ube ubiquinol ubiquinone urad valerian valine vanadium vanillin veal vegetable veggie venison verbena verjuice
    vermouth vinegar vodka wakame wasabi water watercress watermelon whiskey whisky wintergreen wolfberry wombok
    wormwood xanthan xanthum xylanase xylitol xylose yacon yam yarrow yaupon yeast yerba youngberry yuca yucca
    yuzu zeaxanthin zedoary zein zinc zinfandel zucchini`,
  descriptors: `a aberdeen about above absolutely absorb absorbent absorber absorbic accent accordance acetyl
    acetylated achieve acid acidic acidified acidifier acidifying acidity acidophilus acidulant acidulated acorn
    acre across actiregularis activated active actual actually add added adding addition additional additionally
    additive adhesion adhesive adjust adjusted adjuster adobo advanced advice aeglefinus aerated aestivum affect
    afghan africa african after against agaricus age aged agent agglomerated aging agricultural agriculture aid
    air airy alabama alalunga alaska alaskan albacares alcoholic alder alderwood aleppo algal alkali alkaline
    alkalised alkalized all allergen allergic allergy alliance allura almost alone along alpha alphonso already
    also alternative always amazon amazonian amber america american amidated amino among amorphous amount amp an
    anaheim ancient and andean andouille angus anhydrous animal animalis anjou annuum another anti antibiotic
    anticake anticaking anticlumping antifoam antifoaming antimicrobial antimycotic antioxidant antistick any apo
    appear appearance applewood applied apply appropriate approved approx approximately arabian arabic arabica
    arbol arborio are area argentina argentine argentinian aril arizona arkansas aroma aromatic aromatized around
    arrabbiata artesian artificial artificially artisan artisanal as ash asia asian aspera aspergillus assam
    assist assorted assortment assure assured at atlantic attached australia australian austria austrian authentic
    autolysed autolyzed autumn average b baby bacillus bacteria bacterial bacterium bag bake baked baker bakery
    baking balance balanced balinese ball balm balsamic bar barbadensis barbecue barista bark barn barrel bartlett
    base based basic basque basted basting batch bath bavarian bb bbq be bead bear beaten beautiful because become
    bee beech beechwood beefsteak been before being belgian belgium bell belly below beneficial benefit bengal
    berbere best beta better between beverage beyond bi bifidobacteria bifidobacterium bifidum bifidus big billion
    bind binder binding bing bioavailable biodynamic bioengineered biofermented bioflavonoid biological
    biotechnology birch bird birthday biryani bisporus bit bite bitter bitterness bittersweet black blackened
    blackening blackeye blackeyed blackstrap blade blanched blast bleach bleached bleaching blend blended blending
    blistered block blond blonde blood bloom blossom blue boil boiled boiling bold boletus bolivia bolivian
    bolognese bonded bone boneless boost booster borealis bosc boston botanical both bottle bottled bottom
    bouillon bound bouquet bovine bowl braeburn braised braising bramley branched brand brassica bratwurst brazil
    brazilian breadfruit break breakfast bred breed breve brevis brew brewed brewing brick bright brilliant brine
    brined brining britain british broad broiled broiler broken brominated broth brown browned browning bruschetta
    brushed brussel bubble bud buffalo buffer buffered buffering bulb bulgaria bulgarian bulgaricus bulk bulking
    bunch burger burgundy burnt burrito burst but butcher butt butterflied butterfly button butylated by c cage
    cajun caking calabrian calcareum california californian calimyrna calorie cambodia camellia can canada
    canadian candidum candied candy candying cane canned canning cannot cap capital capped capsule caramel
    caramelised caramelized caramelizing carbohydrate carbonated carbonation carbonic carboxy care carefully
    caribbean carnitas carolina carrageen carrier carton carved cascade casei casing casserole castelvetrano
    caster castor catalyst caught cause caustic caution cave cedar cell cellar celtic center central centre cereal
    ceremonial cerevisiae certain certification certified ceylon cfu chai chain chalcogramma chalcogrammus change
    char charbroiled chargrilled charm charred chef chelate chelated chemical cherrywood chewing chewy chickenless
    chilean chill chilled chimichurri china chinese chip chipped choc choco chocolate chocolatey chocolaty choice
    cholesterol chop chopped chorizo chosen christmas chuck chunk chunked chunky churned chutney cinnamic
    cinnamomum circle cl clarified clarify clarifying class classic claw clean cleaned clear cling clingstone
    closed clotted cloud clouding cloudy club clump clumping clupea cluster co coagulans coagulant coarse coarsely
    coast coastal coated coating cob cocktail cocos coffea coin cola colada cold coldpressed colias colloidal
    colombia colombian color colorado colorant colored colorful coloring colour colourant coloured colouring com
    combination combined come commercial commercially common complete complex component composed composition
    compote compound compressed conc concentrate concentrated concentration concord condensed condiment
    conditioner conditioning cone confection confectionary confectioner confectionery confetti confit connective
    conserve consist consistency consisting constituent consumption contain container containing content
    continental control controlled conventional converted cook cooked cooking cool cooled cooler cooling core
    cored corned cornish cos costa cottage cotton could coulis country couverture cover covered covering coverture
    cow cracked crackle crackling craft crafted creamed creamery creaming creamy create creek cremoris creole
    crinkle crisp crisped crispies crispness crispy crop crumb crumble crumbled crumbly crunch crunchy crush
    crushed crust crusted crystal crystalline crystallisation crystallised crystallization crystallized
    crystallizing cuban cube cubed cuisine culinary cultivated cultivation culture cultured culturing cup cupana
    curcuma cure cured curing curl curly current curry custom cut cutlet cypriot cyprus d daily dakota danish
    darjeeling dark dash day deacidified deactivated dealcoholized debittered deboned decaf decaffeinated
    decolorized decorated decorating decoration decorative decorette decorticated deep defatted defoamer defoaming
    defrosted degermed degerminated degreased degummed dehulled dehusked dehydrated dehydration deionised
    deionized delbrueckii deli delicate delicately delicious delight delta deluxe demerara demineralised
    demineralized denmark dense deodorised deodorized deoiled dependent depending deproteinized derivative derived
    desalted deseeded desiccated design dessert destemmed detoxified deveined devon dew di diacetylactis
    diafiltered diastatic dibasic dice diced diester diet dietarily dietary difference different digestible
    digestion digestive dilute diluted dinner dip dipped dipping direct disc discoloration discolouration dish
    disk dispersant dispersed dispersing dispersion dissolved dissolving distillate distillation distilled dl do
    does dog domestic dominican doneness dop double dough dragee dragon drained dressed dressing dried drink
    drinking dripping drizzle drizzled drop drum drumstick dry drying dual due during dusky dust dusted dusting
    dutch dutched dye e each ear earl early earth earthy east easter eastern easy eat eco ecuador ecuadorian edge
    edible edodes edulis effect egypt egyptian eight either elbow electrolyte electrolytic element elemental
    elephant elixir else emulsified emulsifier emulsify emulsifying emulsion encapsulated encased enchilada
    encrasicolus end energy england english engraulis enhance enhanced enhancement enhancer enhancing enjoy enough
    enriched enrichment enrobed enrobing ensure entire entirely enzymatic enzymatically enzyme enzymic equivalent
    erucic especially espresso essence essential estate ester esterified ethical ethically ethiopia ethiopian
    ethoxylated eu euchema europaea europe european euthynnus evaporated evaporation even evenly ever every
    everything ewe excellent except excess exclusively exotic expanded expelled expeller expressed extend extender
    exterior extra extract extracted extraction extractive extruded extrusion eye eyed f fair fairtrade fajita
    falafel family famous fancy farm farmed farmer farmhouse farming fashioned fast fat fatfree fatty favorite
    favourite fcf fd feather fed feed feet ferment fermentation fermented fermenting fermentum festive few fiber
    fibre field fiery fiesta fiji fill filled filler fillet filling film filter filtered filtration final fine
    finely finest finger finish finished finishing fire fired firm firming firmness first five fizzy flake flaked
    flaky flame flank flanken flash flat flavedo flavor flavorant flavored flavorful flavoring flavour flavourant
    flavoured flavouring fleck flesh flint florentine floret florida floss flow flowering flowing fluffy fluid
    foam foaming foliage following fondant food for foraged forest form formed forming formula formulated
    fortification fortified fortify found four fraction fractionated fractioned fragment fragrance fragrant france
    frank frankfurter free freestone freeze freezing french frenched fresh freshly freshness freudenreichii fried
    from frost frosted frosting frozen fructo fruit fruiting fruity fry frying fuji full fully functional fungal
    fungi fungus g gadus gala gallo gamma ganoderma garam garden garnish garnished gas gasifier gasseri gathered
    gbi ge gel gelatinised gelatinized gelling gem general generous genetically genoa gentle gently genuine
    georgia germ german germany gf ghana ghost giant giblet gizzard glace glass glaze glazed glazing glitter gloss
    glossy gluco glutinous glycyrrhiza gm gmo goat gold golden good goodness gorbuscha gourmet grade gradually
    grain grainy gram grana granatum granny granular granulated granulation granule grass grassfed grated grating
    gravy gray grazed grease great greater greece greek green grey grill grilled grind grinding grit groat
    grosvenorii ground group grove grower growing grown growth gt guacamole guarantee guaranteed guatemala
    guatemalan guinea gum gummy gunpowder h had halal half halved halves hamburger hand handcrafted handful handle
    handled handling handmade handpicked hard hardened hardwood harengus harissa harvest harvested has hash hass
    hatch have hawaii hawaiian hazard hcl head health healthy heart hearth hearty heat heated heating heavy
    heirloom help helveticus hen herb herbal heritage hexameta hi hickory high higher highest highland highlighted
    highly hill himalaya himalayan hint hip hispanica hock hog holland hollow holy home homegrown homemade
    homestyle homogenised homogenized honduras honest honeycomb honeycrisp honeyed hoop hormone hot hothouse hour
    house how however hull hulled humanely humectant hundred hungarian hungary husk husked hybrid hydrated
    hydrating hydration hydro hydrocolloid hydrogenated hydrolysate hydrolysed hydrolysis hydrolyzed hydroponic
    hydrous hydroxylated i iberian iberico ice iced iceland icelandic icing idaho identical identity if igp ii iii
    illinois imitation immature immune impart imperial imported improve improved improvement improver improving in
    inactivated inactive inch include included including inclusion increase india indian indica indicum indonesia
    indonesian inert infantis information infused infusion ingredient inhibit inhibiting inhibitor injected inner
    inoculated ins inside insignificant insoluble inspired instant instantized intact integrity intense intensity
    interesterified intestine into invert inverted iodinated iodised iodized ionic iowa iran iranian ireland irish
    irradiated is island isle iso isolate isolated isomalto israel israeli it italian italy item its itself iu iv
    ivory j jalfrezi jalisco jam jamaica jamaican japan japanese japonicus jar jasmin java jellied jelly jerk
    jerky jersey jerusalem jewel joint josh juice juiced juicy julienne julienned jumbo just k kaffir kalamata
    kansas kashmiri katsuwonus kebab keep keeping kentucky kenya kenyan kept kernal kernel keta ketchup kettle key
    kg kibbled kidney kiln kimchi kind king kisutch kit knuckle koji korea korean kosher l laboratory lac lacquer
    lacticaseibacillus lactiplantibacillus lactis lacto lactobacillus lactococcus lady lake land lane lanka large
    larger lasting late later layer layered lb leafy lean least leaven leavened leavening lebanese leg leicester
    lemonade lemony lentinula lentinus less lesser letter leuconostoc level lid life light lighter lightly like
    lilac lily lima limeade limed limestone limit limited lincolnshire line lined lining link lion lipolyzed
    liquefied liqueur liquid liquified liquor listed lite litopenaeus little live liver living loaded loaf local
    locally lock locust loin lollipop lollo lolly long longa longum louisiana love lovingly low lower lowfat
    lowland lt lubricant lucidum lump luster lustre luteus macerated machinery macrocephalus madagascar made
    madras magellanicus magic main maine mainly maintain maintaining majority make making malabar malay malaysia
    malaysian mallorca malpighia mane mangifera manufacture manufactured manufacturing many maraschino marble
    marbled margarita marinade marinara marinated marinating marked market marmalade marrowfat marshmallow marzano
    masala mash mashed masking mass massaman master matchstick material matrix matter mature matured maturing max
    maximum may mays mcg meadow meal meat meatball meatless meaty mechanically medallion mediterranean medium
    medjool medley melanogrammus melanosporum mellow melt melted melting member mentha merluccius mesquite
    metallic method mex mexican mexico meyer mg micellar michigan micro microalgae microbial microbiological
    microcrystalline microencapsulated microfiltered microground micron micronized micronutrient microorganism
    microwave mid middle milanese mild milder mildly milled milling min mince minced mineral mineralized mini
    miniature minimal minimally minimize minimum minnesota minor minty minute mission mist mix mixed mixing
    mixture ml mocha mochi modena modified modifier modifying moist moistened moisture mojito molasse mold molded
    monk mono monobasic monofloral monounsaturated monster montana month montmorency moose more morello morhua
    morning moroccan morocco morsel moss most mostly mother mould mountain mouthfeel msc mtcc much mulled mulling
    multi multicolor multicolored multigrain multiple musa muscle mushy must mykiss mytilus n nacho naked napa
    nashville national native natural naturally nature naturel navel navy nbsp near nearly nebraska necessary neck
    nectar needed needle negligible nepal nerka netherlands neutral neutralizer neutralizing never new nib nibbed
    nicaragua nicoise nigrum niloticus nine nitrogenated nixtamalized no noble non nonalcoholic noncaloric
    nondairy nonfat nongmo nonhydrogenated nonnutritive nonorganic nonpareil nonstick nor normal north northern
    norway norwegian not note nothing nourishing nova nte nucifera nugget nutraceutical nutrient nutritional
    nutritive o oak obtained occasional occasionally occur occurring ocean odor of offal officinale officinalis
    often og ohio oil okinawan old olea oleic oleifera olein oleoresin oleracea oligo omega on once oncorhynchus
    one only opacifier open optimal optimum optional or orchard ordinary oregon oreochromis org organic
    organically oriental origin original originally orleans oryzae osmosis ostreatus other ounce our out outdoor
    outer outside oval ovata oven over overnight own oxidant oxidation oxidized oxidizing oxygen oz ozonated ozone
    p pacific pack packaging packed packet pak pakistan palatability pale paleo panama panax pancetta pandalus
    panela paper papua paracasei paraguay parbaked parboiled parcooked pareve parfait parfried part partial
    partially particle partly passata passion paste pastel pasteurisation pasteurised pasteurization pasteurized
    pastrami pasture pastured patch patented pattie patty paullinia pdo peak pearl pearled pearlescent pearlized
    pebble peel peeled peeling pekoe pelamis pellet penaeus penicillium pennsylvania people peppered pepperoni
    peppery peptide per percent percentage perfect perfectly performance peri permitted persian peru peruvian
    pesticide petal petite pgi ph phenylketonuric philippine philippines picante picholine pick picked pickle
    pickled pickling picnic pico piece pig pigeon pigment pilaf pilau pilchardus pinch pine pinhead pink pinto
    piper piquant piquante piri pit pitted pitting placopecten plain plank plant plantago plantarum plantation
    plate platensis platinum please pleurotus plum plump plumped plus poached pocket pod poland polish polished
    polishing pollachius pollen poly polyphenol polyunsaturated pomace pomodoro pop popped popping porcine port
    porterhouse portion portioned portugal portuguese possible possibly postbiotic pot potable potent potted pouch
    pound powder powdered power ppm pre prebiotic preblanched prebrowned precipitated precook precooked
    predominantly predust predusted prefermented prefried pregelatinised pregelatinized pregelled premium premix
    premixed preparation prepare prepared prepped presence present preservation preservative preserve preserved
    preserving presoaked press pressed pressing pressure presweetened prevent prevented preventing prevention
    previously prewashed prickly primarily primary prime prior probiotic process processed processing processor
    produced product production profile prolong promote promoting proof propellant proper property
    propionibacterium proportion proprietary prosciutto protect protectant protected protecting protection
    protective protein provencal provence provide providing provitamin puff puffed pulled pulp pulpy pulse
    pulverised pulverized punch pungent punica pure puree pureed purification purified purity purple purpose
    purpurea q quality quantity quart quarter quartered quick quorn quot r ragu rain rainbow rainforest rainier
    raised raising ranch rancidity range rapid rare rasher ratatouille ratio raw rbd rbgh rbst ready real really
    reared reb rebalanced rebaudiana recipe recombined reconstituted reconstitution recovered red redskin reduce
    reduced reduces reducing reduction refined refinery reformed refreshing refried refrigerated regenerative
    reggiano region regional regular regulate regulating regulator rehydrated reinforced rejuvenating release
    releasing relecithinated relish remain remainder remaining removed rendered renewable replace replacement
    replacer required reserve residual residue resin resinous resistant responsible responsibly rest restaurant
    restore restored result retain retained retaining retard retarder retention reuteri reverse rhamnosus rib
    ribbon riblet rica rican riced rich richness ridged rind ring ringens rinsed ripe ripened ripeness ripening
    ripple rising river roast roasted roaster roasting robust robusta rock rocky rogan roll rolled roma roman
    romania root rope roqueforti rossa rosso rotisserie rough roughly round royal rspo rub rubbed rubus ruby rump
    runner runny russet russian rustic s sac saccharomyces sacha sachet safe safety saigon salad salami salar
    salivarius salsa salted salting salty salvia sambal same san sanded sanding sandwich santa sap sativa sativum
    saturated sauce saucy sausage saute sauteed savory savoury savoy scalded scalloped scent scented scomber
    scombrus scoop scored scotch scottish scrambled scratch sea sealed sealing seared season seasonal seasoned
    seasoning seawater second secret section seed seeded seedless seedling segment select selected selection
    selectively semi semidried semisweet sencha separated separately separation sequestering sequestrant sequin
    serbia serve served serving set setting seven seville shade shake shank shape shaped sharp shaved shaving
    sheen sheep sheet shelf shell shelled sherbet shine shiny shoestring shoot short shortening shot shoulder
    shred shredded shredding shucked sichuan sicilian sicily side sieved sifted signature significant signifies
    silken silky silver silverside silverskin similar simmer simmered simple simply since sinensis single sirloin
    site six size sized skewer skim skimmed skin skinless skinned skinny skirt slaw slice sliced slightly slippery
    sliver slivered slow slowly slurry small smaller smashed smoke smoked smokehouse smokey smoking smoky smooth
    smoothie snack snacking snap snipped snout snow soaked soaking soft softened softener softening softness soil
    sojae solar sold solid solubility soluble solution solvent some somerset sometimes somewhat sonoma soppressata
    sopressata sorbet sorted soup sour source sourced soured souring south southern southwest southwestern sp
    spain spanish spare sparerib sparkle sparkling spear special speciality specially specialty species specific
    speck speckled spectrum spent spice spiced spicy spiral spiralized spirit splash splenda split spoilage
    spoiling spoon spore spp sprattus spray sprayed spread spreadable sprig spring sprinkle sprinkled sprout
    sprouted spun square squeeze squeezed sri sriracha stabilise stabilised stabiliser stabilising stability
    stabilization stabilize stabilized stabilizer stabilizing stable stage stale staling stalk standard
    standardised standardized star starch starchy starter state statement steak steam steamed steaming steel
    steeped steeping stem stemmed sterile sterilised sterilized stew stewed stewing stick sticking sticky still
    stir stirred stock stone stoned stoneground straight strain strained strand strap straw streaky strength
    streptococci streptococcus string strip stripe striped strong structure stuffed stuffer style subsp subspecies
    substance substitute substrate subtilis subtle succulent such sufferer sufficient sugared sugarless sugary
    suillus suitable sumatra sumatran summer sun sundried sunny sunripened sunset sunshine super superfine
    superfood superfruit superior supplement supply support supreme surface sushi suspending suspension sustain
    sustainable sustainably sustained sweden swedish sweet sweeten sweetened sweetener sweetening sweetest sweetly
    sweetness swirl swirled swiss synthetic syrupy szechuan t table tablet tack taco tahitian tail taiwan tamed
    tandoori tango tangy tanzania tart tartness tasmanian taste tasty teaspoon technology temperature tempered ten
    tender tenderised tenderized tenderizer tenderizing tenderloin tenderness tenderstem tennessee tert tertiary
    tested tetra tex texas textural texture textured texturized texturizer texturizing thai thailand than that
    thawed the their them then theobroma theragra there thereof thermally thermized thermophilus these thick
    thicken thickened thickener thickening thickly thickness thin thinly this thompson thoroughly those thread
    three through thunnus tidbit tikka time tinted tiny tip tm to toasted tocotrienol together tongue tonic too
    top topical topped topping torn tortilla torula toscano tossed total totally touch trace track trade traded
    traditional traditionally trans treated treatment tri tribasic tricolor trim trimmed trimming tripe triple
    tripoly trivial tropical true truly tube tuber tumbled tunisia tunisian turbinado turkish turkiye turtle
    tuscan tuscany twice twig twist twisted two type typical typically u ug uganda ugandan uk ukraine ultimate
    ultra ultrafiltered ultrapasteurized umami unaltered unblanched unbleached unbromated uncoated uncolored
    uncooked uncured under underlined undiluted unenriched unfermented unfiltered unflavored unflavoured
    unfortified unhulled unhydrogenated uniform unique united unmodified unpasteurised unpasteurized unpeeled
    unpitted unpolished unpreserved unprocessed unrefined unripe unripened unroasted unsalted unsaturated
    unseasoned unshelled unsmoked unsprayed unsulfured unsulphured unsweet unsweetened until untreated unwashed
    unwaxed up upon uruguay us usa usda use used using usually utah utz v vaccinium vacuum valencia valley
    vannamei vapor vapour variable variation variegate varietal variety various vary varying veg vegan vegetal
    vegetarian velvet vera verde verified vermont very vi vibrant vidalia vietnam vietnamese village vinaigrette
    vine vinifera vintage virens virgin virginia viscosity vit vital vitamin vitis volatile volcanic volume
    vulgaris w wagyu wales warm warning was wash washed washington watery wax waxy way we wedge weed weight well
    welsh were west western wetting wheel when where which while whip whipped whipping white whitener whiteness
    whitening whole wholegrain wholemeal wholesome whose wide wild wildcrafted wildflower wildharvested will
    wilted wiltshire windsor winemaking wing winter wisconsin with within without wood woodland woodsmoke world
    worm would wrap wrapped wrapper x y year yellow yield york yorkshire you young your yukon yunnan z zante zea
    zealand zero zest zesty zingiber zone`,
};

import type {LanguageLexicon} from './languageLexicon';

export const SPANISH_LEXICON: LanguageLexicon = {
  varietyPosition: 'after',
  listPlurals: word => [
    /[aeiou]$/.test(word) ? `${word}s` : `${word.replace(/z$/, 'c')}es`,
  ],
  getFeminineForm: word => word.replace(/o$/, 'a').replace(/or$/, 'ora'),
  wholeFoods: `aceituna aji ajo alga almendra alubia arandano arroz atun cacao cafe calabaza cebolla cerdo cereza champinon
    chile ciruela esparrago fresa frijol garbanzo jamon judia lechuga lenteja limon maiz mango manzana melocoton
    miel naranja oliva papa patata pera pimenton pimienta pimiento platano pollo queso sal seta tomate uva
    vainilla vino`,
  ingredients: `acelga acesulfamo acetato acetico achicoria achiote agua aguacate aguardiente ajete albahaca albaricoque
    alcachofa alcaparra alcaravea algarroba algarrobo alginato algodon aluminio amapola amaranto amonico amonio
    anojo antocianina arveja ascorbato ascorbico aspartamo azafran azucar banano batata benzoato berenjena berro
    betabel betacaroteno bicarbonato biotina boniato brecol brocoli buey cafeina calabacin calcico calcio camote
    cana canahua canamo canela canihua canonigo caqui carbonato carbonico carbono carboximetilcelulosa cardamomo
    caroteno carotenoide carragenano carragenato carragenina cartamo cebolleta cebollin cebollino celulosa
    chabacano chalota chicharo chipotle chirivia choclo cianocobalamina ciclamato cilantro citrato citrico clavo
    clorhidrato clorofila cloruro cobre cochinilla col colageno coliflor comino conejo cordero cuajo curcuma
    curcumina damasco datil dextrina dextrosa difosfato diglicerido dioxido disodico durazno ejote elote eneldo
    eritorbato eritritol escaramujo escarola espinaca estearoil esterol estevia esteviol etilvainillina fenogreco
    ferrico ferroso fluor folico fosfato fosfolipido fosforico fosforo frambuesa fructosa frutilla fumarato
    fumarico garrofin gelana gelatina gelificado girasol glicerina glicerol glicosido gluconato glucosa glucosido
    glutamato granada grenetina grosella guanabana guanilato guayaba guinda guindilla guisante haba hibisco
    hidroxido hierbabuena hierro higo hinojo hongo inosinato inulina jamaica jarabe jengibre jicama jitomate kiwi
    lactasa lactato lactico lactilato laurel lecitina levadura levistico lima linaza lino lombarda lupulo magnesio
    malico maltitol maltodextrina maltosa mandarina mandioca manzanilla maracuya maravilla margarina mejorana
    melaza melisa membrillo menta metilcelulosa mijo monocalcico monoglicerido mononitrato monosodico mora nabina
    nabo natamicina niacina niacinamida nitrato nitrito nopal nora oligosacarido oporto orejon oxido palma
    palmitato palta panceta panela pantotenico papaya pasa pato pavo pectina pentasodico pepinillo pepino perejil
    piloncillo pina pipa piridoxina pirofosfato polidextrosa polifosfato poliglicerol polirricinoleato polisorbato
    pomelo poroto potasico potasio propilenglicol propionato puerro quinua rabano regaliz remolacha repollo res
    riboflavina romero ron rucula sacarina sacarosa salvia sandia sauco sidra silicio sirope sodico sodio sorbato
    sorbico sorgo sucralosa sulfato tamarindo tartarico tartrazina te ternera tiamina titanio tocino tocoferol
    tomillo toronja tricalcico trifosfato triglicerido tripolifosfato trisodico trufa tuna vacuno vainillina
    verdura vinagre xantana xantano xilitol yodato yodo yoduro zanahoria zapallo zarzamora`,
  descriptors: `abeja aceite acentuador acidez acidificante acido acidulante activo adicionado aditivo adobado agente
    agricultura agrio ahumado aislado al albondiga alcalinizado alergeno alimentario alimenticio alimento almidon
    alto amargo amarillo anadida anadido anhidro antiaglomerante antiaglutinante antiapelmazante antiespumante
    antihumectante antioxidante aperitivo arabigo aromatico aromatizado aromatizante artificial asado atmosfera
    azucarado azul bajo balsamico banado barbacoa barra base bebida biologico blanco blando blanqueado bosque
    bovino brote bruselas cabra cacaotero cada caldo calidad campero cantidad caramelizado caramelo carbonatado
    carne cascara casero cera certificado chocolateado claro coagulante cobertura coccion cocido cocina cocinado
    colorante comercio comestible como complejo compuesto con concentrado condensado condimento confitado
    congelado conservador conservante consumo contener contenido contiene contienen contramuslo copo corral
    corrector cortado corteza crudo crujiente cuarto cubo cultivo curado dado de del derivado descafeinado
    descremado desde desecado desengrasado desgrasado deshebrado deshidratado deshuesado desnatado desodorizado
    despues destilado doble dulce ecologico edulcorante efecto el elaborado embutido emulgente emulsificante
    emulsionante en encurtido endulzado endurecedor enriquecido ensalada entero entre envasado enzima es escabeche
    escurrido esencia esencial espana espanol especia espesante esta estabilizador estabilizante este estilo
    evaporado excesivo expandido exprimido extracto extruido extrusionado fabricado fecula fenilalanina
    fenilcetonurico fermentado fermento fibra filete fileteado fino flor fluido fortificado fraccionado fresco
    frito fruta fruto fuente fundente fundido gallina gasificante gel gelificante germen gigante glaseado goma
    gragea grano granulado graso griego guarnicion hamburguesa helado hidratado hidrogenado hidrolizado hierba
    higado hoja hojuela horneado hornear hortaliza hueso humectante humo iberico identico impulsor incluido
    inflado ingrediente instantaneo insuflado integral invertido jugo justo la laminado las laxante leudante licor
    licuado liofilizado liquido liso lo lomo loncha los macerado madre madurado maduro magro mar marinado marino
    mas masa materia maximo mecanicamente mejorador mejorante menos mermelada mexicano mezcla microbiano mineral
    minimo mitad modificado molido mondado morado moreno mosto multigrano muslo natural naturalmente nectar negro
    ni nixtamalizado norte oleico oleorresina olor organico origen orujo otro oveja paleta palito para
    parcialmente particula partir pasion pasterizado pasteurizado pechuga pelado pepita pequeno picado picante
    piel pierna planta polvo por porcentaje potenciador precocido precocinado preparado procedente procesa
    procesado producto proporcion protector proteina proveniente puede pueden pulpa pure purificado puro que raiz
    rallado receta reconstituido recubrimiento redondo reducido refinado refresco regulador rehidratado relleno
    repelado resaltador rico rizado rizoma roble rodaja rojo romana rosa sabor saborizante salado salchicha
    salmuera salteado salvado salvaje sazonado sazonador se seco segun semidescremado semidesnatado semilla
    separado silvestre simple sin sobre sofrito solido solomillo sostenible su suave sustancia tableta tener
    texturizado tierno tinto tipo tira todo tostado totalmente tratamiento traza tripa triturado troceado trocito
    trozo ultrafiltrado ultrapasteurizado un uno vaca vaporizado variedad vegetal verde verdura vinagreta virgen
    vitamina vitaminico yodado yodatado york zumo`,
};

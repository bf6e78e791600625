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
  ingredients: `acelga acerola acesulfamo acetato acetico achicoria achiote agua aguacate aguardiente ajedrea ajete albahaca
    albaricoque alcachofa alcaparra alcaravea algarroba algarrobo alginato algodon almibar alpiste aluminio
    amapola amaranto amonico amonio anis anojo antocianina arveja ascorbato ascorbico aspartamo azafran azucar
    banano batata benzoato berenjena berro berza betabel betacaroteno bicarbonato biotina boniato borraja brecol
    breva brocoli buey cafeina calabacin calcico calcio camote cana canahua canamo canela canihua canonigo caqui
    carbonato carbonico carbono carboximetilcelulosa cardamomo cardo caroteno carotenoide carragenano carragenato
    carragenina cartamo cebolleta cebollin cebollino celulosa chabacano chalota chia chicharo chipotle chirivia
    choclo chorizo cianocobalamina ciclamato cidra cilantro citrato citrico clavo clorhidrato clorofila
    clorofilina cloruro cobre cochinilla col colageno coliflor comino conejo cordero cuajo curcuma curcumina
    damasco datil dextrina dextrosa dicalcico difosfato diglicerido dioxido disodico durazno ejote elote enebro
    eneldo epazote eritorbato eritritol escaramujo escarola espinaca estearoil esterol estevia esteviol
    etilvainillina fenogreco ferrico ferroso fluor folico fosfato fosfolipido fosforico fosforo frambuesa fructosa
    frutilla fumarato fumarico garrofin gelana gelatina gelificado girasol glicerilo glicerina glicerol glicosido
    gluconato glucosa glucosido glutamato granada grelo grenetina grosella guanabana guanilato guayaba guinda
    guindilla guindo guisante haba hibisco hidroxido hierbabuena hierbaluisa hierro higo hinojo hongo inosinato
    inulina jamaica jarabe jengibre jerez jicama jitomate kiwi lactasa lactato lactico lactilato laurel lechon
    lecitina levadura levistico licopeno lima linaza lino lombarda lupulo magnesio malico maltitol maltodextrina
    maltosa mamey mandarina mandioca manzanilla maracuya maravilla margarina mejorana melaza melisa membrillo
    menta metilcelulosa mijo millo monocalcico monoestearato monoglicerido mononitrato monosodico mora nabina nabo
    natamicina niacina niacinamida nispero nitrato nitrito nopal nora oligosacarido oporto orejon oxido palma
    palmitato palta panceta panela pantotenico papaya pasa pato pavo pectina pentasodico pepinillo pepino perejil
    piloncillo pina pipa piridoxina pirofosfato polidextrosa polifosfato poliglicerol polirricinoleato polisorbato
    pomelo poroto potasico potasio propilenglicol propionato puerro quinua rabano regaliz remolacha repollo res
    riboflavina romero ron rucula sacarina sacarosa salvia sandia sauco sidra silicio sirope sodico sodio sorbato
    sorbico sorgo sucralosa sulfato tamarindo tapioca tartarico tartrazina te tejocote ternera tiamina titanio
    tocino tocoferol tomatillo tomillo toronja tricalcico trifosfato triglicerido tripolifosfato trisodico trufa
    tuetano tuna vacuno vainillina verdura vinagre xantana xantano xilitol yerba yodato yodo yoduro zanahoria
    zapallo zapote zarzamora`,
  descriptors: `abeja aceite acentuador acetilado acidez acidificado acidificante acido acidulante activo ademas aderezo
    adicion adicionado aditivo adobado agente aglomerado agregado agricultura agrio ahumado aislado al albondiga
    alcali alcalinizado alergeno alimentario alimenticio alimento almidon alto amargo amarillo amortiguador
    anadida anadido anadir anhidro antiaglomerante antiaglutinante antiapelmazante antiespumante antihumectante
    antimicrobiano antioxidante aperitivo arabigo arbol aromatico aromatizado aromatizante artificial asado
    atmosfera autolizado azucarado azul bajo balsamico banado barbacoa barra base baya bebida bifidobacteria
    biologico blanco blando blanqueado bola bosque bovino bravo brote bruselas cabra cacaotero cada caldo calidad
    campero campesino cantidad capa caramelizado caramelo carbonatado carne cascara casero causar cera certificado
    chico chispa chocolateado clarificado clarificante claro clase clasico coagulante cobertura coccion cocido
    cocina cocinado color colorante coloreado colza comercio comestible como complejo compuesto con concentrado
    condensado condimentado condimento confitado congelado conservador conservante conservar consumo contener
    contenido contiene contienen contramuslo copo corazon corral corrector cortado corteza costilla cristalizado
    crudo crujiente cuadrado cuarto cubierto cubo cultivado cultivo curado cuyo dado de del derivado descafeinado
    descascarillado descortezado descremado desde desecado desengrasado desgrasado deshebrado deshidratado
    deshuesado deslactosado desmenuzado desmineralizado desnatado desodorizado despepitado despues destilado disco
    doble dorado dulce ecologico edulcorante efecto el elaborado embutido emulgente emulsificante emulsionante
    emulsivo en enchilado encurtido endulzado endurecedor enriquecido ensalada entero entre enturbiante envasado
    enzima equivalente es escabeche escaldado escama escurrido esencia esencial espana espanol especia especiado
    especial espesante espolvoreado espumante esta estabilizado estabilizador estabilizante estandarizado este
    estearina esterificado esterilizado estilo estos evaporado excesivo expandido expresado exprimido extracto
    extruido extrusionado fabricado falda fecula fenilalanina fenilcetonurico fermentado fermento fiambre fibra
    fijador filete fileteado filtrado final fino flor fluido fortificado fraccionado fresco frescura frito fruta
    fruto fuente fundente fundido gallina gasificado gasificante gel gelatinizado gelificante germen germinado
    gigante glaseado glaseante goma gragea grande granel grano granulado graso griego grueso guarnicion
    hamburguesa hasta helado hervido hidratado hidrogenado hidrolizado hierba higado hinchado hindu hoja hojuela
    homogeneizado horneado hornear hortaliza hueso humectante humedad humo iberico identico identidad impulsor
    incluido inflado ingrediente instantaneo insuflado integral interesterificado invertido jalea jugo justo la
    laca laminado largo las laxante leudante licor licuado ligero liofilizado liquido liso lo lomo loncha los
    luisa macerado machacado madre madurado maduro magro mantener mar marinado marino mas masa materia maximo
    mecanicamente mediano mejorador mejorante menos mermelada mexicano mezcla microbiano micronizado mineral
    minimo mismo mitad modificado molde molido mondado morado moreno mosto multigrano muslo muy natural
    naturalmente nectar negro neutro ni nixtamalizado norte nutriente obtenido oleico oleina oleorresina olor
    organico origen original orujo oscuro otro oveja oxidado paleta palito palmiste para parcialmente particula
    partir pasion pasterizado pasteurizado pechuga pedazo pelado pepita pequeno pesado peso picado picante piel
    pierna plancha plano planta polvo por porcentaje posible potable potenciador precocido precocinado
    pregelatinizado preparado presente preservado preservar procedente procesa procesado producto propelente
    propio proporcion protector proteina proveniente puede pueden pulido pulpa pulverizado pure purificado puro
    que quemado raiz rallado rebanado receta reconstituido recubierto recubrimiento redondo reducido refinado
    reforzador refresco refrigerado regulador rehidratado relleno repelado resaltador retenedor rico rizado rizoma
    roble rodaja rojo romana rosa sabor saborizado saborizante salado salchicha salmuera salteado salvado salvaje
    sazonado sazonador se seco secuestrante segun seleccionado selecto semidescremado semidesnatado semilla
    separado siguiente silvestre simple sin sobre sofrito solido solo solomillo sostenible su suave suplemento
    sustancia tableta tallo tambien tatemado tener textura texturizado tierno tinto tipo tira tocineta todo
    tostado totalmente tradicional tratamiento traza tripa triturado troceado trocito trozo trozos ultrafiltrado
    ultrapasteurizado un uno utilizado vaca vaina vaporizado variedad vegetal verde vinagreta virgen vitamina
    vitaminico yodado yodatado york zumo`,
};

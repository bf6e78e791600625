import type {LanguageLexicon} from './languageLexicon';

export const SPANISH_LEXICON: LanguageLexicon = {
  varietyPosition: 'after',
  listPlurals: word => [
    /[aeiou]$/.test(word) ? `${word}s` : `${word.replace(/z$/, 'c')}es`,
  ],
  getFeminineForm: word => word.replace(/o$/, 'a').replace(/or$/, 'ora'),
  wholeFoods: `aceituna aguacate aji ajo alcachofa alga almendra alubia arandano arroz atun cacao cafe calabaza
    cebolla cerdo cereza champinon chile ciruela datil durazno esparrago fresa frijol garbanzo higo jamon judia
    lechuga lenteja limon maiz mandarina mango manzana melocoton melon miel naranja oliva papa patata pavo pera
    pimenton pimienta pimiento pina platano pollo queso sal seta ternera tomate uva vainilla vinagre vino
    zanahoria`,
  ingredients: `acelga acerola acesulfamo acetato acetico achicoria achiote agave agua aguacate aguardiente
    ajedrea ajenjo ajete albahaca albaricoque alcachofa alcaparra alcaparron alcaravea alcaucil alfalfa algarroba
    algarrobo alginato algodon alholva almibar alpiste aluminio amapola amaranto amonico amonio anana anis anojo
    antocianina arandano arrayan arveja ascorbato ascorbico aspartamo azafran azahar azucar banano batata benzoato
    berenjena bergamota berro berza betabel betacaroteno betaina bicarbonato biotina boldo boniato borraja brecol
    breva brocoli buey cacahuazintle cafeina calabacin calcico calcio camomila camote cana canahua canamo canela
    canihua canonigo capulin caqui carambola carbonato carbonico carbono carboximetilcelulosa cardamomo cardo
    carmin carnauba caroteno carotenoide carragenano carragenato carragenina cartamo cayena cebolleta cebollin
    cebollino cebollita cedron celulosa chabacano chalota chayote chia chicharo chilacayote chiltepin chipotle
    chirimoya chirivia choclo chorizo cianocobalamina ciclamato cidra cilantro citrato citrico clavo clementina
    clorhidrato clorofila clorofilina cloruro cobre cochinilla col colageno colecalciferol coliflor comino conejo
    cordero cuajo curcuma curcumina damasco datil dextrina dextrosa dicalcico difosfato diglicerido dioxido
    disodico durazno ejote elote enebro eneldo epazote eritorbato eritritol eritrosina escalonia escaramujo
    escarola espinaca espirulina estearoil esterol estevia esteviol estragon etilvainillina eucalipto fenogreco
    ferrico ferroso fluor folico fosfato fosfolipido fosforico fosforo frambuesa frejol freson fructano fructosa
    frutilla fumarato fumarico gandul garrofin garrofon gelana gelatina gelificado girasol glicerilo glicerina
    glicerol glicosido gluconato glucosa glucosido glutamato granada grelo grenetina grosella guajillo guanabana
    guanilato guarana guayaba guayabo guinda guindilla guindo guisante haba habichuela hibisco hidroxido
    hidroxipropilmetilcelulosa hierbabuena hierbaluisa hierro higo hinojo hongo huitlacoche inosinato inositol
    inulina jamaica jarabe jengibre jerez jicama jitomate kiwi lactasa lactato lactico lactilato laurel lechon
    lecitina levadura levistico licopeno lima linaza lino lombarda loroco lucuma lupulo luteina magnesio malanga
    malico maltitol maltodextrina maltosa malva mamey mandarina mandioca manitol manzanilla maqui maracuya
    maravilla margarina mejorana melaza melisa membrillo menta metilcelulosa mezcal mijo millo mirtilo monocalcico
    monoestearato monoglicerido mononitrato monosodico mora nabina nabiza nabo natamicina nectarina niacina
    niacinamida niscalo nispero nitrato nitrito nitrogeno nopal nora oligosacarido oporto orejon ortiga oxido
    palma palmitato palta panca panceta panela pantotenico papaina papaya pasa pasita pato pavo pectina
    pentasodico pepinillo pepino perejil piloncillo pina pipa piquin piridoxina pirofosfato pitahaya polidextrosa
    polifosfato poliglicerol polirricinoleato polisorbato polivinilo pomelo poroto potasico potasio propilenglicol
    propionato puerro quinua rabano regaliz remolacha repollo res riboflavina rocoto romero ron rucula ruibarbo
    sacarina sacarosa salvia sandia sauco sidra silicio sirope sodico sodio sorbato sorbico sorbitan sorgo
    sucralosa sulfato tamarindo tapioca tartarico tartrazina taurina te tejocote tequila ternera tiamina tila
    tirabeque titanio tocino tocoferol tomatillo tomillo toronja tricalcico trifosfato triglicerido tripolifosfato
    tripotasico trisodico trufa tuetano tuna vacuno vainillina verdolaga verdura vinagre xantana xantano xilitol
    yautia yerba yodato yodo yoduro zanahoria zapallo zapote zarzamora zinc`,
  descriptors: `abeja acaramelado aceite acentuador acetilado acidez acidificado acidificante acido acidulado
    acidulante acondicionador activo acuoso ademas aderezo adicion adicionado aditivo adobado adobo agente
    aglomerado aglutinante agregado agricultura agridulce agrio ahumado ahumar aire aislado al albondiga alcali
    alcalinizado alcalino alcoholico alergeno alimentario alimenticio alimento alinado alino almibarado almidon
    alto amargo amargor amarillo americano amortiguador anadida anadido anadir andaluz andino anejo anhidro animal
    antes antiaglomerante antiaglutinante antiapelmazante antiespumante antihumectante antimicrobiano antioxidante
    aperitivo arabigo arbol argentino aromatico aromatizado aromatizante aromatizar arriba artesanal artesano
    artificial asado asturiano atmosfera autentico autolizado autorizado auxiliar azucaradas azucarado azul
    bacteria bajo balsamico banado barbacoa barra base baya bayo bebida bellota bifidobacteria biologico blanco
    blando blanqueado blanquilla bola bolonesa bolsa bomba bosque botella bovino brasa bravo brillante brillo
    brote bruselas cabeza cabra cacaotero cada caja caldo calidad caliente campero campesino campo canario
    cantidad capa caracteristico caramelizado caramelo carbon carbonatada carbonatado carne carnico cascara casero
    castellano castilla catalan categoria causar cebo centro cepa cera certificacion certificado chico chileno
    chips chispa chocolateado cien citricos clarificado clarificante claro clase clasico coagulante cobertura
    coccion cocer cocido cocina cocinado colombiano color colorado colorante coloreado colza combinacion comercio
    comestible como complejo compuesto comun con concentracion concentrado condensado condicion condimentado
    condimento confitado confiteria confitura congelado conserva conservacion conservado conservador conservante
    conservar consistencia consumo contener contenido contiene contienen contramuslo controlado copo corazon
    corral corrector cortado corteza cosecha costilla costra cremoso crianza criollo cristal cristalizado crudo
    crujiente cuadrado cuarto cuatro cubierta cubierto cubito cubo cuerpo cultivado cultivo curacion curado cuyo
    dado de decoracion decorado del denominacion derivado desalado descafeinado descascarado descascarillado
    descortezado descremado desde desecado desengrasado desgranado desgrasado deshebrado deshidratacion
    deshidratado deshuesado deslactosado desmenuzado desmigado desmineralizado desnatado desodorizado despepitado
    despues destilacion destilado diferente diluido disco disolucion diverso doble dorado dos dulce duro ecologico
    ecuatoriano edulcorante efecto el elaboracion elaborado embutido empacado emulgente emulsificante emulsion
    emulsionante emulsivo en enchilado encurtido endulzado endulzante endurecedor enlatado enriquecedor
    enriquecido ensalada entera entero entre enturbiante envasado envase envoltura enzima equilibrado equivalente
    es escabeche escaldado escama escogido escurrido esencia esencial espana espanol especia especiado especial
    especie espesante espeso espolvoreado espuma espumante esta estabilizado estabilizador estabilizante estable
    estandarizado este estearina esterificado esterilizado estilo estos europeo evaporado excesivo exceso
    exclusivamente expandido expresado exprimido extra extraccion extracto extrafino extremadura extruido
    extrusionado fabricado falda fecula fenilalanina fenilcetonurico fermentacion fermentado fermento fiambre
    fibra fibroso fijador filete fileteada fileteado filtrado final finamente fino firmeza flor floral fluido
    forma formado formula fortalecido fortificado fraccionado freir fresco frescura frio frito fruta frutal fruto
    fuego fuente fuerte fundente fundido gallego gallina gaseoso gasificado gasificante gel gelatinizado
    gelificacion gelificante germen germinado gigante glaseado glaseante goma gordo gota gourmet grado gragea
    gramo grande granel granja grano granulado grasa graso griego grueso guarnicion guisado habanero hamburguesa
    hasta hebra hecho helado hervido hidratado hidratante hidrogenado hidrolizado hierba hierbas higado hilado
    hilo hinchado hindu hoja hojuela homogeneizado horneado hornear horno hortaliza huerta hueso humectante
    humedad humo iberico identico identidad igual importado impulsor inactivo incluido incluye incluyendo
    industrial inferior inflado infusion ingrediente instantaneo insuflado integral intenso interesterificado
    interior invertido italiano jalea jugo jugoso justo la laca lamina laminado largo las lata lavado laxante lena
    lento leudante levemente libre licor licuado ligeramente ligero limpio liofilizado liquido liso litro lo local
    lomo loncha los luisa maceracion macerado machacado macho madre maduracion madurado maduro magro manantial
    mancha mantener mar marca marcona marinado marino marron mas masa materia maximo mayor mecanicamente mediano
    mediante medio mediterraneo mejor mejorador mejorante menor menos mermelada mexicano mezcla mezclado
    microbiano micronizado mineral minimo mismo mitad mixto modificado molde molido molienda mondado montana
    morado morcilla moreno morron mosto mulato multifloral multigrano murcia muslo muy nacional nativo natural
    naturalmente navarra necesario nectar negro neto neutro ni nivel nixtamalizado normal norte nuestro nutriente
    nutritivo obtenido oleaginoso oleico oleina oleorresina olor opcional organico oriental origen original orujo
    oscuro otro oveja oxidado oxigeno pais paleta palito palmiste para parcial parcialmente pardina parrilla parte
    particula partir pasion pasterizado pasteurizacion pasteurizado pastilla pata pechuga pedazo pelado pepita
    pequeno perla permitido peruano pesado peso picada picadillo picado picante piel pierna pieza pinto piquillo
    pizca plancha plano planta poblano poco polvo por porcentaje porcino porcion posible potable potenciador pre
    precocido precocinado pregelatinizado prensado preparacion preparado presencia presente preservado preservante
    preservar preservativo presion prevenir primera primero procedencia procedente procesa procesado proceso
    produccion producto propelente propio proporcion protector proteger protegido proteico proteina proveniente
    puede pueden pulido pulpa pulverizado punta pure purificado puro que quemado quemador racimo raiz raja rallado
    rama ranchero raza real rebanada rebanado receta recien recolectado reconstituido recubierto recubrimiento
    redondo reduccion reducido refinado reforzador refresco refrigerado refrito regional regulador regular
    rehidratado relleno repelado reposado resaltador reserva resina retenedor retener reventado ria rico rioja
    rizado rizoma roble rodaja rojo romana rosa rosado rueda sabor saborizado saborizante sabroso salado salazon
    salchicha salchichon salino salmuera salsa salteado salvado salvaje sazonado sazonador se secado seco
    secuestrante segun seleccion seleccionado selecto semicurado semidescremado semidesnatado semilla semiseco
    separado serrano sevillano sierra siguiente silvestre simple sin sintetico sobrasada sobre sofrito solido solo
    solomillo soluble solucion sostenible su suave suavizante suficiente superficie superior suplemento surtido
    sus sustancia sustituto tabla tableta tallo tamano tambien tamizado tatemado temporada tempranillo tener
    terminado textura texturizado tierno tierra tinto tipo tira tocineta todo torrefacto tortita tostado total
    totalmente tradicional tratado tratamiento traza tres tricolor tripa triple triturado troceado trocito
    tropical trozo trozos tueste tunecino ultra ultrafiltrado ultrapasteurizado un unico unidad uno usado uso
    utilizado vaca vacio vaina valenciano vapor vaporizado variable variado variedad varios vegano vegetal vera
    verdadero verde viejo vinagreta virgen vitamina vitaminico vivo volumen yodado yodatado york zona zumo`,
};

import type {LanguageLexicon} from './languageLexicon';

export const SPANISH_LEXICON: LanguageLexicon = {
  listPlurals: word => [
    /[aeiou]$/.test(word) ? `${word}s` : `${word.replace(/z$/, 'c')}es`,
  ],
  getFeminineForm: word => word.replace(/o$/, 'a').replace(/or$/, 'ora'),
  staples: `aceite acido agua ajo almidon antioxidante aroma arroz azucar calcio cebolla citrico cloruro colorante
    conservador conservante emulgente extracto fosfato girasol glucosa goma hierro ingrediente jarabe lecitina
    levadura limon maiz modificado oliva polvo riboflavina saborizante sal semilla sodico sodio tiamina vinagre
    xantana yodada`,
  ingredients: `aceituna acelga acerola acesulfamo acetato acetico achicoria achiote agave agua aguacate
    aguardiente ajedrea ajenjo ajete aji ajo albahaca albaricoque alcachofa alcaparra alcaparron alcaravea
    alcaucil alfalfa alforfon alga algarroba algarrobo alginato algodon alholva almibar alpiste alubia alulosa
    aluminio amapola amaranto amilasa amonico amonio anana anis anojo antocianina arandano arginina arrayan arroz
    arveja ascorbato ascorbico aspartamo ave azafran azahar azorrubina azucar bambu banano batata benzoato
    benzoico berenjena bergamota berro berza betabel betacaroteno betaina betanina bicarbonato biotina bisulfato
    boldo boniato borraja brecol breva brocoli buey cacahuazintle cacao cafe cafeina calabacin calabaza calabazate
    calcico calcio camomila camote cana canahua canamo canela canihua canonigo capulin caqui carambola carbonato
    carbonico carbono carboximetilcelulosa cardamomo cardo carmin carminico carnauba caroteno carotenoide
    carragenano carragenato carragenina cartamo cava cayena cebolla cebolleta cebollin cebollino cebollita cedron
    celulasa celulosa cerdo cereza chabacano chalota champinon chayote chia chicharo chilacayote chile chiltepin
    chipotle chirimoya chirivia choclo chorizo chufa cianocobalamina ciclamato ciclodextrina cidra cilantro
    ciruela cisteina citrato citrico clavo clementina clorhidrato clorofila clorofilina cloruro cobre cochinilla
    col colageno colecalciferol coliflor colina colofonia comino conejo cordero cremor cuajo cuprico cuprosodica
    curcuma curcumina damasco datil dextrina dextrosa diacetiltartarico diamonico dicalcico difosfato diglicerido
    dimetilpolisiloxano dioxido dipotasico disodico disodio durazno ejote elote enebro eneldo epazote eritorbato
    eritritol eritrosina escalonia escaramujo escarola esparrago espinaca espirulina estearato estearoil esterol
    estevia esteviol estragon etilendiaminotetraacetico etilico etilvainillina eucalipto fenogreco ferrico
    ferrocianuro ferroso fluor folacina folico fosfato fosfolipido fosforico fosforo frambuesa frejol fresa freson
    frijol fructano fructooligosacarido fructosa frutilla fumarato fumarico galactosa galato gandul garbanzo
    garrofin garrofon gelana gelatina gelificado gellana girasol glicerilo glicerina glicerol glicosido
    glucodeltalactona gluconato glucosa glucosido glutamato granada grelo grenetina grosella guajillo guanabana
    guandul guanilato guarana guayaba guayabo guinda guindilla guindillon guindo guisante haba habichuela
    hemicelulasa hibisco hidrocloruro hidrogeno hidrogenocarbonato hidroxido hidroxipropilmetilcelulosa
    hierbabuena hierbaluisa hierro higo hinojo hongo huitlacoche inosinato inositol inulina isobutirato jamaica
    jamon jarabe jazmin jengibre jerez jicama jitomate judia judion kiwi lactasa lactato lactico lactilato lactona
    laurel laurico lechon lechuga lecitina lenteja levadura levistico licopeno lima limon linaza lino lombarda
    loroco lucuma lupulo luteina magnesio maicena maiz malanga malico maltitol maltodextrina maltosa malva
    malvavisco mamey mandarina mandioca mango manitol manzana manzanilla maqui maracuya maravilla margarina
    mascabado mascobado matalahuga matalahuva mazorca mazorquita mejorana melaza melisa melocoton melon membrillo
    menta metilcelulosa mezcal miel mijo millo mirtilo monocalcico monoestearato monoglicerido monohidrato
    mononitrato monopotasico monosodico mora nabina nabiza nabo naranja natamicina nectarina niacina niacinamida
    niscalo nisina nispero nitrato nitrito nitrogeno nopal nora oligosacarido oliva oporto orejon ortiga
    ortofosfato ortofosforico oxido palma palmitato palmito palta panca panceta panela pantotenato pantotenico
    papa papaina papaya pasa pasita patata pato pavo pebrella pectina pentasodico pepinillo pepino pera perejil
    peroxido piloncillo pimenton pimienta pimiento pina pipa piquin piridoxina pirofosfato pitahaya platano pocha
    polidextrosa polidimetilsiloxano polifosfato poliglicerol polirricinoleato polisorbato polivinilo pollo pomelo
    poro poroto potasico potasio propilenglicol propionato pteroilmonoglutamico puerro quinina quinua rabano
    regaliz remolacha repollo res retinilo riboflavina rocoto romero ron rucula ruibarbo sacarina sacarosa sal
    salvia sandia sangre sauco sebo selenio seta sidra silicato silicio sirope sodico sodio sorbato sorbico
    sorbitan sorgo sucralosa sulfato talco tamarindo tapioca tartarico tartrazina taurina te tejocote tequila
    ternera tiamina tila tirabeque titanio tocino tocoferilo tocoferol tomate tomatillo tomillo toronja tricalcico
    triestearato trifosfato triglicerido tripolifosfato tripotasico trisodico trufa tuetano tuna uva uvilla vacuno
    vainilla vainillina verdolaga verdura vinagre vino xantana xantano xantica xilitol yautia yerba yodato yodo
    yoduro zanahoria zapallo zapote zarzamora zinc`,
  classes: `aceite acidez acido acidulante agente almidon amarillo antiaglomerante antioxidante aromatica
    aromatizante azul bacteria caramelo carne coagulante colorante concentrado condimento conservador conservante
    cultivo edulcorante emulgente emulsificante emulsionante enzima especia espesante estabilizador estabilizante
    extracto fenilalanina fermento fibra fruta fruto gasificante goma grasa hierba hornear hortaliza humectante
    humo ingrediente jalea petalo proteina rojo sabor saborizante sazonador secuestrante vitamina`,
  descriptors: `abeja acabado acaramelado aceitoso acentuador acetilado acidificado acidificante acido acidofilus
    acidulado acondicionador activo acuerdo acuoso ademas aderezado aderezo adicion adicionado aditivo adobado
    adobo advertencia aglomerado aglutinante agregado agricultura agridulce agrio ahumado ahumar aire aislado al
    ala albondiga alcali alcalinizado alcalino alcoholico alergeno aleta alfa alguno alicante alimentario
    alimenticio alimento alinado alino alita almagro almeria almibarado altamente alto altura amargo amargor
    amarillo amazonico ambos americano amidado aminoquelado amortiguador anadida anadido anadir anaranjado
    andalucia andaluz andino anejo anhidro animal antes antiaglutinante antiapelmazante antiespumante
    antihumectante antihumedad antimicrobiano aperitivo aproximadamente arabe arabigo aragones arbequino arbol
    argentino aromatico aromatizado aromatizar arriba artesanal artesano artificial asado asturiano asturias
    atmosfera autentico autolizado autorizado auxiliar azucaradas azucarado badajoz bajo baleares balsamico banado
    barbacoa barniz barra barrita base baya bayo beber bebida bellota benzoilo bidestilado bifidobacteria
    biologico blanco blando blanqueado blanquear blanquilla bola bolita bolonesa bolsa bomba bosque botella bovino
    brasa brasil bravo brillante brillo brix bromado brote bruselas bruto cabeza cabra cacaotero cacereno caceres
    cada cadiz caja calado calanda calasparra caldo calidad caliente calor caloria calorico camelia campero
    campesino campo canarias canario cantabria cantabrico cantidad capa capsula caracteristico caramelizado
    caramelo carbohidrato carbon carbonatada carbonatado carga cargo carnico cascara cascarilla caserio casero
    castellano castilla catalan catalana cataluna categoria causar cebo centro cepa cera certificacion certificado
    chiapas chico chileno chips chispa chocolateado choricero cien citricos clarificado clarificante claro clase
    clasico cobertura coccion cocer cocido cocina cocinado codillo colado colima colombiano color colorado
    coloreado colza combinacion comercio comestible como compartimiento complejo complementario complemento
    compota comprimido compuesto comun con concentracion concentrado condensado condicion condimentado condimento
    confitado confiteria confitura congelado conserva conservacion conservado conservador conservar consistencia
    consumo contener contengan contenido contiene contienen contramuslo controlado copo corazon cordoba corinto
    cornicabra corral corrector cortado corteza cosecha costilla costra cremogenado cremoso crepusculo crianza
    criollo cristal cristalizado crudo crujiente cuadrado cuadrito cuajante cuarto cuatro cubierta cubierto cubito
    cubo cuero cuerpo cultivado cultivo curacion curado cuyo dado de debido debil decoracion decorado del
    denominacion derivado desalado descafeinado descascarado descascarillado descortezado descremado desde
    desecacion desecado desengrasado desgerminado desgranado desgrasado deshebrado deshidratacion deshidratado
    deshuesado deslactosado desmenuzado desmigado desmineralizado desnatado desodorizado despepitado despues
    destilacion destilado dibasico diente dietetico diferente diluido diluir directamente disco disolucion diverso
    doble donde dorado dos dulce duro ecologico ecuatoriano efecto el elabora elaboracion elaborado elaborar
    embutido emoliente empacado empaque emulsion emulsivo en enchilado encurtido endulzado endulzante endurecedor
    enlatado enriquecedor enriquecido ensalada entera entero entre entreverado enturbiante envasado envase
    envoltura enzimatico equilibrado equivalente es escabeche escaldado escama escogido escurrido esencia esencial
    espana espanol especiado especial especie especifico espeso espina espolvoreado espuma espumante esta
    estabilizado estabilizador estable estandar estandarizado este estearina esterificado esterilizado estilo
    estofado estos estrella estrellado europeo evaporado excesivo exceso exclusivamente expandido expresado
    exprimido extra extraccion extracto extrafino extraido extremadura extremeno extruido extrusionado fabricado
    falda fecula fenilcetonurico fermentacion fermentado fermento fiambre fibroso fijador filete fileteada
    fileteado filtrado final finamente fino firmeza flor floral florete fluido forma formado formula fortalecido
    fortificado fraccionado francia frasco freir fresco frescura frio frito fritura frutal fruto fuego fuente
    fuerte fuerza fundente fundido galicia gallego gallina ganaderia gaseoso gasificado gel gelatinizado
    gelificacion gelificante geneticamente germen germinado gernika gigante glas glaseado glaseante gms gordo gota
    gourmet grado gragea gramo granadino grande granel granillo granja grano granulado granulo graso griego grueso
    guarnicion guijuelo guisado habanero hacer hamburguesa hasta hebra hecho helado hervido hidratado hidratante
    hidrogenado hidrogenar hidrolizado hidroxipropilado hierbas higado higienizado hilado hilo hinchado hindu hoja
    hojuela holandes homogeneizado horneado horno huelva huerta hueso humedad humo iberico ideal identico
    identidad igual importado impulsor inactivo incluido incluye incluyendo industrial infantil inferior inflado
    infusion instantaneizado instantaneo insuflado integral intenso interesterificado interior invertido ionizado
    italiano jabugo jaen jalisco japones jerte jugo jugoso juliana justo la laca lactico lamina laminado largo las
    lata lavado laxante legitimo lena lento leon letra leudante levemente ley leyenda libre licor licuado
    ligeramente ligero limonada limpio liofilizado liquido liso litro lleva lo local lodosa lomo loncha los lugar
    luisa luz maceracion macerado machacado macho madera madre madrid maduracion madurado maduro magro malaga
    mallorquin manantial mancha mantener manufacturado mar marca marinado marino marron mas masa mascar materia
    maximo mayor mecanicamente mecanico mediano mediante medio mediterraneo mejor mejorador mejorante menor menos
    mermelada mesa mexicano mezcla mezclado michoacan microbiano microcristalino microfiltrado microgramo
    micronizado micropulverizado millones mineral mineralizacion mineralizado minimo minuto mismo mitad mixto
    modificado moho molde molido molienda mondado monoacetil monoinsaturado montana monte morado morcilla moreno
    morron moscatel mosto mulato multifloral multigrano murcia muslo muy nacional naranjada nativo natural
    naturalmente navarra necesario nectar negro neto neutro ni nitroso nivel nixtamalizado normal norte nota
    nuestro nutriente nutritivo oaxaca obscuro obtener obtenido ocaso octenil oleaginoso oleico oleina oleorresina
    olor opcional ordeno oreja organico oriental origen original originario orujo oscuro otro oveja oxidado
    oxigeno pacifico pais paleta palito palmiste palomero palomita panario papada paquete para parbolizado parcial
    parcialmente pardina parrilla parte particula partido partir pasion pasteleria pasterizado pasteurizacion
    pasteurizado pastilla pata patentado pechuga pedazo pedrosillano pelado pepita pequeno perla permitido peruano
    pesado pesca peso petalo picada picadillo picado picante piel pierna pieza pinto piquillo pirineo pizca
    plancha plano planta plata plato poblano poco polioxietilenado polvo por porcentaje porcino porcion posible
    potable potenciador pre precautorio precocido precocinado prefrito pregelatinizado premezcla prensado
    preparacion preparado presencia presente preservado preservante preservar preservativo presion prevenir
    primavera primera primero proceden procedencia procedente procedimiento procesa procesado proceso produccion
    producir producto propelente propilo propio proporcion propulsor protector proteger protegido proteico
    proteolitico proveniente puede pueden pulido pulpa pulverizado punta pure purificado puro que quemado quemador
    queretaro quimico racimo raiz raja rallado ralladura rama ramita ranchero raspadura raza real rebanada
    rebanado receta recien recolectado reconstituido reconstruido recubierto recubrimiento redondo reduccion
    reducido refinado refinar reforzador refrescante refresco refrigerado refrito regional regulador regular
    rehidratado relleno remojado repelado reposado reposteria resaltador reserva resina resistente retenedor
    retener reventado ria rico rinon rio rioja rizado rizoma roble rodaja rojo romana rosa rosado rubio rueda
    saborizado saborizador sabroso salado salamanca salazon salchicha salchichon salino salmuera salsa salteado
    salvaje sanguino saturado sazonado sazonador se secado seco segovia segun seleccion seleccionado selecto sello
    semiamargo semicurado semidescremado semidesgrasado semidesnatado semilla semiseco separado serrano sevilla
    sevillano sido sierra siguiente silvestre simple sin sinaloa sintetico sobrasada sobre sofrito soleado
    solidificante solido solo solomillo soluble solucion sometido sonora soria sostenible su suave suavizante
    subarea subproducto sucedaneo suficiente suizo superficie superior suplemento supone surtido sus sustancia
    sustituto tabla tableta tailandia tallo tamano tambien tamizado tatemado temporada tempranillo tener tenerife
    terminado teruel textura texturizado texturizante tierno tierra tinto tipico tipo tira tocineta todo toledo
    tolosa toque torrefacto tortita tostado total totalmente tradicional transformado transgenico trasero tratado
    tratamiento traza tres tricolor tripa triple triturado troceado trocito tropical trozo trozos tudela tueste
    tunecino turquia ufc ultra ultracongelado ultrafiltrado ultrapasteurizado un unico unidad uno untar usado uso
    utiliza utilizado utilizan vaca vacio vacuna vaina valenciano valle vapor vaporizado variable variado variante
    variedad varios vasco veces vegano vegetal vera verano verdadero verde vez viable viejo vinagreta violeta
    virgen viruta vitaminico vivo volumen ximenez yodado yodatado york zamora zaragoza zona zumo`,
};

/**
 * Words that can denote an allergen without being a keyword: its names in other languages, their
 * verbs for "contains", homophones, short names such as "swiss", and classes such as "seeds".
 * They prevent `none_listed` and give no warning. One that is also a known word, such
 * as "goma" or "flower", counts only where it is an ingredient's whole name.
 */
export const SUSPECT_WORDS = `amendoim amendoins mancarra ginguba jinguba pinda pindas pindakaas aardnoot aardnoten apenootjes
  jordnot jordnotter jordnød jordnødder peanøtt peanøtter maapahkina arasidy arasid arahide arahidi
  alune mogyoro foldimogyoro kikiriki orzeszki orzechy orzech arachidowe fistik fıstık fıstıgı kacang
  karanga njugu cacauet cacauets noccioline spagnolette mungfali moongphali singdana rakkasei phong
  lac leite melk mjolk mælk maito mleko mlieko mlijeko tej lapte pienas piens piim sut susu sua maziwa
  llet gatas doodh dudh malai boter kaas wei ost smor syr sajt unt queijo manteiga soro siero kerma
  peynir keju rahm laid ovo ovos eieren agg muna jaja jajka vejce vajcia tojas ou oua ous yumurta
  telur trung mayai itlog anda tamago gema clara claras albume tuorlo yoke yokes noz nozes amendoa
  amendoas avela avelas castanha caju kaju noot noten notter mandlar mandle mandula migdały orechy dio
  nuci orah badam badem fındık ceviz akhrot pista noce pinoli brazils hazels marron marrons tarwe vete
  hvede hvete vehna pszenica psenice buza grau bugday gandum terigu blat grano maka mel un meel bloem
  mehl farinha liszt flower flor spelled peixe peix vis fisk kala ryba peste riba balık ikan isda atum
  zalm laks soija szoja kedelai daizu son gergelim sezam szezam susam wijen goma simsim gingili
  camarao garnalen rakor rejer krewetki udang ebi haring karides formatge cedar noss galetes pao sud valle sei produse polbo formatges eye æg eggen
  zawiera zawierac bevat bevatten contem conter enthalten innehaller indeholder inneholder sisaltaa obsahuje
  tartalmaz contine sadrzi icerir mengandung
  swiss american cottage char drum brazil pine roll rolls roti danish whites seeds grains cheshire oaxaca
  chevre brebis bar coque coques jaunes graines dorada rape choco masa semillas granos`;

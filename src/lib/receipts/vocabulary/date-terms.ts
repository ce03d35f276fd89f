/** Month names from January to December. A prefix of three or more letters also matches. */
export const MONTH_NAMES = [
  'january, januari, janner, janvier, enero, janeiro, gennaio, stycznia, styczen, ledna, leden, tammikuuta',
  'february, februari, fevrier, febrero, fevereiro, febbraio, lutego, luty, unora, helmikuuta, pebruari',
  'march, marzo, maerz, mrz, mars, marco, maart, mrt, marca, brezna, marts, maaliskuuta, mac, maret',
  'aprile, avril, abril, kwietnia, dubna, duben, huhtikuuta',
  'mayo, maio, maggio, mei, maja, kvetna, kveten, toukokuuta',
  'june, junio, juin, junho, giugno, czerwca, cervna, kesakuuta',
  'july, julio, juillet, julho, luglio, lipca, cervence, heinakuuta, julai',
  'augustus, augusti, aout, agosto, sierpnia, srpna, srpen, elokuuta, ogos, agustus, agt, ags',
  'september, septembre, septiembre, setembro, settembre, wrzesnia, zari, syyskuuta',
  'october, oktober, octobre, octubre, outubro, ottobre, pazdziernika, rijna, rijen, lokakuuta',
  'november, novembre, noviembre, novembro, listopada, listopadu, marraskuuta, nopember',
  'december, dezember, decembre, diciembre, dezembro, dicembre, grudnia, prosince, desember, joulukuuta, disember',
];

// The syntax of the lists below is described at compileTerms.

export const PURCHASE_DATE_TERMS = `date*, dt, datum, fecha, data, dato, paiva*, pvm, tarikh,
  tanggal, tgl, issued, ordered, paid, closed, exit, departure, check out, ausfahrt, sortie,
  salida`;

/** Introduces a deadline, or the start of a stay or a membership. */
export const OTHER_DATE_TERMS = `exp, expir*, valid*, until, thru, through, before, return,
  exchange, refund, ends, redeem, enter by, use by, due, since, dob, birth, next, warranty, ready,
  promised, expected, last day, up to, arrival, check in, entry, gultig, bis, umtausch, einfahrt,
  anreise, jusqu*, valable, avant, entree, hasta, caduc*, vence, vencim, entrada, ate, entro,
  scadenza, fino al, geldig, ruilen, wazn*, platnost, giltig, gyldig, oppet kop, voimassa, hingga,
  sampai, berlaku, tamat`;

import { MONTH_NAMES } from '@/lib/receipts/vocabulary/date-terms';

import { parseTermKeys } from './term-key';

const MIN_MONTH_PREFIX_LENGTH = 3;

const MONTH_NAME_KEYS = MONTH_NAMES.map(parseTermKeys);

const WEEKDAY_KEYS = parseTermKeys(`monday, tuesday, wednesday, thursday, friday, saturday, sunday,
  montag, dienstag, mittwoch, donnerstag, freitag, samstag, sonntag, lundi, mardi, mercredi, jeudi,
  vendredi, samedi, dimanche, lunes, martes, miércoles, jueves, viernes, sábado, domingo, lunedì,
  martedì, mercoledì, giovedì, venerdì, sabato, domenica, maandag, dinsdag, woensdag, donderdag,
  vrijdag, zaterdag, zondag, segunda, terça, quarta, quinta, sexta, feira`);

const FILLER_KEYS = parseTermKeys(
  'st, nd, rd, th, of, at, er, a, de, del, um, uhr, r, г, 年, 月, 日, 년, 월, 일',
);

/** Returns the month, from 1 to 12, whose name starts with word, or 0. word is normalized text. */
export function findMonthNumber(word: string): number {
  if (word.length < MIN_MONTH_PREFIX_LENGTH) return 0;
  return 1 + MONTH_NAME_KEYS.findIndex((keys) => keys.some((key) => key.startsWith(word)));
}

/** True for a weekday, an ordinal suffix or another word that does not change a date. */
export function isDateFiller(word: string): boolean {
  return FILLER_KEYS.includes(word) || WEEKDAY_KEYS.some((key) => key.startsWith(word));
}

import { splitTerms } from '../text/term-pattern';
import { MONTH_NAMES } from '../vocabulary/date-terms';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

/** One interpretation of a printed date. It is not checked against the calendar. */
export interface DateReading {
  /** Two or four digits, or empty when no year is printed. */
  year: string;
  month: number;
  day: number;
  /** Set when the reading depends on a regional order of numbers. */
  order?: DateOrder;
  /** The format also matches text that is not a date. */
  isWeak: boolean;
  /** The text of the row before the date. */
  prefix: string;
}

interface DateFormat {
  pattern: RegExp;
  /** Each possible meaning of the capture groups; "n" is a month name. */
  layouts: string[];
  isWeak?: boolean;
}

// A recognizer can drop the space between a date and the time that follows it.
const END = String.raw`(?=\d\d?:\d\d|(?!\d|:\d\d(?!:)))`;
const START = String.raw`(?:(?<!\d)|(?<=\d:\d\d))`;
const YEAR = String.raw`((?:19|2\d)\d\d|\d\d)${END}`;
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th|er)?`;
const SEPARATOR = String.raw`\s?[./年月년월-]\s?`;
const GAP = String.raw`[\s.,'"/-]{0,3}`;
const NAME = String.raw`([a-z]{3,20})`;
const TIME = String.raw`\d\d?:\d\d`;

// A four-digit year in first position ("Ymd") has one meaning in every region.
const ORDERS_BY_LAYOUT: Record<string, DateOrder> = {
  dmy: 'dayFirst',
  dm: 'dayFirst',
  mdy: 'monthFirst',
  md: 'monthFirst',
  ymd: 'yearFirst',
};

const PRICE_BOX_PATTERN = /\t\D?\d+[.,]\d\d\D{0,3}$/;
const DOTTED_PHONE_PATTERN = /0\d(?:\.\d\d){4}/g;

const FORMATS: DateFormat[] = [
  createFormat(String.raw`${START}(\d\d?)${SEPARATOR}(\d\d?)${SEPARATOR}'?${YEAR}`, ['dmy', 'mdy']),
  createFormat(String.raw`(20\d\d)${SEPARATOR}(\d\d?)${SEPARATOR}(\d\d?)`, ['Ymd']),
  createFormat(String.raw`${START}${DAY}${GAP}(?:de |of )?${NAME}${GAP}(?:del? )?${YEAR}`, ['dny']),
  createFormat(String.raw`(?<![a-z])${NAME}${GAP}${DAY}(?=\D|20\d\d)${GAP}${YEAR}`, ['ndy']),
  createFormat(String.raw`(20\d\d)${GAP}${NAME}${GAP}(\d\d?)${END}`, ['ynd']),
  ...[
    createFormat(String.raw`(?<!\d)(\d\d)[./-](\d\d)[./-](\d\d)${END}`, ['ymd']),
    // Separators that are misread or missing, and digits that are joined to the date.
    createFormat(String.raw`(\d\d?)[^\d\t]{1,2}(\d\d?)[^\d\t]{1,2}(20\d\d)`, ['dmy', 'mdy']),
    createFormat(String.raw`(?<!\d)(\d\d)[\D17]?(\d\d)[\D17]?(20\d\d)`, ['dmy', 'mdy']),
    createFormat(String.raw`(\d\d?)[.,/-](\d\d?)[ .,/-](\d\d)(?!:)`, ['dmy', 'mdy']),
    createFormat(String.raw`(?<!\d)(\d\d)[ /17](\d\d)[ ./17](\d\d)${END}`, ['dmy', 'mdy']),
    createFormat(String.raw`(?<!\d)(20\d\d)\D?(\d\d)[^\d:]?(\d\d)`, ['Ymd']),
    createFormat(String.raw`date\W{0,3}(\d\d)(\d\d)(\d\d)(?!\d)`, ['dmy', 'mdy']),
    createFormat(String.raw`(\d\d)${GAP}${NAME}${GAP}(20\d\d|\d\d)`, ['dny']),
    createFormat(String.raw`([a-z]{3,9})${GAP}${DAY}${GAP}(20\d\d|(?<=')\d\d)`, ['ndy']),
    // A year that is illegible or not printed.
    createFormat(String.raw`(?<!\d)(\d\d)[./-](\d\d)[./-](?!(?:\d\d)+\s)\S{1,4}\s${TIME}`, [
      'dm',
      'md',
    ]),
    createFormat(String.raw`(?<![\d/])(\d\d?)/(\d\d)\s?${TIME}`, ['dm', 'md']),
    createFormat(String.raw`(?<!\d)${DAY}${GAP}${NAME}`, ['dn']),
    createFormat(String.raw`(?<![a-z])${NAME}${GAP}${DAY}(?=\d\d:|(?![.,]?\d))`, ['nd']),
  ].map((format) => ({ ...format, isWeak: true })),
];

const monthNames = MONTH_NAMES.map(splitTerms);

function createFormat(source: string, layouts: string[]): DateFormat {
  // The lookahead allows overlapping matches, so an invalid match cannot hide a valid one.
  return { pattern: new RegExp(`(?=${source})`, 'g'), layouts };
}

/** Returns every interpretation of every date in normalized text. */
export function findDateReadings(text: string): DateReading[] {
  // Most rows have fewer than three digits apart from their price.
  if (!/\d\D*\d\D*\d/.test(text.replace(PRICE_BOX_PATTERN, ''))) return [];
  const repairedText = repairMisreads(text.replace(DOTTED_PHONE_PATTERN, ''));
  return FORMATS.flatMap(({ pattern, layouts, isWeak = false }) =>
    [...repairedText.matchAll(pattern)].flatMap((match) =>
      layouts.map((layout) => ({ ...parseMatch(match, layout), isWeak })),
    ),
  ).filter(({ month, day }) => month >= 1 && month <= 12 && day >= 1 && day <= 31);
}

function repairMisreads(text: string): string {
  return text
    .replace(/0(?=ct|kt)|(?<=n)0(?=v)/g, 'o')
    .replace(/(?<=ju)1/g, 'l')
    .replace(/(?<=\d)s(?=[./-]\d)/g, '5')
    .replace(/(?<=\d)b(?=[./-]\d)/g, '8')
    .replace(/(?<![a-z])o(?=\d|[./-]\d)|(?<=\d)o(?![a-z])/g, '0')
    .replace(/(?<![a-z])[il](?=\d?[./-]\d)|(?<=\d[./-]\d{0,3})[il](?![a-z])/g, '1');
}

function parseMatch(match: RegExpExecArray, layout: string): Omit<DateReading, 'isWeak'> {
  const getGroup = (symbol: string): string =>
    match.slice(1)[layout.toLowerCase().indexOf(symbol)] ?? '';
  return {
    year: getGroup('y'),
    month: layout.includes('n') ? parseMonthName(getGroup('n'), layout) : Number(getGroup('m')),
    day: Number(getGroup('d')),
    order: ORDERS_BY_LAYOUT[layout],
    prefix: match.input.slice(0, match.index),
  };
}

/** Returns the month from 1 to 12, or 0 when word is not a month name. */
function parseMonthName(word: string, layout: string): number {
  // Without spaces, the name is joined to a weekday or a label: "satmar14", "closedmar14".
  const name = layout.startsWith('n')
    ? word.replace(/^(?:.*(?:day|date|ed)|mon|tue|thu|fri|sat|sun|[ap]m)/, '')
    : word;
  if (name.length < 3) return 0;
  return 1 + monthNames.findIndex((names) => names.some((fullName) => fullName.startsWith(name)));
}

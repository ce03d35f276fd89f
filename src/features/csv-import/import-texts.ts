import type { CsvFileError } from '@/lib/csv/csv-file-error';
import { MAX_FILE_SIZE_MB, MAX_ROW_COUNT } from '@/lib/csv/csv-limits';
import type { SkipReason } from '@/lib/csv/csv-types';
import type { Region } from '@/lib/region/region';
import { formatCount } from '@/lib/text/format-count';

interface Explanation {
  title: string;
  message: string;
}

const FIX_HINT = 'Correct them in the file and import it again: nothing is added twice.';
const SPLIT_HINT = 'Export a shorter date range, or split the file and import each part.';

export const SKIP_EXPLANATIONS: Record<SkipReason, Explanation> = {
  duplicate: {
    title: 'Already in Tallyslip',
    message: "You already have these entries, so they aren't added again.",
  },
  transfer: {
    title: 'Transfers',
    message: "Money moved between your own accounts isn't income or spending.",
  },
  summary: {
    title: 'Totals and balances',
    message: "These rows add up other rows, so they aren't entries.",
  },
  notCompleted: {
    title: 'Pending or cancelled',
    message: "The file says that these payments haven't gone through.",
  },
  extraCells: {
    title: 'Too many columns',
    message: `A stray separator has pushed these rows out of line. ${FIX_HINT}`,
  },
  missingDate: {
    title: 'No date',
    message: 'Every entry needs a date. Planned payments often have none yet.',
  },
  invalidDate: {
    title: 'Unreadable date',
    message: `A date needs a day, a month and a year. ${FIX_HINT}`,
  },
  dateOutOfRange: {
    title: 'Date out of range',
    message: "An entry can't be before 1970 or more than a year from today.",
  },
  missingAmount: { title: 'No amount', message: 'The amount in these rows is empty or zero.' },
  invalidAmount: {
    title: 'Unreadable amount',
    message: `These amounts aren't numbers. ${FIX_HINT}`,
  },
  amountTooLarge: {
    title: 'Amount too large',
    message: 'An entry must be less than one billion. Check that the amount column is right.',
  },
  unknownCurrency: {
    title: 'Unknown currency',
    message: `These rows need a currency code, such as USD. ${FIX_HINT}`,
  },
};

export function getRefusalExplanation(error: CsvFileError, region: Region): Explanation {
  switch (error.code) {
    case 'tooLarge':
      return {
        title: "Couldn't import a file this large",
        message: `The limit is ${MAX_FILE_SIZE_MB} MB. ${SPLIT_HINT}`,
      };
    case 'tooManyRows':
      return {
        title: "Couldn't import this many rows",
        message: `The limit is ${formatCount(MAX_ROW_COUNT, 'row', region)}. ${SPLIT_HINT}`,
      };
    case 'empty':
      return {
        title: "Couldn't find any rows",
        message: 'This file has no entries. Export it again, and check the dates that you ask for.',
      };
    case 'notCsv':
      return {
        title: "Couldn't read this as CSV",
        message:
          'Each row needs a date and an amount. If this is an Excel or Numbers file, save it as CSV first.',
      };
    case 'undecodable':
      return {
        title: "Couldn't read this file's text",
        message: 'Open it in a spreadsheet, save it as “CSV UTF-8” and choose the new file.',
      };
    case 'unclosedQuote':
      return {
        title: `Couldn't read row ${error.rowNumber}`,
        message:
          'It has a quotation mark that is never closed, or is far too long. Correct it and choose the file again.',
      };
  }
}

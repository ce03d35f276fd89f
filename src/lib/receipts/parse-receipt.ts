import { isLocalDate, type LocalDate } from '@/lib/dates/local-date';

/** A line of recognized text with its axis-aligned bounding box, in top-left pixels. */
export interface RecognizedLine {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ReceiptContext {
  /** The device's BCP 47 language tag. */
  locale: string;
  /** The ISO 4217 code that is assumed when the receipt states no currency. */
  currency: string;
  capturedOn: LocalDate;
}

export interface ParsedReceipt {
  /** An unsigned decimal string, such as "23.40". */
  total?: string;
  date?: LocalDate;
  merchant?: string;
  /** Set only when the receipt states its currency unambiguously. */
  currency?: string;
  /** At most two other likely totals, most likely first. */
  alternativeTotals: string[];
}

export function parseReceipt(
  lines: readonly RecognizedLine[],
  context: ReceiptContext,
): ParsedReceipt {
  const sortedLines = [...lines].sort((a, b) => a.y - b.y || a.x - b.x);
  const rows = sortedLines.map((line) =>
    sortedLines
      .filter(({ y }) => Math.abs(y - line.y) <= line.height / 2)
      .map(({ text }) => text)
      .join(' '),
  );
  const text = rows.join('\n');
  return {
    total: /\btotal\b.*?(\d+[.,]\d\d)/i.exec(text)?.[1]?.replace(',', '.'),
    date: findDate(text, context.locale),
    merchant: rows[0]?.toLowerCase().replace(/(^| )./g, (initial) => initial.toUpperCase()),
    alternativeTotals: [],
  };
}

function findDate(text: string, locale: string): LocalDate | undefined {
  const [, first, second, year] = /(\d\d)[./](\d\d)[./](\d{4})/.exec(text) ?? [];
  const localizedDate =
    locale === 'en-US' ? `${year}-${first}-${second}` : `${year}-${second}-${first}`;
  return [/\d{4}-\d\d-\d\d/.exec(text)?.[0] ?? '', localizedDate].find(isLocalDate);
}

import type { LocalDate } from '@/lib/dates/local-date';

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

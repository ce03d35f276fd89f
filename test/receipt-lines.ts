import { buildRows, type Row } from '@/lib/receipts/layout/rows';
import type { RecognizedLine } from '@/lib/receipts/parse-receipt';

/** A receipt from an invented merchant, dated 4 March 2026. */
export interface ReceiptSample {
  description: string;
  locale: string;
  currency: string;
  expected: { total: string; merchant: string };
  /** In the notation of createLines. */
  text: string;
}

const CHARACTER_WIDTH = 12;
const TEXT_HEIGHT = 24;
const ROW_GAP = 4;
const RECEIPT_WIDTH = 42 * CHARACTER_WIDTH;

/**
 * Lays out a receipt as a recognizer returns it. Rows of text are separated by line breaks, and the
 * boxes of a row by "|". A single box is centered; several are spread from the left edge to the
 * right. A row that starts with "# " is printed at double size.
 */
export function createLines(text: string): RecognizedLine[] {
  let nextY = 0;
  return text.split('\n').flatMap((row) => {
    const scale = /^\s*# /.test(row) ? 2 : 1;
    const cells = row.replace(/^\s*# /, '').split('|');
    const y = nextY;
    nextY += scale * TEXT_HEIGHT + ROW_GAP;
    return cells
      .map((cell, index) => {
        const width = cell.trim().length * CHARACTER_WIDTH * scale;
        const position = cells.length === 1 ? 0.5 : index / (cells.length - 1);
        const x = (RECEIPT_WIDTH - width) * position;
        return { text: cell.trim(), x, y, width, height: scale * TEXT_HEIGHT };
      })
      .filter((line) => line.text !== '');
  });
}

export function createRows(text: string): Row[] {
  return buildRows(createLines(text));
}

/** Moves the corners of each line with transform, and returns their axis-aligned boxes. */
export function transformLines(
  lines: RecognizedLine[],
  transform: (x: number, y: number) => { x: number; y: number },
): RecognizedLine[] {
  return lines.map(({ text, x, y, width, height }) => {
    const corners = [x, x + width].flatMap((cornerX) => [
      transform(cornerX, y),
      transform(cornerX, y + height),
    ]);
    const xValues = corners.map((corner) => corner.x);
    const yValues = corners.map((corner) => corner.y);
    const left = Math.min(...xValues);
    const top = Math.min(...yValues);
    return {
      text,
      x: left,
      y: top,
      width: Math.max(...xValues) - left,
      height: Math.max(...yValues) - top,
    };
  });
}

export function rotateLines(lines: RecognizedLine[], degrees: number): RecognizedLine[] {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return transformLines(lines, (x, y) => ({ x: x * cos - y * sin, y: x * sin + y * cos }));
}

// A part is a JSON Lines file with one table page on each line. Sizes are in uncompressed bytes.
import { concatBytes } from './concat-bytes';

export const MAX_PART_SIZE = 16_000_000;
/** About one million transactions. */
export const MAX_DATABASE_SIZE = 300_000_000;

// Below the cloud store's file size limit even when a part does not compress.
const TARGET_PART_SIZE = 3_000_000;
const LINE_FEED = 0x0a;

/** Groups pages into parts. A page above the target size gets a part of its own. */
export function groupPages(pages: readonly Uint8Array[]): Uint8Array[][] {
  const groups: Uint8Array[][] = [];
  let groupSize = Infinity;
  for (const page of pages) {
    if (groupSize + page.length > TARGET_PART_SIZE) {
      groups.push([]);
      groupSize = 0;
    }
    groups.at(-1)?.push(page);
    groupSize += page.length;
  }
  return groups;
}

export function joinPages(pages: readonly Uint8Array[]): Uint8Array {
  return concatBytes(pages.flatMap((page) => [page, Uint8Array.of(LINE_FEED)]));
}

export function splitPages(part: Uint8Array): Uint8Array[] {
  const pages: Uint8Array[] = [];
  for (let start = 0; start < part.length;) {
    const lineFeedIndex = part.indexOf(LINE_FEED, start);
    const end = lineFeedIndex === -1 ? part.length : lineFeedIndex;
    pages.push(part.slice(start, end));
    start = end + 1;
  }
  return pages;
}

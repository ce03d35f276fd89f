import { colord } from 'colord';

import type { Palette } from './tokens';

export interface CategoryTileColors {
  tileColor: string;
  glyphColor: string;
}

/** Interpolates in sRGB; colord's mix plugin works in LAB, which gives other values. */
function mixColors(startHex: string, endHex: string, endWeight: number): string {
  const start = colord(startHex).toRgb();
  const end = colord(endHex).toRgb();
  const mixChannel = (channel: 'r' | 'g' | 'b'): number =>
    start[channel] + (end[channel] - start[channel]) * endWeight;
  return colord({ r: mixChannel('r'), g: mixChannel('g'), b: mixChannel('b') }).toHex();
}

export function getCategoryTileColors(colorHex: string, palette: Palette): CategoryTileColors {
  return {
    tileColor: mixColors(palette.surface, colorHex, 0.18),
    glyphColor: mixColors(colorHex, palette.content, 0.25),
  };
}

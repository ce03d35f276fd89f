// The logo's geometry in a 120 × 120 view box. scripts/generate-icons.ts draws the app icons from it.

export const LOGO_RECEIPT_PATH =
  'M33 11h51a8 8 0 0 1 8 8v88l-11.2-8-11.2 8-11.1-8-11.2 8-11.1-8-11.2 8V19a8 8 0 0 1 8-8z';
export const LOGO_TALLY_PATH = 'M43 35v36M53.5 35v36M64 35v36M74.5 35v36M36 62l45-19';
export const LOGO_ROTATION = 'rotate(-6 60 60)';
export const LOGO_SHADOW_OFFSET = 'translate(4 5)';

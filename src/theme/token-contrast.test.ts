import { getContrastRatio } from '@test/contrast';

import { categoryColors, palettes } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_SHAPE_CONTRAST = 3;

// surface-muted is also the background of a pressed row.
const NEUTRAL_SURFACES = ['background', 'surface', 'surface-muted'];

const SURFACES_BY_TEXT_TOKEN = {
  content: [...NEUTRAL_SURFACES, 'success-surface', 'warning-surface', 'danger-surface'],
  'content-muted': NEUTRAL_SURFACES,
  'success-content': [...NEUTRAL_SURFACES, 'success-surface'],
  'warning-content': [...NEUTRAL_SURFACES, 'warning-surface'],
  'danger-content': [...NEUTRAL_SURFACES, 'danger-surface'],
  'on-primary': ['primary'],
  'inverse-content': ['inverse-surface'],
  primary: ['inverse-surface'],
  background: ['content', 'danger-content'],
};

const SURFACES_BY_SHAPE_TOKEN = {
  success: NEUTRAL_SURFACES,
  warning: NEUTRAL_SURFACES,
  danger: NEUTRAL_SURFACES,
  outline: ['background', 'surface'],
  'outline-muted': ['background', 'surface'],
};

function listPairs(surfacesByToken: Record<string, string[]>) {
  return Object.entries(surfacesByToken).flatMap(([token, surfaces]) =>
    surfaces.map((surface) => [token, surface]),
  );
}

describe.each(Object.entries(palettes))('%s palette', (_colorScheme, palette) => {
  test.each(listPairs(SURFACES_BY_TEXT_TOKEN))('%s text on %s reaches 4.5:1', (token, surface) => {
    expect(getContrastRatio(palette[token], palette[surface])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(listPairs(SURFACES_BY_SHAPE_TOKEN))(
    'a %s shape on %s reaches 3:1',
    (token, surface) => {
      expect(getContrastRatio(palette[token], palette[surface])).toBeGreaterThanOrEqual(
        MIN_SHAPE_CONTRAST,
      );
    },
  );

  // The donut is drawn on background, and its icons are drawn in that colour.
  test.each(Object.entries(categoryColors))('a %s donut slice reaches 3:1', (_name, colorHex) => {
    expect(getContrastRatio(colorHex, palette.background)).toBeGreaterThanOrEqual(
      MIN_SHAPE_CONTRAST,
    );
  });
});

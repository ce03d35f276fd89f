// Renders the app icons and splash images in assets/ from the logo's paths.
import { chromium } from '@playwright/test';

import {
  LOGO_RECEIPT_PATH,
  LOGO_ROTATION,
  LOGO_SHADOW_OFFSET,
  LOGO_TALLY_PATH,
} from '@/components/logo-paths';
import { type Palette, palettes } from '@/theme/tokens';

import { getChromiumLaunchOptions } from './chromium-launch-options';

function drawColorLogo(palette: Palette): string {
  return `
    <path d="${LOGO_RECEIPT_PATH}" transform="${LOGO_SHADOW_OFFSET}" fill="${palette.shadow}" />
    <path d="${LOGO_RECEIPT_PATH}" fill="${palette.primary}" stroke="${palette.outline}" stroke-width="3" />
    <path d="${LOGO_TALLY_PATH}" stroke="${palette['on-primary']}" stroke-width="4" />`;
}

// Android tints these icons, so only their alpha channel matters.
const SILHOUETTE = `
  <mask id="logo">
    <path d="${LOGO_RECEIPT_PATH}" fill="white" />
    <path d="${LOGO_TALLY_PATH}" stroke="black" stroke-width="5" />
  </mask>
  <rect width="120" height="120" fill="white" mask="url(#logo)" />`;

// margin is in logo units. Adaptive icons keep the logo inside Android's circular safe zone.
const IMAGES = [
  {
    name: 'icon',
    size: 1024,
    margin: 16,
    shapes: drawColorLogo(palettes.light),
    background: palettes.light.background,
  },
  { name: 'adaptive-icon', size: 1024, margin: 48, shapes: drawColorLogo(palettes.light) },
  { name: 'monochrome-icon', size: 1024, margin: 48, shapes: SILHOUETTE },
  { name: 'notification-icon', size: 96, margin: 0, shapes: SILHOUETTE },
  { name: 'splash-light', size: 640, margin: 8, shapes: drawColorLogo(palettes.light) },
  { name: 'splash-dark', size: 640, margin: 8, shapes: drawColorLogo(palettes.dark) },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { name, size, margin, shapes, background = 'transparent' } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const viewBox = [-margin, -margin, 120 + 2 * margin, 120 + 2 * margin].join(' ');
    await page.setContent(`
      <body style="margin: 0; background: ${background}">
        <svg viewBox="${viewBox}" style="display: block" stroke-linecap="round" stroke-linejoin="round">
          <g transform="${LOGO_ROTATION}">${shapes}</g>
        </svg>
      </body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();

// Renders the PNG files in assets/ from assets/app-icon.svg. Run with `npm run icons`.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';

const iconSvg = readFileSync('assets/app-icon.svg', 'utf8');

/** The icon as a white silhouette: no background, and a gap between the sun and the hill. */
const SILHOUETTE_SVG = `<svg viewBox="15 11 90 90" fill="#fff" stroke-linecap="round">
  <mask id="sky"><path d="M0 86C24 86 36 66 60 66s36 20 60 20V0H0z"/></mask>
  <circle cx="60" cy="66" r="19" mask="url(#sky)"/>
  ${iconSvg.match(/<path d="M85[^>]+>/)?.[0].replace(/stroke="#\w+"/, 'stroke="#fff"')}
  <path d="M24 86C38 82 44 74 60 74s22 8 36 12" fill="none" stroke="#fff" stroke-width="5"/>
</svg>`;

/** Android shows the central two thirds of an adaptive icon, so the hill extends to the edges. */
const ADAPTIVE_SVG = iconSvg
  .replace('viewBox="0 0 120 120"', 'viewBox="-30 -30 180 180"')
  .replace(/<rect[^>]+>/, '<rect x="-30" y="92" width="180" height="58" fill="#98CFB2"/>');

const IMAGES = [
  { name: 'icon', size: 1024, svg: iconSvg, style: '' },
  { name: 'splash-icon', size: 512, svg: iconSvg, style: 'border-radius: 50%' },
  { name: 'adaptive-icon', size: 1024, svg: ADAPTIVE_SVG, style: '' },
  { name: 'monochrome-icon', size: 1024, svg: SILHOUETTE_SVG, style: 'scale: 0.55' },
  { name: 'notification-icon', size: 96, svg: SILHOUETTE_SVG, style: '' },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  for (const { name, size, svg, style } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block; ${style} }</style>${svg}`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();

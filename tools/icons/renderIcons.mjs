/** Draws the app's icons and splash image from the artwork's motif: a moon over a lake. */
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../findChromium.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../frontend/assets/images');

const STARS = [
  [20, 18],
  [33, 30],
  [44, 12],
  [72, 15],
  [83, 31],
  [12, 38],
];

/** Extends past the 100×100 view, because Android shows only the middle of an adaptive icon. */
const SCENE = `
  <defs>
    <linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y2="66">
      <stop stop-color="#14243B"/><stop offset=".6" stop-color="#1F6F72"/><stop offset="1" stop-color="#77F3BB"/>
    </linearGradient>
    <linearGradient id="lake" gradientUnits="userSpaceOnUse" x2="0" y1="66" y2="104">
      <stop stop-color="#4FB69A"/><stop offset=".35" stop-color="#1F6F72"/><stop offset="1" stop-color="#14243B"/>
    </linearGradient>
  </defs>
  <rect x="-30" y="-30" width="160" height="96" fill="url(#sky)"/>
  <rect x="-30" y="66" width="160" height="64" fill="url(#lake)"/>
  <g fill="#FBF8E6">
    ${STARS.map(([x, y]) => `<circle cx="${x}" cy="${y}" r=".55" opacity=".7"/>`).join('')}
    <circle cx="50" cy="39" r="25" opacity=".08"/><circle cx="50" cy="39" r="18.5" opacity=".14"/>
    <circle cx="50" cy="39" r="12.5"/>
    <rect x="33" y="72" width="34" height="2.4" rx="1.2" opacity=".8"/>
    <rect x="39" y="78.5" width="22" height="2.4" rx="1.2" opacity=".55"/>
    <rect x="44.5" y="85" width="11" height="2.4" rx="1.2" opacity=".35"/>
  </g>
  <path d="M-30 56C-10 58 0 48 16 51S44 66 62 66H-30Z" fill="#1F6F72"/>
  <path d="M34 66C56 66 68 52 86 52S112 60 130 56V66Z" fill="#194354"/>
  <path d="M-30 62C0 58 16 60 40 63.5S90 60 130 62V66.3H-30Z" fill="#14243B"/>`;

const SILHOUETTE = `
  <g fill="#FFFFFF">
    <circle cx="50" cy="34" r="20"/>
    <rect x="14" y="62" width="72" height="7" rx="3.5"/>
    <rect x="27" y="75" width="46" height="7" rx="3.5"/>
    <rect x="40" y="88" width="20" height="7" rx="3.5"/>
  </g>`;

const IMAGES = [
  { name: 'icon', size: 1024, viewBox: '0 0 100 100', content: SCENE },
  { name: 'adaptive-icon', size: 1024, viewBox: '-25 -25 150 150', content: SCENE },
  { name: 'adaptive-icon-monochrome', size: 1024, viewBox: '-45 -41 190 190', content: SILHOUETTE },
  { name: 'notification-icon', size: 96, viewBox: '0 4 100 100', content: SILHOUETTE },
  { name: 'splash-icon', size: 1024, viewBox: '0 0 100 100', content: SCENE, borderRadius: '50%' },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, viewBox, content, borderRadius = 0 } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin: 0">
       <svg viewBox="${viewBox}" style="display: block; border-radius: ${borderRadius}">${content}</svg>
     </body>`,
  );
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
}
await browser.close();

// Draws every icon from assets/mark.svg: npm run icons
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { browserPath } from './browser.mjs';

const GREEN = '#1E6B3C';
const ICONS = [
  { path: 'assets/icon.png', size: 1024, ground: GREEN, zoom: 1.15 },
  { path: 'assets/adaptive-icon.png', size: 1024, ground: 'none', zoom: 0.85 },
  { path: 'assets/splash.png', size: 512, ground: GREEN, zoom: 1.15, radius: '50%' },
  { path: 'public/icons/icon-192.png', size: 192, ground: GREEN, zoom: 1.15 },
  { path: 'public/icons/icon-512.png', size: 512, ground: GREEN, zoom: 1.15 },
];

const mark = readFileSync('assets/mark.svg', 'utf8');
const browser = await chromium.launch({ executablePath: browserPath() });
for (const { path, size, ground, zoom, radius = '0' } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>
      div { position: fixed; inset: 0; background: ${ground}; border-radius: ${radius} }
      svg { scale: ${zoom} }
    </style>
    <div>${mark}</div>`);
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();

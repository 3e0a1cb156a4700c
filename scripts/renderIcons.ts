import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from '../dev/chromium';
import { APP_DIRECTORY } from './expoCli';

const ASSETS_DIRECTORY = path.join(APP_DIRECTORY, 'assets');
const ICON_SIZE = 1024;
/** Android shows only the middle two thirds of an adaptive icon, so that variant is scaled down. */
const VARIANTS = [
  { fileName: 'icon.png', scale: 1, color: '#000000', background: '#FAFAF8' },
  { fileName: 'adaptive-icon.png', scale: 0.62, color: '#000000', background: 'transparent' },
  { fileName: 'splash-light.png', scale: 1, color: '#000000', background: 'transparent' },
  { fileName: 'splash-dark.png', scale: 1, color: '#FFFFFF', background: 'transparent' },
];

async function renderIcons(): Promise<void> {
  const svg = readFileSync(path.join(ASSETS_DIRECTORY, 'icon.svg'), 'utf8');
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const { fileName, scale, color, background } of VARIANTS) {
    await page.setContent(`<style>
      body { margin: 0; background: ${background} }
      svg { display: block; scale: ${scale}; color: ${color} }
    </style>${svg}`);
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();

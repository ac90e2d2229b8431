import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { CHROMIUM_ARGUMENTS, findChromium } from './support/chromium.mjs';
import { ROOT_DIRECTORY } from './support/environment.mjs';

const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'client/assets');
const ICONS = [
  // The App Store rejects an icon that has an alpha channel.
  { name: 'icon', sizePx: 1024, isOpaque: true },
  { name: 'adaptive-icon', sizePx: 1024 },
  { name: 'adaptive-icon-monochrome', sizePx: 1024 },
  { name: 'notification-icon', sizePx: 96 },
  { name: 'splash-icon', source: 'logo', sizePx: 512 },
  { name: 'logo', sizePx: 288 },
  { name: 'favicon', source: 'logo', sizePx: 96 },
];

const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGUMENTS });
const page = await browser.newPage();
for (const { name, source = name, sizePx, isOpaque } of ICONS) {
  const svg = await readFile(path.join(ASSET_DIRECTORY, `source/${source}.svg`), 'utf8');
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
  await page.screenshot({ path: path.join(ASSET_DIRECTORY, `${name}.png`), omitBackground: !isOpaque });
}
await browser.close();

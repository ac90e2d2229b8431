import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from './fixtures.js';
import { applyFontScale } from './font-scale.js';
import { VIEWPORTS } from './viewports.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../screenshots');
const BLOCKING_IMPACTS = ['serious', 'critical'];

const VARIANTS = {
  light: { colorScheme: 'light', viewport: VIEWPORTS.phone },
  dark: { colorScheme: 'dark', viewport: VIEWPORTS.phone },
  narrow: { colorScheme: 'light', viewport: VIEWPORTS.narrow },
  'large-text': { colorScheme: 'light', viewport: VIEWPORTS.smallPhone, fontScale: 2 },
  tablet: { colorScheme: 'light', viewport: VIEWPORTS.tablet },
  desktop: { colorScheme: 'light', viewport: VIEWPORTS.desktop },
  'desktop-dark': { colorScheme: 'dark', viewport: VIEWPORTS.desktop },
};

/** The variants of a main screen. */
export const ALL_VARIANTS = ['light', 'dark', 'narrow', 'desktop', 'desktop-dark'];

/** Resolves once fonts and images have loaded and a few frames have let `onLayout` handlers run. */
function waitForLayout(page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    await Promise.allSettled([...document.images].map((image) => image.decode()));
    for (let frameIndex = 0; frameIndex < 12; frameIndex += 1) await new Promise(requestAnimationFrame);
  });
}

async function applyVariant(page, { colorScheme, viewport, fontScale }) {
  await page.evaluate(applyFontScale, 1);
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await waitForLayout(page);
  if (!fontScale) return;
  await page.evaluate(applyFontScale, fontScale);
  await waitForLayout(page);
}

async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}

export const test = base.extend({
  contextOptions: { reducedMotion: 'reduce', deviceScaleFactor: 2 },

  /** Saves `<feature>/<name>.<variant>.png` for each variant and checks each with axe, unless `AXE=off`. */
  captureScreen: async ({}, use, testInfo) => {
    const directory = path.join(OUTPUT_DIRECTORY, path.basename(testInfo.file, '.scenes.js'));
    await use(async (page, name, variantNames = ['light', 'dark']) => {
      const viewport = page.viewportSize();
      for (const variantName of variantNames) {
        await applyVariant(page, VARIANTS[variantName]);
        await page.screenshot({
          path: path.join(directory, `${name}.${variantName}.png`),
          animations: 'disabled',
        });
        if (process.env.AXE !== 'off') {
          expect.soft(await findAccessibilityViolations(page), `axe on ${name}.${variantName}`).toEqual([]);
        }
      }
      await applyVariant(page, { colorScheme: 'light', viewport });
    });
  },
});

export { expect };

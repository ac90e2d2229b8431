import path from 'node:path';
import { findAccessibilityViolations } from './accessibility.js';
import { test as base, expect } from './fixtures.js';
import { applyFontScale } from './font-scale.js';
import { VIEWPORTS } from './viewports.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../screenshots');
const LAYOUT_FRAME_COUNT = 8;
const THEME_FRAME_COUNT = 3;

const PHONE = { viewport: VIEWPORTS.phone, insets: { top: 47, bottom: 34 } };
const DESKTOP = { viewport: VIEWPORTS.desktop };

/** `insets` are the device's safe area. `keyboard` is the part of a phone that an open keyboard leaves. */
const VARIANTS = {
  light: PHONE,
  dark: { ...PHONE, colorScheme: 'dark' },
  narrow: { viewport: VIEWPORTS.narrow, insets: { top: 20 } },
  keyboard: { viewport: VIEWPORTS.phoneWithKeyboard, insets: { top: 47 } },
  'large-text': { viewport: VIEWPORTS.smallPhone, insets: { top: 20 }, fontScale: 2 },
  tablet: { viewport: VIEWPORTS.tablet },
  desktop: DESKTOP,
  'desktop-dark': { ...DESKTOP, colorScheme: 'dark' },
};

/** The variants of a main screen. */
export const ALL_VARIANTS = ['light', 'dark', 'narrow', 'desktop', 'desktop-dark'];

/** The variants of a screen or dialog that takes text. */
export const FORM_VARIANTS = ['light', 'dark', 'keyboard'];

const cdpSessionByPage = new WeakMap();

/** The override lasts as long as its DevTools session, so each page keeps one. */
async function setSafeArea(page, insets) {
  if (!cdpSessionByPage.has(page)) cdpSessionByPage.set(page, await page.context().newCDPSession(page));
  await cdpSessionByPage
    .get(page)
    .send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 0, bottom: 0, ...insets } });
}

/** Resolves once fonts, images and CSS transitions are done, and `frameCount` frames have run `onLayout`. */
function waitForLayout(page, frameCount) {
  return page.evaluate(async (count) => {
    await document.fonts.ready;
    await Promise.allSettled([...document.images].map((image) => image.decode()));
    // react-native-safe-area-context reads new insets at the end of a transition.
    for (const animation of document.getAnimations()) {
      if (animation instanceof CSSTransition) animation.finish();
    }
    for (let frameIndex = 0; frameIndex < count; frameIndex += 1) await new Promise(requestAnimationFrame);
  }, frameCount);
}

/** Changes `page` from the variant `previous`, which is undefined at the start of a capture, to `variant`. */
async function applyVariant(page, variant, previous) {
  const { colorScheme = 'light', viewport, insets, fontScale } = variant;
  await page.emulateMedia({ colorScheme });
  if (viewport === previous?.viewport) return waitForLayout(page, THEME_FRAME_COUNT);

  if (previous?.fontScale) await page.evaluate(applyFontScale, 1);
  await setSafeArea(page, insets);
  await page.setViewportSize(viewport);
  await waitForLayout(page, LAYOUT_FRAME_COUNT);
  if (!fontScale) return;
  await page.evaluate(applyFontScale, fontScale);
  await waitForLayout(page, LAYOUT_FRAME_COUNT);
}

export const test = base.extend({
  contextOptions: { reducedMotion: 'reduce', deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },

  /** Saves `<feature>/<name>.<variant>.png` for each variant and checks each with axe, unless `AXE=off`. */
  captureScreen: async ({}, use, testInfo) => {
    const directory = path.join(OUTPUT_DIRECTORY, path.basename(testInfo.file, '.scenes.js'));
    await use(async (page, name, variantNames = ['light', 'dark']) => {
      const { width } = page.viewportSize();
      const initialVariant = Object.values(VARIANTS).find(({ viewport }) => viewport.width === width);
      let previous;
      for (const variantName of variantNames) {
        const variant = VARIANTS[variantName];
        await applyVariant(page, variant, previous);
        await page.screenshot({
          path: path.join(directory, `${name}.${variantName}.png`),
          animations: 'disabled',
        });
        if (process.env.AXE !== 'off') {
          // A change of theme alone leaves the elements as they were checked.
          const ruleIds = variant.viewport === previous?.viewport ? ['color-contrast'] : undefined;
          expect
            .soft(await findAccessibilityViolations(page, ruleIds), `axe on ${name}.${variantName}`)
            .toEqual([]);
        }
        previous = variant;
      }
      await applyVariant(page, initialVariant, previous);
    });
  },
});

export { expect };

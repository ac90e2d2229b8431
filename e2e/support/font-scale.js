/**
 * Runs in the page. Scales text as a phone's font setting does: only text grows, each up to its
 * `maxFontSizeMultiplier`. react-native-web leaves that prop out of the DOM, so it is read from React.
 */
export function applyFontScale(fontScale) {
  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  for (const element of document.querySelectorAll('[data-font-scaled]')) {
    element.style.removeProperty('font-size');
    element.style.removeProperty('line-height');
    delete element.dataset.fontScaled;
  }
  if (fontScale === 1) return;
  for (const element of document.querySelectorAll('[dir="auto"]')) {
    const scale = getScale(element);
    if (scale === 1 || element.style.fontSize) continue;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.fontScaled = '';
  }
}

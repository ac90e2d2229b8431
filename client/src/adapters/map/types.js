/**
 * @typedef {object} MapAdapter
 * @property {boolean} isConfigured False without an API key; the components must not be rendered then.
 * @property {Function} MapView Props: `ref` (`{moveCamera(camera)}`), `initialCamera`, `scheme`,
 *   `attributionInset`, `isInteractive`, `onCameraChange(camera)` when movement ends, `onTilesLoaded()`,
 *   `onError()`, `onPress()`, `children`. A camera's position is the centre of the whole view.
 * @property {Function} Marker Props: `lat`, `lng`, `zIndex`, `label`, `appearanceKey` (changes whenever
 *   `children` look different), `isAnimated`, `onPress()`, `children` (centred on the position).
 * @property {Function} Polyline Props: `positions`, `color`, `width`.
 * @property {Function} Circle Props: `lat`, `lng`, `radiusM`, `color` (`#rrggbb`).
 */

export const MARKER_ANIMATION_MS = 900;
export const CIRCLE_FILL_OPACITY = 0.15;

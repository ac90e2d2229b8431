import { wrapLongitude } from '~/utils/geo';

/** @typedef {{lat: number, lng: number, zoom: number}} Camera */

/** The width of the world at zoom 0, in points, on all three Google Maps platforms. */
export const TILE_SIZE = 256;
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 20;
export const STREET_ZOOM = 16;
const WORLD_CAMERA = { lat: 25, lng: 0, zoom: MIN_ZOOM };

const MAX_MERCATOR_LAT = 85.051129;

export const clampZoom = (zoom) => Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));

/** Returns the Web Mercator point of `position`, in points from the world's north-west corner. */
export function projectPosition({ lat, lng }, zoom) {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const sine = Math.sin((Math.min(MAX_MERCATOR_LAT, Math.max(-MAX_MERCATOR_LAT, lat)) * Math.PI) / 180);
  return { x: (lng / 360 + 0.5) * worldSize, y: (0.5 - Math.atanh(sine) / (2 * Math.PI)) * worldSize };
}

/** The inverse of `projectPosition`. */
export function unprojectPoint({ x, y }, zoom) {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    lat: (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / worldSize))) * 180) / Math.PI,
    lng: wrapLongitude((x / worldSize - 0.5) * 360),
  };
}

/** Returns `camera` with its centre moved by `x` and `y` points. */
export function panCamera(camera, { x, y }) {
  const centre = projectPosition(camera, camera.zoom);
  return { ...unprojectPoint({ x: centre.x + x, y: centre.y + y }, camera.zoom), zoom: camera.zoom };
}

/** Returns the offset of `position` from the camera's centre in points, across the antimeridian if shorter. */
export function getCameraOffset(camera, position) {
  const centre = projectPosition(camera, camera.zoom);
  const lng = camera.lng + wrapLongitude(position.lng - camera.lng);
  const point = projectPosition({ lat: position.lat, lng }, camera.zoom);
  return { x: point.x - centre.x, y: point.y - centre.y };
}

/**
 * Returns the closest camera, up to `maxZoom`, that shows all `positions` in a view of `size` less `padding`.
 * @returns {Camera}
 */
export function getFittingCamera(positions, { size, padding, maxZoom = STREET_ZOOM }) {
  if (positions.length === 0) return WORLD_CAMERA;

  const origin = { lat: positions[0].lat, lng: positions[0].lng, zoom: 0 };
  const [min, max] = [
    { x: 0, y: 0 },
    { x: 0, y: 0 },
  ];
  for (const position of positions) {
    const { x, y } = getCameraOffset(origin, position);
    Object.assign(min, { x: Math.min(min.x, x), y: Math.min(min.y, y) });
    Object.assign(max, { x: Math.max(max.x, x), y: Math.max(max.y, y) });
  }
  const width = Math.max(1, size.width - 2 * padding.horizontal);
  const height = Math.max(1, size.height - padding.top - padding.bottom);
  const zoom = Math.log2(Math.min(width / (max.x - min.x), height / (max.y - min.y)));
  const centre = panCamera(origin, { x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 });
  return panCamera(
    { ...centre, zoom: clampZoom(Math.min(maxZoom, zoom)) },
    { x: 0, y: (padding.bottom - padding.top) / 2 },
  );
}

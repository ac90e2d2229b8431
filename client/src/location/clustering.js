import Supercluster from 'supercluster';

import { TILE_SIZE, getCameraOffset } from './camera';

/** Most of a capsule's width, so that separate markers seldom overlap. */
const CLUSTER_RADIUS = 84;
/** Markers this far outside the view stay mounted, so that a pan reveals them in place. */
const VIEW_MARGIN = 160;
const WORLD_BOUNDS = [-180, -90, 180, 90];

/**
 * Splits `entries` into the single markers and the clusters that `camera` shows in a view of `size`.
 * An entry for which `isPinned` returns true is never clustered or culled.
 * @returns {{singles: object[], clusters: {id: string, lat: number, lng: number, entries: object[]}[]}}
 */
export function clusterEntries(entries, { camera, size, isPinned }) {
  const zoom = Math.round(camera.zoom);
  const index = new Supercluster({ radius: CLUSTER_RADIUS, extent: TILE_SIZE, minZoom: zoom, maxZoom: zoom });
  index.load(
    entries
      .filter((entry) => !isPinned(entry))
      .map((entry) => ({
        type: 'Feature',
        properties: { entry },
        geometry: { type: 'Point', coordinates: [entry.fix.lng, entry.fix.lat] },
      })),
  );

  const singles = entries.filter(isPinned);
  const clusters = [];
  for (const { properties, geometry } of index.getClusters(WORLD_BOUNDS, zoom)) {
    const [lng, lat] = geometry.coordinates;
    const { x, y } = getCameraOffset(camera, { lat, lng });
    if (Math.abs(x) > size.width / 2 + VIEW_MARGIN || Math.abs(y) > size.height / 2 + VIEW_MARGIN) continue;

    if (properties.cluster) {
      const members = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.entry);
      // Supercluster's ids change with every load; the least user id is stable while the group stays together.
      const id = members.map((entry) => entry.userId).sort()[0];
      clusters.push({ id, lat, lng, entries: members });
    } else {
      singles.push(properties.entry);
    }
  }
  return { singles, clusters };
}

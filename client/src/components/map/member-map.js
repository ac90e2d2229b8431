import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ClusterMarker } from '~/components/map/cluster-marker';
import { ClusterSheet } from '~/components/map/cluster-sheet';
import { MemberMarker } from '~/components/map/member-marker';
import { useRuntime } from '~/contexts/runtime-context';
import { useTheme } from '~/contexts/theme-context';
import { useSession } from '~/hooks/use-session';
import { STREET_ZOOM, getCameraOffset, getFittingCamera } from '~/location/camera';
import { clusterEntries } from '~/location/clustering';

/** Half a capsule, so that a fitted marker is whole. */
const MARKER_PADDING = { horizontal: 96, vertical: 36 };
/** Members who still cluster at this zoom stand together, and are offered as a list. */
const MAX_CLUSTER_ZOOM = 18;
const TRAIL_WIDTH = 4;

const getPositions = (entries) => entries.map((entry) => entry.fix);

/** The map of `MapCanvas`, once its `size` is known. */
export function MemberMap({
  ref,
  size,
  entries,
  selectedUserId,
  trail,
  insets,
  attributionInset,
  tiles,
  isInteractive,
  onSelect,
}) {
  const { MapView, Polyline } = useRuntime().adapters.map;
  const { colors, scheme } = useTheme();
  const ownUserId = useSession().userId;
  const isAnimated = !useReducedMotion();
  const mapRef = useRef(null);

  const getCamera = (positions, maxZoom) =>
    getFittingCamera(positions, {
      size,
      maxZoom,
      padding: {
        horizontal: MARKER_PADDING.horizontal,
        top: insets.top + MARKER_PADDING.vertical,
        bottom: insets.bottom + MARKER_PADDING.vertical,
      },
    });

  const [initialCamera] = useState(() => getCamera(getPositions(entries)));
  const [camera, setCamera] = useState(initialCamera);
  const [clusterUserIds, setClusterUserIds] = useState(null);
  const { singles, clusters } = useMemo(() => {
    const isPinned = (entry) => entry.isSos || entry.isSpeaking || entry.userId === selectedUserId;
    return clusterEntries(entries, { camera, size, isPinned });
  }, [entries, camera, size, selectedUserId]);

  const hasFittedRef = useRef(entries.length > 0);

  // A fitted trail is fitted again when the sheet changes its height.
  const fittedPositionsRef = useRef(null);

  function moveCamera(nextCamera) {
    fittedPositionsRef.current = null;
    hasFittedRef.current = true;
    mapRef.current.moveCamera(nextCamera);
  }

  function expandCluster(clusterId) {
    const members = clusters.find(({ id }) => id === clusterId).entries;
    if (camera.zoom >= MAX_CLUSTER_ZOOM - 0.5) setClusterUserIds(members.map((entry) => entry.userId));
    else moveCamera(getCamera(getPositions(members), MAX_CLUSTER_ZOOM));
  }

  // Markers get a handler that never changes, so that one fix does not render the others.
  const expandClusterRef = useRef(null);
  const handleClusterPress = useCallback((clusterId) => expandClusterRef.current(clusterId), []);
  useEffect(() => {
    expandClusterRef.current = expandCluster;
  });

  const hasEntries = entries.length > 0;
  const fitFirstEntries = useEffectEvent(
    () => hasFittedRef.current || moveCamera(getCamera(getPositions(entries))),
  );
  useEffect(() => {
    if (hasEntries) fitFirstEntries();
  }, [hasEntries]);

  // The selected marker must not end up under the sheet that it opens.
  const revealSelection = useEffectEvent(() => {
    if (trail && fittedPositionsRef.current === trail) {
      moveCamera(getCamera(trail));
      return;
    }
    const fix = entries.find((entry) => entry.userId === selectedUserId)?.fix;
    if (!fix) return;
    const { x, y } = getCameraOffset(camera, fix);
    const top = size.height / 2 + y - MARKER_PADDING.vertical;
    const bottom = size.height / 2 - y - MARKER_PADDING.vertical;
    const isVisible = Math.abs(x) < size.width / 2 && top >= insets.top && bottom >= insets.bottom;
    if (!isVisible) moveCamera(getCamera([fix], camera.zoom));
  });
  useEffect(() => {
    revealSelection();
  }, [selectedUserId, insets.bottom]);

  useImperativeHandle(ref, () => ({
    fitPositions(positions) {
      moveCamera(getCamera(positions));
      fittedPositionsRef.current = positions;
    },
    centerPosition: (position) => moveCamera(getCamera([position], Math.max(camera.zoom, STREET_ZOOM))),
  }));

  return (
    <>
      <MapView
        ref={mapRef}
        initialCamera={initialCamera}
        scheme={scheme}
        attributionInset={attributionInset}
        isInteractive={isInteractive}
        onCameraChange={setCamera}
        onTilesLoaded={tiles.onLoaded}
        onError={tiles.onError}
        onPress={() => onSelect(null)}
      >
        {trail?.length > 1 ? <Polyline positions={trail} color={colors.trail} width={TRAIL_WIDTH} /> : null}
        {clusters.map(({ id, lat, lng, entries: members }) => (
          <ClusterMarker
            key={id}
            id={id}
            lat={lat}
            lng={lng}
            count={members.length}
            onPress={handleClusterPress}
          />
        ))}
        {singles.map((entry) => (
          <MemberMarker
            key={entry.userId}
            entry={entry}
            isOwn={entry.userId === ownUserId}
            isSelected={entry.userId === selectedUserId}
            isAnimated={isAnimated}
            onSelect={onSelect}
          />
        ))}
      </MapView>
      {clusterUserIds ? (
        <ClusterSheet
          entries={entries.filter((entry) => clusterUserIds.includes(entry.userId))}
          onSelect={onSelect}
          onClose={() => setClusterUserIds(null)}
        />
      ) : null}
    </>
  );
}

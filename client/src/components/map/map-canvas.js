import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { MemberMap } from '~/components/map/member-map';
import { useRuntime } from '~/contexts/runtime-context';

const NO_INSETS = { top: 0, bottom: 0 };
const ignoreSelection = () => {};

/**
 * Fills its parent with a map of those `entries` that have a fix, and fits them when they first appear.
 * `tiles` comes from `useMapTiles`. `insets` is the height that overlays cover, and
 * `attributionInset` the part of it that Google's logo must stay above. `onSelect(userId | null)` must
 * keep its identity. `ref` offers `fitPositions(positions)` and `centerPosition(position)`.
 */
export function MapCanvas({
  entries,
  insets = NO_INSETS,
  attributionInset = 0,
  isInteractive = true,
  isCovered = false,
  onSelect = ignoreSelection,
  ...props
}) {
  const { isConfigured } = useRuntime().adapters.map;
  const [size, setSize] = useState(null);
  const locatedEntries = useMemo(
    () => (isCovered ? [] : entries.filter(({ fix }) => fix)),
    [entries, isCovered],
  );

  return (
    <View
      testID="map-canvas"
      aria-hidden={isCovered}
      className="absolute inset-0 overflow-hidden bg-page"
      // A hidden browser tab screen measures 0 × 0.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {isConfigured && size ? (
        <MemberMap
          size={size}
          entries={locatedEntries}
          insets={insets}
          attributionInset={attributionInset}
          isInteractive={isInteractive}
          onSelect={onSelect}
          {...props}
        />
      ) : null}
    </View>
  );
}

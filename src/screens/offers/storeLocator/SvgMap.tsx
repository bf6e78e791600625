import type {Coordinates} from '@cartpenny/domain';
import {useTheme} from '@rneui/themed';
import {useQuery} from '@tanstack/react-query';
import {useMemo, type ReactElement} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Svg, {Circle, G} from 'react-native-svg';
import QueryLoadState from '../../../components/QueryLoadState';
import {MIN_TOUCH_SIZE, usePalette} from '../../../context/theme';
import type {MapViewProps} from '../../../device';
import type {MapGeometry} from '../../../components/map/geometry';
import {MAP_COLORS} from '../../../components/map/mapColors';
import {layOutMarkers, ORIGIN_RADIUS} from '../../../components/map/markers';
import type {Point} from '../../../components/map/projection';
import type {MapSize} from '../../../components/map/viewport';
import BaseMap from './BaseMap';
import StoreMarker from './StoreMarker';
import {useMapGestures} from './useMapGestures';

/** Pixels drawn beyond each edge, which a drag reveals before the next redraw. */
const OVERSCAN = 220;

interface SvgMapProps extends MapViewProps {
  size: MapSize;
  origin: Coordinates;
}

async function loadMapGeometry(): Promise<MapGeometry> {
  return (await import('../../../components/map/bundledGeometry'))
    .bundledGeometry;
}

export default function SvgMap({
  viewport,
  pins,
  selectedPinId,
  size,
  origin,
  style,
  onViewportChange,
  onPinPress,
}: SvgMapProps): ReactElement {
  const palette = usePalette();
  const colors = MAP_COLORS[useTheme().theme.mode];
  const geometryQuery = useQuery({
    queryKey: ['map-geometry'],
    queryFn: loadMapGeometry,
    staleTime: Infinity,
  });

  const {frame, markers, originPoint, obstacles} = useMemo(
    () =>
      layOutMarkers(
        viewport,
        {width: size.width + 2 * OVERSCAN, height: size.height + 2 * OVERSCAN},
        origin,
        pins,
      ),
    [origin, pins, size, viewport],
  );

  // Touch targets can overlap, so a tap selects the nearest marker instead of the topmost.
  function handleTap([offsetX, offsetY]: Point): void {
    const [nearest] = markers
      .map(({id, bounds: [minX, minY, maxX, maxY]}) => ({
        id,
        distance: Math.hypot(
          (minX + maxX - frame.width) / 2 - offsetX,
          (minY + maxY - frame.height) / 2 - offsetY,
        ),
      }))
      .sort((left, right) => left.distance - right.distance);
    if (nearest && nearest.distance <= MIN_TOUCH_SIZE / 2) {
      onPinPress(nearest.id);
    }
  }
  const gestures = useMapGestures({
    viewport,
    size,
    onViewportChange,
    onTap: handleTap,
  });

  if (!geometryQuery.data) {
    return <QueryLoadState subject="the map" query={geometryQuery} />;
  }
  return (
    <GestureDetector gesture={gestures.gesture}>
      <View
        accessible
        role="img"
        aria-label="Map of the stores in the list"
        style={[style, {backgroundColor: colors.water}]}>
        <Animated.View aria-hidden style={[styles.drawing, gestures.style]}>
          <Svg width={frame.width} height={frame.height}>
            <BaseMap
              geometry={geometryQuery.data}
              frame={frame}
              colors={colors}
              obstacles={obstacles}
            />
            <G
              transform={`translate(${originPoint.join(' ')})`}
              fill={palette.link}>
              <Circle r={2.5 * ORIGIN_RADIUS} opacity={0.2} />
              <Circle
                r={ORIGIN_RADIUS}
                stroke={palette.onFill}
                strokeWidth={2.5}
              />
            </G>
            {markers.map(marker => (
              <StoreMarker
                key={marker.id}
                marker={marker}
                isSelected={marker.id === selectedPinId}
              />
            ))}
          </Svg>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  drawing: {
    position: 'absolute',
    left: -OVERSCAN,
    top: -OVERSCAN,
    pointerEvents: 'none',
  },
});

import type {Coordinates, StoreLocation} from '@cartpenny/domain';
import {Divider, makeStyles} from '@rneui/themed';
import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import ActionPill from '../../../components/ActionPill';
import AppText from '../../../components/AppText';
import ErrorBoundary from '../../../components/ErrorBoundary';
import IconButton from '../../../components/IconButton';
import RetailerLogo from '../../../components/retailers/RetailerLogo';
import {useAppStore, useDevice} from '../../../context/RuntimeContext';
import type {MapViewport, MapViewProps} from '../../../device';
import {
  calculateScaleBar,
  fitViewport,
  getPixelOffset,
  MAX_ZOOM,
  MIN_ZOOM,
  transformViewport,
  type MapSize,
} from '../../../components/map/viewport';
import SvgMap from './SvgMap';

const FITTED_STORE_COUNT = 8;
const MAX_SCALE_BAR_WIDTH = 90;
/** The pan distance in pixels after which the map offers a new search. */
const MIN_SEARCH_OFFSET = 40;

interface StoreMapProps {
  origin: Coordinates;
  stores: StoreLocation[];
  selectedStoreId: string | null;
  /** True if the user chose the area on the map, so that a new result must not move it. */
  isViewportKept: boolean;
  onStorePress(storeId: string): void;
  onSearchArea(center: Coordinates): void;
}

function MeasuredStoreMap({
  size,
  origin,
  stores,
  selectedStoreId,
  isViewportKept,
  onStorePress,
  onSearchArea,
}: StoreMapProps & {size: MapSize}): ReactElement {
  const styles = useStyles();
  const {MapView} = useDevice();
  const region = useAppStore('session', state => state.region);
  const [movement, setMovement] = useState<{
    origin: Coordinates;
    viewport: MapViewport;
  } | null>(null);
  const retailersById = useAppStore('offers', state => state.retailersById);
  const pins = useMemo(
    () =>
      stores.map(({id, name, retailerId, lat, lng}) => ({
        id,
        label: name,
        retailer: retailersById[retailerId] ?? {name},
        lat,
        lng,
      })),
    [retailersById, stores],
  );
  const fittedViewport = useMemo(
    () => fitViewport([origin, ...stores.slice(0, FITTED_STORE_COUNT)], size),
    [origin, size, stores],
  );

  const viewport =
    movement && (isViewportKept || movement.origin === origin)
      ? movement.viewport
      : fittedViewport;
  const isAwayFromSearch = [origin, fittedViewport.center].every(
    center =>
      Math.hypot(...getPixelOffset(viewport, center)) > MIN_SEARCH_OFFSET,
  );
  const scaleBar = calculateScaleBar(viewport, region, MAX_SCALE_BAR_WIDTH);
  const mapProps: MapViewProps = {
    viewport,
    pins,
    selectedPinId: selectedStoreId,
    style: StyleSheet.absoluteFill,
    onViewportChange: nextViewport =>
      setMovement({origin, viewport: nextViewport}),
    onPinPress: onStorePress,
  };

  function handleZoom(scale: number): void {
    mapProps.onViewportChange(transformViewport(viewport, {x: 0, y: 0, scale}));
  }

  return (
    <>
      {MapView ? (
        <MapView
          {...mapProps}
          renderPin={({id, retailer}) => (
            <View style={styles.pin}>
              <RetailerLogo
                retailer={retailer}
                size={id === selectedStoreId ? 44 : 30}
              />
            </View>
          )}
        />
      ) : (
        <SvgMap {...mapProps} size={size} origin={origin} />
      )}
      {isAwayFromSearch && (
        <View style={styles.searchButton}>
          <ActionPill
            title="Search this area"
            icon="refresh"
            onPress={() => onSearchArea(viewport.center)}
          />
        </View>
      )}
      <View
        accessible
        role="img"
        aria-label={`Map scale: ${scaleBar.label}`}
        style={styles.scale}>
        <AppText variant="caption">{scaleBar.label}</AppText>
        <View style={[styles.scaleBar, {width: scaleBar.width}]} />
      </View>
      <View style={styles.zoomButtons}>
        <IconButton
          icon="add"
          label="Zoom in"
          disabled={viewport.zoom >= MAX_ZOOM}
          onPress={() => handleZoom(2)}
        />
        <Divider />
        <IconButton
          icon="remove"
          label="Zoom out"
          disabled={viewport.zoom <= MIN_ZOOM}
          onPress={() => handleZoom(0.5)}
        />
      </View>
    </>
  );
}

export default function StoreMap(props: StoreMapProps): ReactElement {
  const [size, setSize] = useState<MapSize | null>(null);
  return (
    <View
      style={useStyles().map}
      // A hidden section has no size; keeping the last one keeps the viewport.
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && layout.height > 0 && setSize(layout)
      }>
      <ErrorBoundary subject="the map">
        {size && <MeasuredStoreMap {...props} size={size} />}
      </ErrorBoundary>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  map: {flex: 1, overflow: 'hidden'},
  pin: {padding: 2, borderRadius: 24, backgroundColor: colors.onFill},
  searchButton: {position: 'absolute', top: 0, alignSelf: 'center'},
  scale: {
    position: 'absolute',
    left: 8,
    bottom: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 4,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  scaleBar: {
    height: 6,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.text,
  },
  zoomButtons: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));

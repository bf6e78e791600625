import {getRetailerColor} from '@cartpenny/domain';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {Platform, StyleSheet} from 'react-native';
import MapView, {Marker, UrlTile, type Region} from 'react-native-maps';
import type {MapViewProps} from '../map';
import {
  convertToRegion,
  convertToViewport,
  TILE_SIZE,
  type MapSize,
} from './mapRegion';
import {loadTileUrlTemplate} from './mapTiles';

const MIN_TILE_ZOOM = 3;
const MAX_TILE_ZOOM = 9;
const MAX_ZOOM = 13;

export default function TileMap({
  size,
  viewport,
  pins,
  selectedPinId,
  renderPin,
  onViewportChange,
  onPinPress,
}: MapViewProps & {size: MapSize}): ReactElement {
  const mapRef = useRef<MapView>(null);
  const displayedViewportRef = useRef(viewport);
  const [urlTemplate, setUrlTemplate] = useState<string | null>(null);

  useEffect(() => {
    // The pins still work without tiles, and the next mount retries.
    loadTileUrlTemplate().then(setUrlTemplate, console.warn);
  }, []);

  useEffect(() => {
    const {center, zoom} = displayedViewportRef.current;
    if (
      viewport.zoom !== zoom ||
      viewport.center.lat !== center.lat ||
      viewport.center.lng !== center.lng
    ) {
      displayedViewportRef.current = viewport;
      mapRef.current?.animateToRegion(convertToRegion(viewport, size));
    }
  }, [viewport, size]);

  function handleRegionChange(region: Region): void {
    displayedViewportRef.current = convertToViewport(region, size);
    onViewportChange(displayedViewportRef.current);
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToRegion(viewport, size)}
      // `none` stops base map downloads on Android; on iOS the tiles replace the base map.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      minZoomLevel={MIN_TILE_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={handleRegionChange}>
      {urlTemplate !== null && (
        <UrlTile
          urlTemplate={urlTemplate}
          tileSize={TILE_SIZE}
          maximumNativeZ={MAX_TILE_ZOOM}
          shouldReplaceMapContent
        />
      )}
      {pins.map(pin => (
        <Marker
          key={pin.id}
          accessibilityLabel={pin.label}
          coordinate={{latitude: pin.lat, longitude: pin.lng}}
          pinColor={getRetailerColor(pin.retailer)}
          zIndex={Number(pin.id === selectedPinId)}
          onPress={() => onPinPress(pin.id)}>
          {/* Google Maps would copy each view to a bitmap on every frame. */}
          {Platform.OS === 'ios' ? renderPin?.(pin) : undefined}
        </Marker>
      ))}
    </MapView>
  );
}

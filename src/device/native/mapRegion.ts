import type {Region} from 'react-native-maps';
import type {MapViewport} from '../map';

export const TILE_SIZE = 256;

export interface MapSize {
  width: number;
  height: number;
}

export function convertToRegion(
  {center, zoom}: MapViewport,
  {width, height}: MapSize,
): Region {
  const degreesPerPoint = 360 / (TILE_SIZE * 2 ** zoom);
  const latitudeScale = Math.cos((center.lat * Math.PI) / 180);
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: degreesPerPoint * height * latitudeScale,
    longitudeDelta: degreesPerPoint * width,
  };
}

export function convertToViewport(
  region: Region,
  {width}: MapSize,
): MapViewport {
  // Android reports a negative span across the antimeridian.
  const longitudeDelta = (region.longitudeDelta + 360) % 360;
  return {
    center: {lat: region.latitude, lng: region.longitude},
    zoom: Math.log2((360 * width) / (TILE_SIZE * longitudeDelta)),
  };
}

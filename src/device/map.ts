import type {Coordinates, RetailerBrand} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface MapViewport {
  center: Coordinates;
  /** Web Mercator zoom level with 256-point tiles. */
  zoom: number;
}

export interface MapPin extends Coordinates {
  id: string;
  label: string;
  retailer: RetailerBrand;
}

export interface MapViewProps {
  viewport: MapViewport;
  pins: MapPin[];
  selectedPinId: string | null;
  style?: StyleProp<ViewStyle>;
  /** Replaces the colored pin where the map can show live views. */
  renderPin?(pin: MapPin): ReactElement;
  onViewportChange(viewport: MapViewport): void;
  onPinPress(pinId: string): void;
}

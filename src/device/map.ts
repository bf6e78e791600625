import type {Coordinates} from '@cartpenny/domain';
import type {StyleProp, ViewStyle} from 'react-native';

export interface MapViewport {
  center: Coordinates;
  /** Web Mercator zoom level with 256-point tiles. */
  zoom: number;
}

export interface MapPin extends Coordinates {
  id: string;
  label: string;
}

export interface MapViewProps {
  viewport: MapViewport;
  pins: MapPin[];
  selectedPinId: string | null;
  style?: StyleProp<ViewStyle>;
  onViewportChange(viewport: MapViewport): void;
  onPinPress(pinId: string): void;
}

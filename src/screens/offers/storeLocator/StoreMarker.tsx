import type {ReactElement} from 'react';
import {Circle, G, Path, Text} from 'react-native-svg';
import {usePalette} from '../../../context/theme';
import {
  DOT_RADIUS,
  PIN_PATH,
  type Marker,
} from '../../../components/map/markers';
import {MAP_FONT_FAMILY} from './BaseMap';

interface StoreMarkerProps {
  marker: Marker;
  isSelected: boolean;
}

export default function StoreMarker({
  marker: {id, label, point, isCollapsed},
  isSelected,
}: StoreMarkerProps): ReactElement {
  const palette = usePalette();
  const [initial] = label.toUpperCase();
  const paint = {
    fill: isSelected ? palette.warningFill : palette.primaryFill,
    stroke: palette.onFill,
    strokeWidth: 1.5,
  };
  return (
    <G testID={`pin-${id}`} transform={`translate(${point.join(' ')})`}>
      {isCollapsed && !isSelected ? (
        <Circle r={DOT_RADIUS} {...paint} />
      ) : (
        <>
          <Path d={PIN_PATH} {...paint} />
          <Text
            y={-13.5}
            fontFamily={MAP_FONT_FAMILY}
            fontSize={12}
            fontWeight="bold"
            textAnchor="middle"
            fill={isSelected ? palette.onWarningFill : palette.onFill}>
            {initial}
          </Text>
        </>
      )}
    </G>
  );
}

import {getInitials, getRetailerColor, getTextColorOn} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {Circle, ClipPath, G, Image, Path, Text} from 'react-native-svg';
import {
  DOT_RADIUS,
  PIN_CENTER_Y,
  PIN_PATH,
  type Marker,
} from '../../../components/map/markers';
import {getCatalogImageUrl} from '../../../components/pictures/CatalogImage';
import {useDevice} from '../../../context/RuntimeContext';
import {usePalette} from '../../../context/theme';
import {MAP_FONT_FAMILY} from './BaseMap';

const LOGO_RADIUS = 11.5;
const SELECTED_SCALE = 1.4;

interface StoreMarkerProps {
  marker: Marker;
  isSelected: boolean;
}

export default function StoreMarker({
  marker: {id, retailer, point, isCollapsed},
  isSelected,
}: StoreMarkerProps): ReactElement {
  const palette = usePalette();
  const {apiUrl} = useDevice().http;
  const paint = {
    fill: getRetailerColor(retailer),
    stroke: isSelected ? palette.warningFill : palette.onFill,
    strokeWidth: 1.5,
  };
  return (
    <G
      testID={`pin-${id}`}
      transform={`translate(${point.join(' ')}) scale(${isSelected ? SELECTED_SCALE : 1})`}>
      {isCollapsed && !isSelected ? (
        <Circle r={DOT_RADIUS} {...paint} />
      ) : (
        <>
          <Path d={PIN_PATH} {...paint} />
          <Text
            y={PIN_CENTER_Y + 4}
            fontFamily={MAP_FONT_FAMILY}
            fontSize={11}
            fontWeight="bold"
            textAnchor="middle"
            fill={getTextColorOn(paint.fill)}>
            {getInitials(retailer.name)}
          </Text>
          {retailer.logoKey && (
            <>
              <ClipPath id={`logo-${id}`}>
                <Circle cy={PIN_CENTER_Y} r={LOGO_RADIUS} />
              </ClipPath>
              <Image
                href={{uri: getCatalogImageUrl(apiUrl, retailer.logoKey)}}
                x={-LOGO_RADIUS}
                y={PIN_CENTER_Y - LOGO_RADIUS}
                width={2 * LOGO_RADIUS}
                height={2 * LOGO_RADIUS}
                preserveAspectRatio="xMidYMid slice"
                clipPath={`url(#logo-${id})`}
              />
            </>
          )}
        </>
      )}
    </G>
  );
}

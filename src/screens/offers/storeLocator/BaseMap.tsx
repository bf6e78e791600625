import {Fragment, memo, useId, type ReactElement} from 'react';
import {Platform} from 'react-native';
import {ClipPath, Defs, G, Path, Text} from 'react-native-svg';
import type {MapGeometry} from '../../../components/map/geometry';
import {
  createMapLabels,
  LABEL_HALO_WIDTH,
} from '../../../components/map/labels';
import {createMapLayers} from '../../../components/map/layers';
import type {MapColors} from '../../../components/map/mapColors';
import type {MapFrame} from '../../../components/map/paths';
import type {Bounds} from '../../../components/map/projection';

export const MAP_FONT_FAMILY = Platform.select({
  ios: 'System',
  android: 'sans-serif',
  default: 'Roboto, Arial, sans-serif',
});

interface BaseMapProps {
  geometry: MapGeometry;
  frame: MapFrame;
  colors: MapColors;
  /** Areas that labels must not cover, in the frame's pixels. */
  obstacles: Bounds[];
}

function BaseMap({
  geometry,
  frame,
  colors,
  obstacles,
}: BaseMapProps): ReactElement {
  const idPrefix = useId();
  return (
    <G strokeLinejoin="round">
      {createMapLayers(geometry, frame, colors).map(
        ({id, pathData, clipPathData, ...paint}) => (
          <Fragment key={id}>
            {clipPathData !== undefined && (
              <Defs>
                <ClipPath id={idPrefix + id}>
                  <Path d={clipPathData} />
                </ClipPath>
              </Defs>
            )}
            <Path
              d={pathData}
              clipPath={clipPathData && `url(#${idPrefix + id})`}
              {...paint}
            />
          </Fragment>
        ),
      )}
      {createMapLabels(geometry.places, frame, colors, obstacles).map(
        ({text, x, y, fontSize, fontWeight, color, haloColor}, index) => {
          const textProps = {
            x,
            y,
            fontSize,
            fontWeight,
            fontFamily: MAP_FONT_FAMILY,
            textAnchor: 'middle',
          } as const;
          return (
            <Fragment key={index}>
              <Text
                {...textProps}
                fill={haloColor}
                stroke={haloColor}
                strokeWidth={LABEL_HALO_WIDTH}>
                {text}
              </Text>
              <Text {...textProps} fill={color}>
                {text}
              </Text>
            </Fragment>
          );
        },
      )}
    </G>
  );
}

export default memo(BaseMap);

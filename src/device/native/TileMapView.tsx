import {lazy, Suspense, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {MapViewProps} from '../map';
import type {MapSize} from './mapRegion';

const TileMap = lazy(() => import('./TileMap'));

/** Loads react-native-maps on first use and measures the view, because a region depends on its size. */
export function TileMapView({style, ...mapProps}: MapViewProps): ReactElement {
  const [size, setSize] = useState<MapSize>({width: 0, height: 0});
  return (
    <View style={style} onLayout={event => setSize(event.nativeEvent.layout)}>
      <Suspense>
        {size.width > 0 && <TileMap {...mapProps} size={size} />}
      </Suspense>
    </View>
  );
}

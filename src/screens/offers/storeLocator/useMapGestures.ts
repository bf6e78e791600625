import {useLayoutEffect, useMemo, useRef, useState} from 'react';
import {Animated, type ViewStyle} from 'react-native';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import type {MapViewport} from '../../../device';
import type {Point} from '../../../components/map/projection';
import {
  clampScale,
  transformViewport,
  type MapSize,
  type MapTransform,
} from '../../../components/map/viewport';

const IDENTITY_TRANSFORM: MapTransform = {x: 0, y: 0, scale: 1};

interface MapGestureOptions {
  viewport: MapViewport;
  size: MapSize;
  onViewportChange(viewport: MapViewport): void;
  /** `offset` is in pixels from the map's centre. */
  onTap(offset: Point): void;
}

/** During a gesture only `style` changes, which moves the existing drawing. The viewport changes when it ends. */
export function useMapGestures(options: MapGestureOptions): {
  gesture: ComposedGesture;
  style: Animated.WithAnimatedValue<ViewStyle>;
} {
  const [translation] = useState(() => new Animated.ValueXY());
  const [scaleValue] = useState(() => new Animated.Value(1));
  const transformRef = useRef(IDENTITY_TRANSFORM);
  const optionsRef = useRef(options);
  useLayoutEffect(() => {
    optionsRef.current = options;
  });

  const {gesture, applyTransform} = useMemo(() => {
    function setTransform(transform: MapTransform): void {
      transformRef.current = transform;
      translation.setValue(transform);
      scaleValue.setValue(transform.scale);
    }

    function getCenterOffset(x: number, y: number): Point {
      const {width, height} = optionsRef.current.size;
      return [x - width / 2, y - height / 2];
    }

    function commitTransform(): void {
      const {viewport, onViewportChange} = optionsRef.current;
      onViewportChange(transformViewport(viewport, transformRef.current));
    }

    const pan = Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({changeX, changeY}) => {
        const {x, y, scale} = transformRef.current;
        setTransform({x: x + changeX, y: y + changeY, scale});
      })
      .onEnd(commitTransform);
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(event => {
        const {x, y, scale} = transformRef.current;
        const [focalX, focalY] = getCenterOffset(event.focalX, event.focalY);
        const ratio =
          clampScale(optionsRef.current.viewport, scale * event.scaleChange) /
          scale;
        setTransform({
          x: focalX + (x - focalX) * ratio,
          y: focalY + (y - focalY) * ratio,
          scale: scale * ratio,
        });
      })
      .onEnd(commitTransform);
    const tap = Gesture.Tap()
      .runOnJS(true)
      .onStart(({x, y}) => optionsRef.current.onTap(getCenterOffset(x, y)));
    return {
      gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap),
      applyTransform: setTransform,
    };
  }, [scaleValue, translation]);

  useLayoutEffect(
    () => applyTransform(IDENTITY_TRANSFORM),
    [applyTransform, options.viewport],
  );

  return {
    gesture,
    style: {
      transform: [...translation.getTranslateTransform(), {scale: scaleValue}],
    },
  };
}

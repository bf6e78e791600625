import type {Coordinates} from '@cartpenny/domain';
import type {MapPin, MapViewport} from '../../device';
import type {MapFrame} from './paths';
import {
  createBounds,
  hasOverlap,
  projectCoordinates,
  type Bounds,
  type Point,
} from './projection';
import {getPixelOffset, type MapSize} from './viewport';

/** The tip is at (0, 0). */
export const PIN_PATH = 'M0 0C-3-7-14-10-14-21a14 14 0 0 1 28 0C14-10 3-7 0 0Z';
export const PIN_CENTER_Y = -21;
const PIN_WIDTH = 28;
const PIN_HEIGHT = 35;
export const DOT_RADIUS = 4;
export const ORIGIN_RADIUS = 7;

/** A pin in the frame's pixels. */
export interface Marker extends MapPin {
  point: Point;
  bounds: Bounds;
  /** True if the marker is a dot, because its pin would cover an earlier one. */
  isCollapsed: boolean;
}

interface MarkerLayout {
  frame: MapFrame;
  /** In drawing order. */
  markers: Marker[];
  originPoint: Point;
  /** Areas that labels must not cover. */
  obstacles: Bounds[];
}

export function layOutMarkers(
  viewport: MapViewport,
  {width, height}: MapSize,
  origin: Coordinates,
  pins: MapPin[],
): MarkerLayout {
  function getFramePoint(coordinates: Coordinates): Point {
    const [x, y] = getPixelOffset(viewport, coordinates);
    return [x + width / 2, y + height / 2];
  }

  const markers: Marker[] = [];
  for (const pin of pins) {
    const point = getFramePoint(pin);
    const pinBounds = createBounds(
      [point[0], point[1] - PIN_HEIGHT / 2],
      PIN_WIDTH,
      PIN_HEIGHT,
    );
    if (!hasOverlap(pinBounds, [0, 0, width, height])) {
      continue;
    }
    if (
      markers.some(
        ({bounds, isCollapsed}) =>
          !isCollapsed && hasOverlap(bounds, pinBounds),
      )
    ) {
      const bounds = createBounds(point, 2 * DOT_RADIUS, 2 * DOT_RADIUS);
      markers.unshift({...pin, point, bounds, isCollapsed: true});
    } else {
      markers.push({...pin, point, bounds: pinBounds, isCollapsed: false});
    }
  }
  const originPoint = getFramePoint(origin);
  return {
    frame: {
      center: projectCoordinates(viewport.center),
      zoom: viewport.zoom,
      width,
      height,
    },
    markers,
    originPoint,
    obstacles: [
      createBounds(originPoint, 2 * ORIGIN_RADIUS, 2 * ORIGIN_RADIUS),
      ...markers.map(({bounds}) => bounds),
    ],
  };
}

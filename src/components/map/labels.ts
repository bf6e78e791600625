import type {Place} from './geometry';
import type {MapColors} from './mapColors';
import {getFrameBounds, type MapFrame} from './paths';
import {
  createBounds,
  getWorldSize,
  hasOverlap,
  type Bounds,
} from './projection';

const MIN_DISTRICT_ZOOM = 10;
const STATE_ZOOM_RANGE = {min: 4.5, max: 8};
const MIN_WATER_ZOOM = 5;
const CITY_POPULATION = 200_000;
/** The mean advance of a sans-serif letter, in ems. */
const LETTER_WIDTH = {mixedCase: 0.56, upperCase: 0.68};
const LABEL_FONT_SIZE = 12;
const CITY_FONT_SIZE = 15;
const LABEL_SPACING = 20;

export const LABEL_HALO_WIDTH = 3;

interface MapLabel {
  text: string;
  /** The centre of the baseline, in the frame's pixels. */
  x: number;
  y: number;
  bounds: Bounds;
  fontSize: number;
  fontWeight: 'normal' | 'bold';
  color: string;
  haloColor: string;
}

function isKindVisible({kind}: Place, zoom: number): boolean {
  switch (kind) {
    case 'district':
      return zoom >= MIN_DISTRICT_ZOOM;
    case 'state':
      return zoom >= STATE_ZOOM_RANGE.min && zoom <= STATE_ZOOM_RANGE.max;
    case 'water':
      return zoom >= MIN_WATER_ZOOM;
    case 'town':
      return true;
  }
}

/** Labels the frame's places in priority order, skipping any that would overlap a label or one of `obstacles`. */
export function createMapLabels(
  places: Place[],
  frame: MapFrame,
  colors: MapColors,
  obstacles: Bounds[] = [],
): MapLabel[] {
  const worldSize = getWorldSize(frame.zoom);
  const [minX, minY, maxX, maxY] = getFrameBounds(frame, 0);
  // 1,000,000 at zoom 3, and about 4,000 at zoom 9.
  const minPopulation = 1_000_000 / 2.5 ** (frame.zoom - 3);
  const labels: MapLabel[] = [];
  for (const place of places) {
    const {kind, name, point, population} = place;
    if (population < minPopulation) {
      break;
    }
    if (
      point[0] < minX ||
      point[0] > maxX ||
      point[1] < minY ||
      point[1] > maxY ||
      !isKindVisible(place, frame.zoom)
    ) {
      continue;
    }
    const isArea = kind === 'district' || kind === 'state';
    const isCity =
      kind === 'town' &&
      population >= Math.max(CITY_POPULATION, 5 * minPopulation);
    const fontSize = isCity ? CITY_FONT_SIZE : LABEL_FONT_SIZE;
    const width =
      name.length *
      fontSize *
      (isArea ? LETTER_WIDTH.upperCase : LETTER_WIDTH.mixedCase);
    const x = (point[0] - minX) * worldSize;
    const y = (point[1] - minY) * worldSize;
    // A label moves up or down by up to two lines to clear an obstacle.
    const centerY = [0, 1, -1, 2, -2]
      .map(lineOffset => y + lineOffset * fontSize)
      .find(candidateY => {
        const bounds = createBounds([x, candidateY], width, fontSize);
        return !obstacles.some(obstacle => hasOverlap(obstacle, bounds));
      });
    if (centerY === undefined) {
      continue;
    }
    const spacedBounds = createBounds(
      [x, centerY],
      width + LABEL_SPACING,
      fontSize + 1.5 * LABEL_SPACING,
    );
    if (!labels.some(({bounds}) => hasOverlap(bounds, spacedBounds))) {
      const landColor = isArea ? colors.areaLabel : colors.townLabel;
      labels.push({
        text: isArea ? name.toUpperCase() : name,
        x,
        y: centerY + fontSize / 3,
        bounds: createBounds([x, centerY], width, fontSize),
        fontSize,
        fontWeight: isCity ? 'bold' : 'normal',
        color: kind === 'water' ? colors.waterLabel : landColor,
        haloColor: kind === 'water' ? colors.water : colors.urban,
      });
    }
  }
  return labels;
}

export const WHITE = '#fff';
export const CREAM = '#fff8ea';
export const SILVER = '#cfd8dc';
export const STEEL = '#a7b6bd';
export const INK = '#37303a';
/** Translucent overlays, which work on any fill. */
export const SHADE = '#0000001a';
export const GLOSS = '#ffffff55';

export function drawPath(pathData: string, fill: string): string {
  return `<path d="${pathData}" fill="${fill}" fill-rule="evenodd"/>`;
}

export function drawLine(
  pathData: string,
  stroke: string,
  width: number,
): string {
  return `<path d="${pathData}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Draws a rectangle that is centred on the vertical axis. */
export function drawBar(
  top: number,
  width: number,
  height: number,
  fill: string,
  radius: number = 0,
): string {
  return `<rect x="${-width / 2}" y="${top}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
): string {
  return drawEllipse(x, y, radius, radius, fill);
}

export function applyTransform(transform: string, ...shapes: string[]): string {
  return `<g transform="${transform}">${shapes.join('')}</g>`;
}

/** `points` lists the copies' origins, as in `"0,0 10,-5"`. */
export function repeatShapes(points: string, ...shapes: string[]): string {
  return points
    .split(' ')
    .map(point => applyTransform(`translate(${point})`, ...shapes))
    .join('');
}

export function drawDots(points: string, radius: number, fill: string): string {
  return repeatShapes(points, drawCircle(0, 0, radius, fill));
}

export function repeatRadially(copyCount: number, shape: string): string {
  return Array.from({length: copyCount}, (_, index) =>
    applyTransform(`rotate(${(360 * index) / copyCount})`, shape),
  ).join('');
}

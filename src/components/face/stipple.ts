/** Geometry of the dots that the brand and the zone map are drawn with. */

export interface Point {
  x: number;
  y: number;
}

export interface Dot extends Point {
  radius: number;
}

export type DotShape = 'round' | 'teardrop' | 'elongated';

/** Outlines with the same area, centered on the origin, for a radius of 1. */
const OUTLINES: Record<
  DotShape,
  { top: number; segments: (scale: (length: number) => string) => string }
> = {
  round: {
    top: -1,
    segments: (scale) =>
      `a${scale(1)},${scale(1)} 0 1 0 0,${scale(2)}a${scale(1)},${scale(1)} 0 1 0 0,${scale(-2)}`,
  },
  elongated: {
    top: -1.45,
    segments: (scale) =>
      `a${scale(0.7)},${scale(1.45)} 0 1 0 0,${scale(2.9)}a${scale(0.7)},${scale(1.45)} 0 1 0 0,${scale(-2.9)}`,
  },
  teardrop: {
    top: -1.6,
    segments: (scale) =>
      `l${scale(0.82)},${scale(1.55)}a${scale(0.93)},${scale(0.93)} 0 1 1 ${scale(-1.64)},0`,
  },
};

/** Returns one SVG path for all `dots`, which draws much faster than one element per dot. */
export function buildDotsPath(dots: readonly Dot[], shape: DotShape = 'round'): string {
  const { top, segments } = OUTLINES[shape];
  return dots
    .map(({ x, y, radius }) => {
      const scale = (length: number) => (length * radius).toFixed(3);
      return `M${x.toFixed(2)},${(y + top * radius).toFixed(2)}${segments(scale)}z`;
    })
    .join('');
}

/** Returns a hexagonal grid that is centered on the origin and covers `extent` on each side. */
export function createHexGrid(pitch: number, extent: number): Point[] {
  const rowHeight = (pitch * Math.sqrt(3)) / 2;
  const maxIndex = Math.ceil(extent / rowHeight);
  const points: Point[] = [];
  for (let row = -maxIndex; row <= maxIndex; row++) {
    for (let column = -maxIndex; column <= maxIndex; column++) {
      points.push({ x: (column + (row % 2) / 2) * pitch, y: row * rowHeight });
    }
  }
  return points;
}

/** Geometry of the dots that the brand and the zone map are drawn with. */
import type { PoreShape } from '@/api/generated/api';

export interface Point {
  x: number;
  y: number;
}

export interface Dot extends Point {
  radius: number;
}

function drawEllipse({ x, y }: Point, radiusX: number, radiusY: number): string {
  const arc = `A${radiusX},${radiusY} 0 1 0`;
  return `M${x},${y - radiusY}${arc} ${x},${y + radiusY}${arc} ${x},${y - radiusY}Z`;
}

function drawTeardrop({ x, y, radius }: Dot): string {
  const halfChord = radius * 0.82;
  const bulbRadius = radius * 0.93;
  const tip = `M${x},${y - radius * 1.6}L${x + halfChord},${y}`;
  return `${tip}A${bulbRadius},${bulbRadius} 0 1 1 ${x - halfChord},${y}Z`;
}

/** Each shape has about the area of a circle with the dot's radius. */
const DRAW_BY_SHAPE: Record<PoreShape, (dot: Dot) => string> = {
  round: (dot) => drawEllipse(dot, dot.radius, dot.radius),
  elongated: (dot) => drawEllipse(dot, dot.radius * 0.7, dot.radius * 1.4),
  teardrop: drawTeardrop,
};

/** Returns one SVG path for all `dots`, which draws much faster than one element per dot. */
export function buildDotsPath(dots: readonly Dot[], shape: PoreShape = 'round'): string {
  return dots.map(DRAW_BY_SHAPE[shape]).join('');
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

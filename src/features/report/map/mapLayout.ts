/** Positions on the zone map, in face coordinates. */
import type { Zone } from '@/api/generated/api';
import type { Bounds } from '@/components/face/paths';

/** The face with room for a callout on each side. */
export const ANNOTATED_BOUNDS: Bounds = { x: -132, y: -118, width: 264, height: 224 };

interface ZoneLayout {
  touchBounds: Bounds;
  /** The part of the face that Zone detail shows. */
  closeUpBounds: Bounds;
  calloutSide: 'left' | 'right';
  /** The vertical center of the callout's score. */
  calloutY: number;
  leaderPath: string;
}

export const ZONE_LAYOUTS: Record<Zone, ZoneLayout> = {
  forehead: {
    touchBounds: { x: -60, y: -102, width: 120, height: 58 },
    closeUpBounds: { x: -66, y: -122, width: 132, height: 132 },
    calloutSide: 'left',
    calloutY: -86,
    leaderPath: 'M-102,-86 H-44',
  },
  nose: {
    touchBounds: { x: -19, y: -38, width: 38, height: 60 },
    closeUpBounds: { x: -36, y: -44, width: 72, height: 72 },
    calloutSide: 'right',
    calloutY: -42,
    leaderPath: 'M102,-42 H92 L62,-17 H7',
  },
  left_cheek: {
    touchBounds: { x: -70, y: -16, width: 51, height: 62 },
    closeUpBounds: { x: -86, y: -30, width: 86, height: 86 },
    calloutSide: 'left',
    calloutY: 50,
    leaderPath: 'M-102,50 H-80 L-58,30',
  },
  right_cheek: {
    touchBounds: { x: 19, y: -16, width: 51, height: 62 },
    closeUpBounds: { x: 0, y: -30, width: 86, height: 86 },
    calloutSide: 'right',
    calloutY: 40,
    leaderPath: 'M102,40 H76 L60,24',
  },
  chin: {
    touchBounds: { x: -30, y: 58, width: 60, height: 42 },
    closeUpBounds: { x: -42, y: 22, width: 84, height: 84 },
    calloutSide: 'right',
    calloutY: 94,
    leaderPath: 'M102,94 H54 L22,78',
  },
};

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
    touchBounds: { x: -68, y: -103, width: 136, height: 64 },
    closeUpBounds: { x: -80, y: -122, width: 160, height: 120 },
    calloutSide: 'left',
    calloutY: -86,
    leaderPath: 'M-102,-86 H-50',
  },
  nose: {
    touchBounds: { x: -19, y: -38, width: 38, height: 60 },
    closeUpBounds: { x: -45, y: -44, width: 90, height: 72 },
    calloutSide: 'right',
    calloutY: -42,
    leaderPath: 'M102,-42 H92 L62,-17 H10',
  },
  left_cheek: {
    touchBounds: { x: -70, y: -20, width: 51, height: 84 },
    closeUpBounds: { x: -100, y: -36, width: 140, height: 116 },
    calloutSide: 'left',
    calloutY: 30,
    leaderPath: 'M-102,30 H-66',
  },
  right_cheek: {
    touchBounds: { x: 19, y: -20, width: 51, height: 84 },
    closeUpBounds: { x: -40, y: -36, width: 140, height: 116 },
    calloutSide: 'right',
    calloutY: 30,
    leaderPath: 'M102,30 H66',
  },
  chin: {
    touchBounds: { x: -37, y: 44, width: 74, height: 56 },
    closeUpBounds: { x: -58, y: 10, width: 116, height: 96 },
    calloutSide: 'right',
    calloutY: 94,
    leaderPath: 'M102,94 H46 L28,84',
  },
};

/** Converts the server's findings to the coordinates of an upright, mirror-view face crop. */
import type { Metric as FindingMetric, ScanFindings, Zone } from '@/api/generated/api';
import type { Bounds } from '@/components/face/paths';
import type { Dot, Point } from '@/components/face/stipple';
import type { Metric } from '@/constants/skin';
import type { PhotoEdits } from '@/services/cropPhoto';

import { computeBounds, type Size } from './viewport';

/** On each side of the upright face, as fractions of its size. They fill the photo frame. */
const CROP_MARGINS = { x: 0.3, y: 0.06 };

const METRIC_NAMES: Record<FindingMetric, Metric> = {
  pore_size: 'poreSize',
  oil: 'oil',
  redness: 'redness',
  dark_spots: 'darkSpots',
  breakouts: 'breakouts',
  blackheads: 'blackheads',
};

interface ZoneOverlay {
  zone: Zone;
  outline: Point[];
  marks: (Dot & { metric: Metric })[];
  regions: { metric: Metric; outline: Point[] }[];
}

/** Stored beside each crop. Lengths are in the crop's pixels. */
export interface Overlay extends Size {
  faceBounds: Bounds;
  zones: ZoneOverlay[];
}

export function planPhotoEdits(findings: ScanFindings, isMirrored: boolean): PhotoEdits {
  const { faceBox, quarterTurnCount } = findings;
  const [left = 0, top = 0, right = 1, bottom = 1] = faceBox;
  const isSideways = quarterTurnCount % 2 === 1;
  const marginX = (right - left) * (isSideways ? CROP_MARGINS.y : CROP_MARGINS.x);
  const marginY = (bottom - top) * (isSideways ? CROP_MARGINS.x : CROP_MARGINS.y);
  const crop = computeBounds([
    { x: Math.max(left - marginX, 0), y: Math.max(top - marginY, 0) },
    { x: Math.min(right + marginX, 1), y: Math.min(bottom + marginY, 1) },
  ]);
  return { crop, quarterTurnCount, isFlipped: !isMirrored };
}

const roundToTenth = (value: number) => Math.round(value * 10) / 10;

/** `size` is that of the photo after `edits`. */
export function buildOverlay(findings: ScanFindings, edits: PhotoEdits, size: Size): Overlay {
  const { crop, quarterTurnCount, isFlipped } = edits;
  const { width, height } = size;
  const uncroppedWidth = (quarterTurnCount % 2 === 1 ? height : width) / crop.width;

  function mapPoint([photoX = 0, photoY = 0]: readonly number[]): Point {
    let x = (photoX - crop.x) / crop.width;
    let y = (photoY - crop.y) / crop.height;
    for (let turn = 0; turn < quarterTurnCount; turn++) [x, y] = [1 - y, x];
    if (isFlipped) x = 1 - x;
    return { x: roundToTenth(x * width), y: roundToTenth(y * height) };
  }

  const faceCorners = [findings.faceBox.slice(0, 2), findings.faceBox.slice(2)];
  return {
    width,
    height,
    faceBounds: computeBounds(faceCorners.map(mapPoint)),
    zones: findings.zones.map(({ zone, outline, marks, regions }) => ({
      zone,
      outline: outline.map(mapPoint),
      marks: marks.map(({ metric, x, y, radius }) => ({
        metric: METRIC_NAMES[metric],
        ...mapPoint([x, y]),
        radius: roundToTenth(radius * uncroppedWidth),
      })),
      regions: regions.map((region) => ({
        metric: METRIC_NAMES[region.metric],
        outline: region.outline.map(mapPoint),
      })),
    })),
  };
}

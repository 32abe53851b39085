/** The part of a photo that a frame shows, in the photo's pixels. */
import type { Bounds } from '@/components/face/paths';
import type { Point } from '@/components/face/stipple';

export interface Size {
  width: number;
  height: number;
}

export function computeBounds(points: readonly Point[]): Bounds {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** Returns the smallest viewport with the shape of `frame` that is centered on all of `focus`. */
export function fitViewport(focus: Bounds, frame: Size): Bounds {
  const scale = Math.max(focus.width / frame.width, focus.height / frame.height);
  const [width, height] = [frame.width * scale, frame.height * scale];
  const x = focus.x + (focus.width - width) / 2;
  const y = focus.y + (focus.height - height) / 2;
  return { x, y, width, height };
}

/** `anchor`, a position as fractions of the frame, shows the same point of the photo afterwards. */
export function resizeViewport(viewport: Bounds, width: number, anchor: Point): Bounds {
  const height = (viewport.height * width) / viewport.width;
  const x = viewport.x + (viewport.width - width) * anchor.x;
  const y = viewport.y + (viewport.height - height) * anchor.y;
  return { x, y, width, height };
}

function clampOffset(offset: number, slack: number): number {
  return slack < 0 ? slack / 2 : Math.min(Math.max(offset, 0), slack);
}

/** Moves `viewport` inside `photo`, or centers it along an axis on which it is larger. */
export function clampViewport(viewport: Bounds, photo: Size): Bounds {
  return {
    ...viewport,
    x: clampOffset(viewport.x, photo.width - viewport.width),
    y: clampOffset(viewport.y, photo.height - viewport.height),
  };
}

/** The part of a photo that a frame shows, in the photo's pixels. */
import type { Bounds } from '@/components/face/paths';
import type { Point } from '@/components/face/stipple';

/** The size of a fitted viewport, relative to the smallest one that holds the focus. */
const FIT_PADDING = 1.1;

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

/** Returns a viewport with the shape of `frame` around `focus`, padded as far as `photo` allows. */
export function fitViewport(focus: Bounds, frame: Size, photo: Size): Bounds {
  const focusScale = Math.max(focus.width / frame.width, focus.height / frame.height);
  const photoScale = Math.min(photo.width / frame.width, photo.height / frame.height);
  const scale = Math.max(focusScale, Math.min(focusScale * FIT_PADDING, photoScale));
  const [width, height] = [frame.width * scale, frame.height * scale];
  const x = focus.x + (focus.width - width) / 2;
  const y = focus.y + (focus.height - height) / 2;
  return clampViewport({ x, y, width, height }, photo);
}

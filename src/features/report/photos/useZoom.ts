import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import type { Bounds } from '@/components/face/paths';
import type { Point } from '@/components/face/stipple';

import { clampViewport, fitViewport, resizeViewport, type Size } from './viewport';

const MAX_ZOOM = 6;
const BUTTON_ZOOM = 2.5;
const CENTER = { x: 0.5, y: 0.5 };

/**
 * Pinch and pan over `photo`, starting on `focus`.
 * The viewport is React state, not a transform, so that the overlay is redrawn sharp at any zoom.
 */
export function useZoom(photo: Size, focus: Bounds, frame: Size) {
  const initial = fitViewport(focus, frame, photo);
  const [zoomed, setZoomed] = useState<Bounds | null>(null);

  function zoomBy(factor: number, anchor: Point) {
    setZoomed((current) => {
      const viewport = current ?? initial;
      const width = Math.max(viewport.width / factor, initial.width / MAX_ZOOM);
      if (width >= initial.width) return null;
      return clampViewport(resizeViewport(viewport, width, anchor), photo);
    });
  }

  function panBy(offset: Point) {
    setZoomed((current) => {
      if (!current) return null;
      const scale = current.width / frame.width;
      const [x, y] = [current.x - offset.x * scale, current.y - offset.y * scale];
      return clampViewport({ ...current, x, y }, photo);
    });
  }

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoomBy(scaleChange, { x: focalX / frame.width, y: focalY / frame.height }),
    );
  // Until the photo is zoomed, a drag scrolls the screen.
  const pan = Gesture.Pan()
    .enabled(zoomed !== null)
    .minDistance(1)
    .averageTouches(true)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => panBy({ x: changeX, y: changeY }));

  return {
    viewport: zoomed ?? initial,
    isZoomed: zoomed !== null,
    gesture: Gesture.Simultaneous(pinch, pan),
    toggleZoom: () => (zoomed ? setZoomed(null) : zoomBy(BUTTON_ZOOM, CENTER)),
  };
}

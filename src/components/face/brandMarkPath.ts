import { buildDotsPath, createHexGrid } from './stipple';

export const BRAND_MARK_VIEW_BOX = '-50 -50 100 100';

/** An oval of dots that grow toward the lower right, like a face lit from the upper left. */
export const BRAND_MARK_PATH = buildDotsPath(
  createHexGrid(8, 40)
    .filter(({ x, y }) => Math.hypot(x / 26.5, y / 35.5) <= 1)
    .map(({ x, y }) => ({ x, y, radius: 2.35 + (x + y * 0.8) * 0.038 })),
);

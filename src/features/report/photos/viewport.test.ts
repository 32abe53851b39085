import { clampViewport, fitViewport, resizeViewport } from './viewport';

const PHOTO = { width: 100, height: 100 };

test('a fitted viewport is centered on a tall focus, with padding', () => {
  const { x, y, width } = fitViewport({ x: 40, y: 10, width: 20, height: 60 }, PHOTO, PHOTO);

  expect([x, y, width].map(Math.round)).toEqual([17, 7, 66]);
});

test('padding does not reach beyond the photo', () => {
  const viewport = fitViewport({ x: 20, y: 2, width: 60, height: 96 }, PHOTO, PHOTO);

  expect(viewport).toEqual({ x: 0, y: 0, ...PHOTO });
});

test('resizing keeps the point under the anchor', () => {
  const viewport = resizeViewport({ x: 0, y: 0, ...PHOTO }, 50, { x: 1, y: 0.5 });

  expect(viewport).toEqual({ x: 50, y: 25, width: 50, height: 50 });
});

test('a viewport cannot leave the photo', () => {
  const viewport = clampViewport({ x: -10, y: 90, width: 50, height: 50 }, PHOTO);

  expect(viewport).toMatchObject({ x: 0, y: 50 });
});

test('a viewport that is wider than the photo is centered', () => {
  expect(clampViewport({ x: 5, y: 0, width: 120, height: 50 }, PHOTO).x).toBe(-10);
});

import { FINDINGS } from '@test-support/reports';

import { buildOverlay, planPhotoEdits } from './overlay';

const WHOLE_PHOTO = { x: 0, y: 0, width: 1, height: 1 };
const SIZE = { width: 1000, height: 2000 };

function mapMark(quarterTurnCount: number, isFlipped: boolean, crop = WHOLE_PHOTO) {
  return buildOverlay(FINDINGS, { crop, quarterTurnCount, isFlipped }, SIZE).zones[0]?.marks[0];
}

test.each([
  [0, false, { x: 400, y: 500 }],
  [0, true, { x: 600, y: 500 }],
  [1, false, { x: 750, y: 800 }],
  [1, true, { x: 250, y: 800 }],
  [2, false, { x: 600, y: 1500 }],
  [3, false, { x: 250, y: 1200 }],
])('a mark follows %d clockwise turns and a flip of %s', (turnCount, isFlipped, expected) => {
  expect(mapMark(turnCount, isFlipped)).toMatchObject(expected);
});

test('a mark follows the crop', () => {
  const crop = { x: 0.3, y: 0.2, width: 0.5, height: 0.5 };

  expect(mapMark(0, false, crop)).toEqual({ metric: 'breakouts', x: 200, y: 200, radius: 20 });
});

test("a sideways photo's radius is measured along its original width", () => {
  expect(mapMark(1, false)?.radius).toBe(20);
});

test.each([true, false])('a photo with isMirrored %s ends in mirror view', (isMirrored) => {
  expect(planPhotoEdits(FINDINGS, isMirrored).isFlipped).toBe(!isMirrored);
});

test('the crop stays inside the photo', () => {
  const { crop } = planPhotoEdits({ ...FINDINGS, faceBox: [-0.05, 0.01, 0.99, 1.1] }, false);

  expect(crop).toEqual(WHOLE_PHOTO);
});

import { chooseFraming, DISTANCE_TOLERANCE_MM } from './framing';

/** The resolution at the far end of the accepted range. */
function computeLeastPixelsPerMm(photoWidth: number, focalLengthMm: number | null) {
  const { distanceMm, viewWidthMm } = chooseFraming({ photoWidth, focalLengthMm }, 0);
  return (photoWidth / viewWidthMm) * (distanceMm / (distanceMm + DISTANCE_TOLERANCE_MM));
}

const chooseDistance = (photoWidth: number, blurCount = 0) =>
  chooseFraming({ photoWidth, focalLengthMm: 26 }, blurCount).distanceMm;

it.each([
  [32, 4896, 22, 8],
  [12, 3024, 23, 8],
  [12, 3000, null, 8],
  [7, 2316, 32, 6],
  [7, 2316, 23, 6],
  [5, 1944, null, 6],
  [5, 1920, 28, 6],
])(
  'gets enough detail from %d MP, %d pixels wide, at %s mm',
  (_, photoWidth, focalLengthMm, expected) => {
    expect(computeLeastPixelsPerMm(photoWidth, focalLengthMm)).toBeGreaterThanOrEqual(expected);
  },
);

it('guides a smaller sensor nearer', () => {
  expect(chooseDistance(1944)).toBeLessThan(chooseDistance(3024));
});

it('guides no nearer than 28 cm for the sake of resolution', () => {
  expect(chooseDistance(960)).toBe(280);
});

it('accepts no more than 35 cm from the largest sensor', () => {
  expect(chooseDistance(4896) + DISTANCE_TOLERANCE_MM).toBe(350);
});

it('guides further back after each of two refusals for blur', () => {
  expect([0, 1, 2, 9].map((blurCount) => chooseDistance(3024, blurCount))).toEqual([
    325, 365, 405, 405,
  ]);
});

import { createHexGrid, type Point } from '@/components/face/stipple';

import { locatePores } from './poreLocation';

const LEFT_CHEEK_CELLS = createHexGrid(6, 12).map(({ x, y }) => ({ x: x - 45, y }));

test.each([
  ['nearNose', ({ x }: Point) => 100 + x],
  ['sides', ({ x }: Point) => -x],
  ['top', ({ y }: Point) => 50 - y],
  ['even', () => 50],
])('a cheek gradient is located as %s', (expectedLocation, getPoreSize) => {
  const grid = LEFT_CHEEK_CELLS.map((cell) => ({ ...cell, poreSize: getPoreSize(cell) }));

  expect(locatePores({ zone: 'left_cheek', grid })).toBe(expectedLocation);
});

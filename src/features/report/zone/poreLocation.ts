import type { GridCell, Zone } from '@/api/generated/api';

const MIN_CELL_COUNT = 6;
const MIN_SCORE_DIFFERENCE = 8;

type PoreCell = Pick<GridCell, 'x' | 'y' | 'poreSize'>;
type PoreLocation = 'even' | 'center' | 'nearNose' | 'sides' | 'top' | 'bottom';

const sumScores = (scores: number[]) => scores.reduce((sum, score) => sum + score, 0);

/** Returns the mean score of the far half of the cells along an axis, minus the near half's. */
function compareHalves(grid: readonly PoreCell[], getPosition: (cell: PoreCell) => number): number {
  const scores = [...grid]
    .sort((first, second) => getPosition(first) - getPosition(second))
    .map(({ poreSize }) => poreSize ?? 0);
  const halfCount = Math.floor(scores.length / 2);
  return (sumScores(scores.slice(-halfCount)) - sumScores(scores.slice(0, halfCount))) / halfCount;
}

/** Finds the part of a zone in which pores are most visible. */
export function locatePores({ zone, grid }: { zone: Zone; grid: PoreCell[] }): PoreLocation {
  if (grid.length < MIN_CELL_COUNT) return 'even';
  const outward = compareHalves(grid, ({ x }) => Math.abs(x));
  const downward = compareHalves(grid, ({ y }) => y);

  if (Math.max(Math.abs(outward), Math.abs(downward)) < MIN_SCORE_DIFFERENCE) return 'even';
  if (Math.abs(downward) > Math.abs(outward)) return downward > 0 ? 'bottom' : 'top';
  if (outward > 0) return 'sides';
  return zone === 'left_cheek' || zone === 'right_cheek' ? 'nearNose' : 'center';
}

import ingredientData from '@/api/generated/ingredients.json';

import { type ActiveFamily, findActiveFamilies, type RoutineSlot } from './activeIngredients';

type ClashPairId = 'retinoid_acid' | 'retinoid_benzoyl_peroxide' | 'vitamin_c_benzoyl_peroxide';

/** `am` and `pm` hold the ids of the families that belong in each slot when the two clash. */
interface ClashPair extends Record<RoutineSlot, string[]> {
  id: ClashPairId;
}

interface ClashSide {
  ingredient: string;
  family: ActiveFamily;
  betterSlot: RoutineSlot;
}

export interface Clash {
  pairId: ClashPairId;
  first: ClashSide;
  second: ClashSide;
}

const clashPairs = ingredientData.clashPairs as ClashPair[];

/** The clashes between two products' active ingredients, at most one for each pair of families. */
export function findClashes(
  firstActives: readonly string[],
  secondActives: readonly string[],
): Clash[] {
  return clashPairs.flatMap((pair) => {
    const findClash = (firstSlot: RoutineSlot, secondSlot: RoutineSlot) => {
      const first = findSide(firstActives, pair, firstSlot);
      const second = first && findSide(secondActives, pair, secondSlot);
      return first && second && { pairId: pair.id, first, second };
    };
    return findClash('am', 'pm') ?? findClash('pm', 'am') ?? [];
  });
}

function findSide(
  actives: readonly string[],
  pair: ClashPair,
  betterSlot: RoutineSlot,
): ClashSide | undefined {
  for (const ingredient of actives) {
    const family = findActiveFamilies(ingredient).find(({ id }) => pair[betterSlot].includes(id));
    if (family) {
      return { ingredient, family, betterSlot };
    }
  }
  return undefined;
}

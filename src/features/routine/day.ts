/** What a routine's steps amount to on one day. */
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { RoutineSlot } from '@/features/ingredients/activeIngredients';
import { findClashes } from '@/features/ingredients/clashes';
import { findUsageRules } from '@/features/shelf/schedule/usageRules';
import { isScheduledOn } from '@/features/shelf/schedule/weekdays';

import type { RoutineStep } from './steps';

/** Before this local hour, the evening of the previous date is still current. */
const DAY_START_HOUR = 4;
const EVENING_START_HOUR = 15;

const ACID_FAMILY_IDS = ['aha', 'bha', 'pha'];

export const NIGHT_KINDS = ['acid', 'retinol', 'retinoid', 'mixed', 'treatment', 'rest'] as const;
export type NightKind = (typeof NIGHT_KINDS)[number];

export interface RoutineTime {
  /** The start of a local day. */
  date: Date;
  slot: RoutineSlot;
}

export function getRoutineTime(now: Date): RoutineTime {
  const hour = now.getHours();
  if (hour < DAY_START_HOUR) return { date: startOfDay(subDays(now, 1)), slot: 'pm' };
  return { date: startOfDay(now), slot: hour < EVENING_START_HOUR ? 'am' : 'pm' };
}

export function listDueSteps(steps: readonly RoutineStep[], date: Date): RoutineStep[] {
  return steps.filter(({ schedule }) => isScheduledOn(schedule, date));
}

interface RestingStep {
  step: RoutineStep;
  /** A due step that `step` would clash with. */
  opposingStep: RoutineStep | undefined;
}

export function listRestingSteps(steps: readonly RoutineStep[], date: Date): RestingStep[] {
  const dueSteps = listDueSteps(steps, date);
  return steps
    .filter((step) => !dueSteps.includes(step))
    .map((step) => ({
      step,
      opposingStep: dueSteps.find(
        (other) => findClashes(step.activeIngredients, other.activeIngredients).length > 0,
      ),
    }));
}

/** A cleanser is rinsed off, so its active ingredients do not count. */
export function classifyNight(dueSteps: readonly RoutineStep[]): NightKind {
  const actives = dueSteps
    .filter(({ productType }) => productType !== 'cleanser')
    .flatMap(({ activeIngredients }) => activeIngredients);
  const familyIds = findUsageRules(actives).map(({ familyId }) => familyId);
  const hasAcid = familyIds.some((familyId) => ACID_FAMILY_IDS.includes(familyId));
  if (familyIds.includes('retinoid')) {
    if (hasAcid) return 'mixed';
    return actives.some((name) => /\bretinol\b/i.test(name)) ? 'retinol' : 'retinoid';
  }
  if (hasAcid) return 'acid';
  return familyIds.length > 0 ? 'treatment' : 'rest';
}

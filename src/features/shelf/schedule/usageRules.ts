/** The server's rule table of the ingredient families that are not for daily use. */
import type { Weekday } from '@/api/generated/api';
import scheduleData from '@/api/generated/schedules.json';
import { findActiveFamilies } from '@/features/ingredients/activeIngredients';

export interface UsageRule {
  familyId: string;
  weekdays: Weekday[];
  /** The subset of `weekdays` for the first `INTRO_WEEK_COUNT` weeks. */
  introWeekdays: Weekday[];
  mayIrritate: boolean;
  isDrying: boolean;
}

export const USAGE_RULES = scheduleData.rules as readonly UsageRule[];
export const INTRO_WEEK_COUNT = scheduleData.introWeekCount;

export function listFamilyIds(activeIngredients: readonly string[]): string[] {
  const families = activeIngredients.flatMap((name) => findActiveFamilies(name));
  return [...new Set(families.map(({ id }) => id))];
}

/** Returns the rules that apply to `activeIngredients`, fewest weekdays first. */
export function findUsageRules(activeIngredients: readonly string[]): UsageRule[] {
  const familyIds = listFamilyIds(activeIngredients);
  return USAGE_RULES.filter(({ familyId }) => familyIds.includes(familyId)).sort(
    (first, second) => first.weekdays.length - second.weekdays.length,
  );
}

import type {
  ConflictKind,
  IngredientConflict,
  IngredientMatch,
  SafetyNotice,
  Zone,
} from '@/api/generated/api';

export const SAFETY_NOTICE: SafetyNotice = {
  title: 'Recall of Rose Cream',
  issuer: 'FDA',
  date: null,
  url: 'https://example.com/recall',
  isPossiblyRelated: false,
};

export function buildMatch(ingredient: string, zones: Zone[] = []): IngredientMatch {
  return { ingredient, reason: 'A reason.', zone: zones[0] ?? null, zones, trait: null };
}

export function buildConflict(ingredient: string, kind: ConflictKind): IngredientConflict {
  return { ...buildMatch(ingredient), kind, avoidTerm: null, url: null };
}

import type { AvoidFilter } from '@/api/generated/api';

export function buildAvoidFilter(term: string, fields: Partial<AvoidFilter> = {}): AvoidFilter {
  return { term, label: term, activeFamilyIds: [], nameKeys: [], pattern: '(?!)', ...fields };
}

/** The server's answer for an avoid list whose only `term` names the retinoids. */
export function mockRetinoidFilter(term: string) {
  const filter = buildAvoidFilter(term, { activeFamilyIds: ['retinoid'] });
  return { 'GET /avoid-terms/filters': { data: [filter] } };
}

import {
  useGetProfileQuery,
  type ProductReportSummary,
  type UserProfile,
} from '@/api/generated/api';
import type { IconName } from '@/components/ui';

export type Verdict = ProductReportSummary['verdict'] | 'outdated';

export const VERDICT_STYLES = {
  conflicts: { color: 'danger', icon: 'alert-circle' },
  incomplete: { color: 'warning', icon: 'help-circle' },
  outdated: { color: 'warning', icon: 'time' },
  no_conflicts: { color: 'success', icon: 'checkmark-circle' },
} as const satisfies Record<Exclude<Verdict, 'safety_notice'>, { color: string; icon: IconName }>;

function coversProfile(report: ProductReportSummary, profile: UserProfile): boolean {
  const appliedTerms = new Set(report.appliedAvoidTerms);
  return (
    profile.avoidIngredients.every((term) => appliedTerms.has(term)) &&
    (!profile.hasSensitiveSkin || report.appliedTraits.includes('sensitive')) &&
    (!profile.hasDrySkin || report.appliedTraits.includes('dry'))
  );
}

/** The report's verdict, or `outdated` for a stored clear one that predates a profile change. */
export function useVerdict(report: ProductReportSummary): Verdict {
  const { data: profile } = useGetProfileQuery();
  const isOutdated =
    report.verdict === 'no_conflicts' && profile && !coversProfile(report, profile);
  return isOutdated ? 'outdated' : report.verdict;
}

import type {
  IngredientMatch,
  PageProductReportSummary,
  ProductReport,
  ProductReportSummary,
} from '@/api/generated/api';
import type { ResponseMigration } from '@/state/storage/responseMigration';

/** Version 1.1.0 did not record what a verdict was for, so any avoid term outdates it. */
function migrateSummary(summary: ProductReportSummary): ProductReportSummary {
  const hasOnlyNotice = summary.verdict === 'no_conflicts' && summary.safetyStatus === 'found';
  const verdict = hasOnlyNotice ? 'safety_notice' : summary.verdict;
  return { ...summary, verdict, appliedAvoidTerms: [], appliedTraits: [] };
}

const addTrait = <Finding extends IngredientMatch>(finding: Finding) => ({
  ...finding,
  trait: null,
});

function migrateReport(report: ProductReport): ProductReport {
  return {
    ...report,
    ...migrateSummary(report),
    ingredientDetails: report.ingredientDetails.map((detail) => ({ ...detail, isIrritant: false })),
    safetyNotices: report.safetyNotices.map((notice) => ({ ...notice, isPossiblyRelated: false })),
    matches: report.matches.map(addTrait),
    conflicts: report.conflicts.map(addTrait),
    incompleteCauses: report.isPartial || report.verdict === 'incomplete' ? ['partial_label'] : [],
    unreadTexts: [],
    otherText: '',
    mentionedTerms: [],
    relatedIngredients: [],
    uncheckedTerms: [],
  };
}

export const productMigrations: ResponseMigration[] = [
  { urlPattern: /^\/product-reports\//, migrateResponse: migrateReport },
  {
    urlPattern: /^\/product-reports\?/,
    migrateResponse: (page: PageProductReportSummary) => ({
      ...page,
      items: page.items.map(migrateSummary),
    }),
  },
];

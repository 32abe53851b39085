import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IncompleteCause, ProductReport } from '@/api/generated/api';
import { Button, ErrorBanner, ListRow, RowGroup, Section, type IconName } from '@/components/ui';
import { AvoidTermList } from '@/features/ingredients/AvoidTermList';
import { replaceTerm, unquoteTerm } from '@/features/ingredients/termList';
import { useSaveProfile } from '@/features/profile/useSaveProfile';

import { describeRelatedIngredient, listUncertainNames, summarizeNames } from './findings';

const CAUSE_ICONS: Record<IncompleteCause, IconName> = {
  mentioned_terms: 'hand-left-outline',
  related_ingredients: 'git-branch-outline',
  unknown_language: 'language-outline',
  highlights: 'list-outline',
  actives_only: 'list-outline',
  cut_off: 'cut-outline',
  partial_label: 'scan-outline',
  uncertain_names: 'help-circle-outline',
  unread_text: 'document-text-outline',
  unchecked_terms: 'hand-left-outline',
};

function listCauseSubjects(report: ProductReport, cause: IncompleteCause): string[] {
  if (cause === 'mentioned_terms') return report.mentionedTerms.map(unquoteTerm);
  if (cause === 'related_ingredients') {
    return report.relatedIngredients.map(describeRelatedIngredient);
  }
  return cause === 'unread_text' ? report.unreadTexts : listUncertainNames(report);
}

/** Saving the profile refetches the report. */
function UncheckedTerms({ report }: { report: ProductReport }) {
  const { saveProfile, error } = useSaveProfile();
  const terms = report.appliedAvoidTerms;
  const saveTerms = (avoidIngredients: string[]) =>
    void saveProfile({ avoidIngredients }, { avoidIngredients: terms });
  return (
    <View className="gap-2 pb-4">
      <AvoidTermList
        terms={report.uncheckedTerms}
        onReplace={(term, replacement) => saveTerms(replaceTerm(terms, term, replacement))}
        onRemove={(term) => saveTerms(terms.filter((other) => other !== term))}
      />
      <ErrorBanner error={error} />
    </View>
  );
}

/** Gives each reason why a conflict could be missing from the report. */
export function UncheckedSection({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  const { incompleteCauses: causes, remainingCorrections } = report;
  if (causes.length === 0) return null;
  const isListInDoubt = causes.some(
    (cause) => cause !== 'unchecked_terms' && cause !== 'related_ingredients',
  );
  return (
    <Section title={t('products.report.uncheckedTitle')}>
      <RowGroup>
        {causes.map((cause) => (
          <View key={cause}>
            <ListRow
              icon={CAUSE_ICONS[cause]}
              label={t(`products.report.causes.${cause}.title`)}
              description={t(`products.report.causes.${cause}.message`, {
                names: summarizeNames(listCauseSubjects(report, cause)),
              })}
            />
            {cause === 'unchecked_terms' && <UncheckedTerms report={report} />}
          </View>
        ))}
      </RowGroup>
      {isListInDoubt && report.status === 'ready' && (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t(
            `products.correctionForm.${remainingCorrections > 0 ? 'title' : 'confirmTitle'}`,
          )}
          onPress={() => router.navigate(`/product/${report.id}/ingredients`)}
        />
      )}
    </Section>
  );
}

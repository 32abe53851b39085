import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { UserProfile } from '@/api/generated/api';
import { ListRow, RowGroup, Section } from '@/components/ui';
import { formatMoney } from '@/i18n/format';

const MAX_SUMMARY_NAMES = 3;

export function ProfileSection({ profile }: { profile: UserProfile }) {
  const { t } = useTranslation();
  const goalNames = profile.goals.map((goal) => t(`account.profile.goals.names.${goal}`));
  const amount = formatMoney(profile.budgetMonthly, profile.currency);

  function summarizeNames(allNames: readonly string[]): string {
    const names = allNames.slice(0, MAX_SUMMARY_NAMES).join(', ');
    const otherCount = allNames.length - MAX_SUMMARY_NAMES;
    if (otherCount > 0) return t('account.settings.andMore', { names, otherCount });
    return names || t('account.settings.none');
  }

  return (
    <Section title={t('account.settings.sections.profile')}>
      <RowGroup>
        <ListRow
          icon="flag-outline"
          label={t('account.profile.goals.title')}
          description={summarizeNames(goalNames)}
          onPress={() => router.navigate('/settings/goals')}
        />
        <ListRow
          icon="wallet-outline"
          label={t('account.profile.budget.title')}
          description={t('account.settings.perMonth', { amount })}
          onPress={() => router.navigate('/settings/budget')}
        />
        <ListRow
          icon="ban-outline"
          label={t('account.profile.avoid.title')}
          description={summarizeNames(profile.avoidIngredients)}
          onPress={() => router.navigate('/settings/avoid')}
        />
      </RowGroup>
    </Section>
  );
}

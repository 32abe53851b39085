import { useTranslation } from 'react-i18next';

import type { UserProfile } from '@/api/generated/api';
import { ErrorBanner, Section } from '@/components/ui';
import { usePregnancyChoice } from '@/features/profile/pregnancy/usePregnancyChoice';
import { SkinContextToggles } from '@/features/profile/SkinContextToggles';
import { useSaveProfile } from '@/features/profile/useSaveProfile';

export function SkinSection({ profile }: { profile: UserProfile }) {
  const { t } = useTranslation();
  const { saveProfile, error } = useSaveProfile();
  const { avoidIngredients } = profile;
  const pregnancy = usePregnancyChoice(avoidIngredients, (terms) =>
    saveProfile({ avoidIngredients: terms }, { avoidIngredients }),
  );
  return (
    <Section title={t('account.profile.skin.title')}>
      <ErrorBanner error={error} />
      <SkinContextToggles skinContext={profile} onChange={saveProfile} pregnancy={pregnancy} />
    </Section>
  );
}

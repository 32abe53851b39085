import { useTranslation } from 'react-i18next';

import { ErrorBanner, Section } from '@/components/ui';
import { ConsentToggles, type Consents } from '@/features/profile/ConsentToggles';
import { useSaveProfile } from '@/features/profile/useSaveProfile';

export function ConsentSection({ consents }: { consents: Consents }) {
  const { t } = useTranslation();
  const { saveProfile, error } = useSaveProfile();
  return (
    <Section title={t('account.settings.sections.consents')}>
      <ErrorBanner error={error} />
      <ConsentToggles consents={consents} onChange={saveProfile} />
    </Section>
  );
}

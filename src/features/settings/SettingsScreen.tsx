import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { useGetProfileQuery } from '@/api/generated/api';
import { ErrorState, OfflineBanner } from '@/components/connected';
import { Footnote, LoadingState, Screen, StackHeader } from '@/components/ui';
import { PlanBanner } from '@/features/billing/PlanBanner';

import { AccountCard } from './AccountCard';
import { AccountSection } from './AccountSection';
import { ConsentSection } from './ConsentSection';
import { DataSection } from './DataSection';
import { PreferencesSection } from './PreferencesSection';
import { ProfileSection } from './ProfileSection';
import { SkinSection } from './SkinSection';

/** The sections that need no profile stay usable when it cannot be loaded. */
export function SettingsScreen() {
  const { t } = useTranslation();
  const {
    data: profile,
    error,
    refetch,
  } = useGetProfileQuery(undefined, { refetchOnMountOrArgChange: true });

  return (
    <Screen header={<StackHeader title={t('account.settings.title')} />}>
      <OfflineBanner message={t('account.settings.offline')} />
      {!profile && !error && <LoadingState cardHeights={[92, 76, 230]} />}
      {!profile && error && <ErrorState error={error} onRetry={refetch} />}
      {profile && (
        <>
          <AccountCard profile={profile} />
          <PlanBanner />
          <ProfileSection profile={profile} />
          <SkinSection profile={profile} />
        </>
      )}
      <PreferencesSection />
      {profile && <ConsentSection consents={profile} />}
      <DataSection />
      <AccountSection />
      <Footnote
        text={t('account.settings.version', { version: Constants.expoConfig?.version ?? '' })}
      />
    </Screen>
  );
}

import { format } from 'date-fns/format';
import { getHours } from 'date-fns/getHours';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/connected';
import { IconButton, Screen, TabHeader } from '@/components/ui';
import { useProgressSubscription } from '@/features/progress/progressApi';
import { TodayRoutineRow } from '@/features/routine/TodayRoutineRow';
import { PendingCaptures } from '@/features/scan/PendingCaptures';
import { NextExpiryCard } from '@/features/shelf/NextExpiryCard';
import { useCurrentMinute } from '@/hooks/clock';

import { LatestReport } from './LatestReport';
import { ScanButton } from './ScanButton';
import { Shortcuts } from './Shortcuts';

function getPartOfDay(hour: number) {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function HomeHeader() {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  return (
    <TabHeader
      overline={format(now, 'EEEE d MMMM')}
      title={t(`home.greetings.${getPartOfDay(getHours(now))}`)}
      trailing={
        <IconButton
          icon="settings-outline"
          variant="surface"
          accessibilityLabel={t('home.settings')}
          onPress={() => router.navigate('/settings')}
        />
      }
    />
  );
}

export function HomeScreen() {
  // Keeps the offline copy of Progress current even if its tab is not opened.
  useProgressSubscription();
  return (
    <Screen isTab header={<HomeHeader />}>
      <OfflineBanner />
      <ScanButton />
      <PendingCaptures />
      <TodayRoutineRow />
      <LatestReport />
      <Shortcuts />
      <NextExpiryCard />
    </Screen>
  );
}

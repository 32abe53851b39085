import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useListScansQuery } from '@/api/generated/api';
import { Button, Section } from '@/components/ui';

import { ScanRow } from './ScanRow';

const RECENT_SCAN_COUNT = 3;

export function RecentScans() {
  const { t } = useTranslation();
  const { data: page } = useListScansQuery({ offset: 0 });
  if (!page) return null;
  return (
    <Section
      title={t('progress.history.recent')}
      trailing={
        <Button
          label={t('progress.history.seeAll')}
          variant="text"
          isCompact
          className="-my-2 -mr-4"
          onPress={() => router.navigate('/history')}
        />
      }
    >
      {page.items.slice(0, RECENT_SCAN_COUNT).map((scan) => (
        <ScanRow key={scan.id} scan={scan} />
      ))}
      {page.items.length > 1 && (
        <Button
          label={t('progress.history.compare')}
          icon="swap-horizontal"
          variant="secondary"
          onPress={() => router.navigate({ pathname: '/history', params: { mode: 'compare' } })}
        />
      )}
    </Section>
  );
}

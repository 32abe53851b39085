import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ErrorBanner, ListRow, RowGroup, Section, Spinner } from '@/components/ui';
import { KeepScanPhotosRow } from '@/features/report/photos/KeepScanPhotosRow';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/state/thunks';

import { shareDataExport } from './dataThunks';
import { LegalLinks } from './LegalLinks';

export function DataSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const dataExport = useAsyncAction(() => dispatch(shareDataExport()));
  const spinner = <Spinner accessibilityLabel={t('common.loading')} />;

  return (
    <Section title={t('account.settings.sections.data')}>
      <RowGroup>
        <KeepScanPhotosRow />
        <ListRow
          icon="lock-closed-outline"
          label={t('account.privacy.label')}
          onPress={() => router.navigate('/settings/privacy')}
        />
        <ListRow
          icon="information-circle-outline"
          label={t('account.disclaimer.label')}
          onPress={() => router.navigate('/settings/disclaimer')}
        />
        <ListRow
          icon="share-outline"
          label={t('account.settings.export.label')}
          description={t('account.settings.export.description')}
          trailing={dataExport.isPending ? spinner : undefined}
          onPress={dataExport.runAction}
        />
      </RowGroup>
      <ErrorBanner error={dataExport.error} />
      <LegalLinks />
    </Section>
  );
}

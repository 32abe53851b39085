import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProductReport } from '@/api/generated/api';
import { OfflineBanner } from '@/components/connected';
import { EmptyState, StippledSpinner, TipsCard } from '@/components/ui';

import { LabelIllustration } from '../LabelIllustration';

export function ProgressView({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  return (
    <>
      <OfflineBanner message={t('products.progress.offline')} />
      <View aria-live="polite" aria-busy className="grow">
        <EmptyState
          illustration={
            <StippledSpinner>
              <LabelIllustration size={160} />
            </StippledSpinner>
          }
          title={t(`products.progress.${report.status === 'queued' ? 'queued' : report.input}`)}
          message={t('products.progress.message')}
        />
      </View>
      <TipsCard
        title={t('products.progress.tips.title')}
        tips={[
          { icon: 'hand-left-outline', text: t('products.progress.tips.avoid') },
          { icon: 'sparkles-outline', text: t('products.progress.tips.zones') },
          { icon: 'shield-checkmark-outline', text: t('products.progress.tips.prohibited') },
        ]}
      />
    </>
  );
}

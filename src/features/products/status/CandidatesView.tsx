import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProductReport } from '@/api/generated/api';
import { Button, Card, ErrorBanner, Footnote, Icon, Text } from '@/components/ui';

import { ProductDrawing } from '../ProductDrawing';
import { useRecovery } from './useRecovery';

export function CandidatesView({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  const { isPending, error, lookUpName, openNameForm } = useRecovery(report);
  return (
    <>
      <View className="mb-1 gap-1">
        <Text role="heading" variant="heading">
          {t('products.failure.candidatesTitle', { count: report.candidates.length })}
        </Text>
        <Text color="textSecondary">{t('products.failure.candidatesMessage')}</Text>
      </View>
      <ErrorBanner error={error} />
      <View aria-busy={isPending} className={clsx('gap-3', isPending && 'opacity-40')}>
        {report.candidates.map(({ name, brand, fullName }) => (
          <Card
            key={fullName}
            accessibilityLabel={fullName}
            hasPadding={false}
            onPress={() => lookUpName(fullName)}
            className="flex-row items-center gap-3 p-3"
          >
            <ProductDrawing name={name} height={64} />
            <View className="flex-1">
              {brand !== null && (
                <Text variant="overline" color="textMuted">
                  {brand}
                </Text>
              )}
              <Text variant="bodyStrong">{name}</Text>
            </View>
            <Icon name="chevron-forward" size={16} color="textMuted" />
          </Card>
        ))}
      </View>
      <Button label={t('products.failure.changeName')} variant="secondary" onPress={openNameForm} />
      <Footnote text={t('products.failure.free')} />
    </>
  );
}

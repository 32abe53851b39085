import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import { AllowanceBadge } from '@/features/billing/AllowanceBadge';
import { useQuotaGate } from '@/features/billing/useQuotaGate';
import { useIsOnline } from '@/state/device';

import { LabelIllustration } from '../LabelIllustration';
import { useHasIllustrationSpace } from '../useHasIllustrationSpace';

export function ProductScanCard() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const runWithQuota = useQuotaGate('product_scan');
  const hasIllustrationSpace = useHasIllustrationSpace();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 items-start gap-2">
          <Text variant="heading">{t('products.history.pitch')}</Text>
          <AllowanceBadge resource="product_scan" />
        </View>
        {hasIllustrationSpace && <LabelIllustration size={96} />}
      </View>
      <Button
        label={t('products.scan.title')}
        icon="scan"
        isDisabled={!isOnline}
        onPress={() => runWithQuota(() => router.navigate('/product-scan'))}
      />
    </Card>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Decoration, Text } from '@/components/ui';
import { AllowanceBadge } from '@/features/billing/AllowanceBadge';
import { useQuotaGate } from '@/features/billing/useQuotaGate';
import { useIsOnline } from '@/state/device';

import { LabelIllustration } from '../LabelIllustration';

export function ProductScanCard() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const runWithQuota = useQuotaGate('product_scan');
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 items-start gap-2">
          <Text variant="heading">{t('products.history.pitch')}</Text>
          <AllowanceBadge resource="product_scan" />
        </View>
        <Decoration>
          <LabelIllustration size={96} />
        </Decoration>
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

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Decoration, GradientFill, Icon, Text, Touchable } from '@/components/ui';
import { useEntitlement } from '@/features/billing/useEntitlement';
import { useScanAllowance, useStartScan } from '@/features/scan/useStartScan';

export function ScanButton() {
  const { t } = useTranslation();
  const startScan = useStartScan();
  const allowance = useScanAllowance();
  const { entitlement } = useEntitlement();
  const caption =
    allowance && entitlement && `${allowance.label} · ${t(`billing.tiers.${entitlement.tier}`)}`;

  return (
    <Touchable
      aria-label={t('home.scan')}
      accessibilityHint={caption}
      onPress={() => startScan()}
      className="min-h-[94px] flex-row items-center gap-3 overflow-hidden rounded-card bg-primary px-5 py-4"
    >
      <GradientFill />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" color="onPrimary">
          {t('home.scan')}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="onPrimary">
            {caption}
          </Text>
        )}
      </View>
      <Decoration>
        <View className="h-14 w-14 items-center justify-center rounded-full border border-onPrimary/30 bg-onPrimary/15">
          <Icon name="scan" size={26} color="onPrimary" />
        </View>
      </Decoration>
    </Touchable>
  );
}

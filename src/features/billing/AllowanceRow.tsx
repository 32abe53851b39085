import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Allowance } from '@/api/generated/api';
import { IconTile, Text } from '@/components/ui';

import { formatAllowance } from './allowanceLabel';
import { DotMeter } from './DotMeter';
import { RESOURCE_ICONS } from './resourceIcons';

export function AllowanceRow({ allowance }: { allowance: Allowance }) {
  const { t } = useTranslation();
  const { resource, limit, remaining, window } = allowance;
  return (
    <View accessible className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconTile icon={RESOURCE_ICONS[resource]} size={34} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="bodyStrong">{t(`billing.resources.${resource}`)}</Text>
          <Text variant="caption" color={remaining === 0 ? 'warning' : 'textSecondary'}>
            {limit === null ? t('billing.unlimited') : formatAllowance(allowance)}
          </Text>
        </View>
      </View>
      {window === 'month' && limit !== null && remaining !== null && (
        <DotMeter limit={limit} remaining={remaining} />
      )}
    </View>
  );
}

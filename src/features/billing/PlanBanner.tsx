import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Decoration, GradientFill, Icon, Text, Touchable } from '@/components/ui';

import { formatPlanStatus } from './planStatus';
import { useEntitlement } from './useEntitlement';

/** Names the user's plan and opens Plan & billing. */
export function PlanBanner() {
  const { t } = useTranslation();
  const { entitlement } = useEntitlement();
  const title = entitlement
    ? t(`billing.planNames.${entitlement.tier}`)
    : t('billing.banner.title');
  const subtitle =
    entitlement && entitlement.tier !== 'free'
      ? formatPlanStatus(entitlement)
      : t('billing.banner.subtitle');

  return (
    <Touchable
      aria-label={t('billing.banner.label', { title, subtitle })}
      onPress={() => router.navigate('/billing')}
      className="flex-row items-center gap-3 overflow-hidden rounded-card bg-primary p-4"
    >
      <GradientFill />
      <Decoration>
        <View className="h-11 w-11 items-center justify-center rounded-2xl bg-onPrimary/15">
          <Icon name="diamond-outline" size={22} color="onPrimary" />
        </View>
      </Decoration>
      <View className="flex-1">
        <Text variant="subheading" color="onPrimary">
          {title}
        </Text>
        <Text variant="caption" color="onPrimary">
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="onPrimary" />
    </Touchable>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EntitlementDetails } from '@/api/generated/api';
import { StippledFace } from '@/components/face/StippledFace';
import { Decoration, Text } from '@/components/ui';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { ThemeScope } from '@/state/theme';

import { formatPlanStatus } from '../planStatus';

/** Dark in both color schemes, like Welcome, so that the gold face stands out. */
export function CurrentPlanCard({ entitlement }: { entitlement: EntitlementDetails }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  return (
    <View className="flex-row">
      <ThemeScope scheme="dark">
        <View className="flex-row items-center gap-2 rounded-card border border-accent/25 bg-surface py-4 pl-5 pr-4">
          <View className="flex-1 gap-1">
            <Text variant="overline" color="primary">
              {t(`billing.currentPlan.overline.${entitlement.period}`)}
            </Text>
            <Text role="heading" variant={isShortWindow ? 'heading' : 'title'}>
              {t(`billing.planNames.${entitlement.tier}`)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatPlanStatus(entitlement)}
            </Text>
          </View>
          <Decoration>
            <StippledFace height={108} />
          </Decoration>
        </View>
      </ThemeScope>
    </View>
  );
}

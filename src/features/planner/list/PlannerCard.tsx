import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Decoration, Text, type ButtonProps } from '@/components/ui';
import { AllowanceBadge } from '@/features/billing/AllowanceBadge';
import { useQuotaGate } from '@/features/billing/useQuotaGate';
import { useIsOnline } from '@/state/device';

import { RoutineIllustration } from '../RoutineIllustration';

export function CreatePlanButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const runWithQuota = useQuotaGate('plan');
  return (
    <Button
      label={t('planner.list.create')}
      icon="sparkles-outline"
      variant={variant}
      isDisabled={!isOnline}
      onPress={() => runWithQuota(() => router.navigate('/planner'))}
    />
  );
}

export function PlannerCard() {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 items-start gap-2">
          <Text variant="heading">{t('planner.list.pitch')}</Text>
          <AllowanceBadge resource="plan" />
        </View>
        <Decoration>
          <RoutineIllustration size={96} />
        </Decoration>
      </View>
      <CreatePlanButton />
    </Card>
  );
}

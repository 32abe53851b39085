import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan, PlanStep } from '@/api/generated/api';
import { Banner, SectionTitle, SegmentedControl, Text } from '@/components/ui';
import { SLOT_ICONS } from '@/constants/slotIcons';

import { StepCard } from './StepCard';

const SLOTS: readonly PlanStep['slot'][] = ['am', 'pm'];

function StepMarker({ order, isLast }: { order: number; isLast: boolean }) {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1 pt-3">
      <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-primary">
        <Text
          variant="captionStrong"
          color="onPrimary"
          aria-label={t('planner.step.position', { order })}
        >
          {order}
        </Text>
      </View>
      {!isLast && <View className="-mb-5 w-0.5 flex-1 rounded-full bg-accent/40" />}
    </View>
  );
}

export function Timeline({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const [selectedSlot, setSelectedSlot] = useState(plan.steps[0]?.slot ?? 'am');
  const listSteps = (slot: PlanStep['slot']) => plan.steps.filter((step) => step.slot === slot);
  const steps = listSteps(selectedSlot);
  const segments = SLOTS.map((slot) => ({
    value: slot,
    label: t(`planner.slots.${slot}`),
    icon: SLOT_ICONS[slot],
    count: listSteps(slot).length,
  }));

  return (
    <View className="mt-2 gap-3">
      {plan.slots === 'both' ? (
        <SegmentedControl
          label={t('planner.form.slots')}
          segments={segments}
          value={selectedSlot}
          onChange={setSelectedSlot}
        />
      ) : (
        <SectionTitle title={t(`planner.slots.${plan.slots}`)} />
      )}
      {steps.length === 0 && <Banner message={t('planner.plan.emptySlot')} />}
      {steps.map((step) => (
        <View key={step.productId} className="flex-row gap-2">
          <StepMarker order={step.order} isLast={step.order === steps.length} />
          <View className="flex-1">
            <StepCard plan={plan} step={step} />
          </View>
        </View>
      ))}
    </View>
  );
}

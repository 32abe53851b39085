import { clsx } from 'clsx';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CarePlan, CareStep, Zone } from '@/api/generated/api';
import { HighlightedFace } from '@/components/face/HighlightedFace';
import { Banner, Button, Card, Decoration, Icon, Sheet, Text, Touchable } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import { ZONES } from '@/constants/skin';
import { describeAreas } from '@/i18n/areas';

import { describeBasics, describeConcern, describeWeekdays, METRIC_BY_CONCERN } from './careLabels';
import { TreatmentDetails } from './TreatmentDetails';

const MAX_PRIORITY_COUNT = 3;

function listPriorities({ steps }: CarePlan): CareStep[] {
  return steps.slice(0, MAX_PRIORITY_COUNT);
}

export function findPriorityCaution(plan: CarePlan): string | null {
  return listPriorities(plan).find(({ caution }) => caution)?.caution ?? null;
}

interface FaceLabelProps {
  zones: readonly Zone[];
  tint: ColorToken;
  title: string;
  caption: string;
}

function FaceLabel({ zones, tint, title, caption }: FaceLabelProps) {
  return (
    <View className="shrink grow flex-row items-center gap-3">
      <Decoration>
        <HighlightedFace zones={zones} tint={tint} height={48} />
      </Decoration>
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
    </View>
  );
}

function PriorityRow({ step, isFirst }: { step: CareStep; isFirst: boolean }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const face = { zones: step.zones, tint: METRIC_BY_CONCERN[step.concern] };
  const band = t(`skin.band.${step.band}`);
  return (
    <>
      <Touchable
        testID="priority"
        onPress={() => setIsOpen(true)}
        className={clsx(
          'flex-row items-center gap-2 border-textPrimary/8 py-2.5',
          !isFirst && 'border-t',
        )}
      >
        <FaceLabel
          {...face}
          title={describeConcern(step)}
          caption={t('report.care.summary', {
            band,
            treatment: step.shortName,
            schedule: describeWeekdays(step.weekdays),
          })}
        />
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={describeConcern(step)}>
        <FaceLabel
          {...face}
          title={t('report.care.where', { areas: describeAreas(step.zones) })}
          caption={t('report.care.highestBand', { band })}
        />
        <Card>
          <TreatmentDetails step={step} />
        </Card>
      </Sheet>
    </>
  );
}

export function PrioritiesCard({ plan }: { plan: CarePlan }) {
  const { t } = useTranslation();
  const priorities = listPriorities(plan);
  const caution = findPriorityCaution(plan);
  const button = (
    <Button label={t('report.care.buildRoutine')} onPress={() => router.navigate('/planner')} />
  );
  // A report that version 1.1.0 stored has an empty plan until it is fetched again.
  if (plan.basics.length === 0) return button;

  return (
    <Card className="gap-2">
      <Text role="heading" variant="overline" color="textMuted">
        {t('report.care.title')}
      </Text>
      {priorities.length > 0 ? (
        <View className="-mt-1">
          {priorities.map((step, index) => (
            <PriorityRow key={step.concern} step={step} isFirst={index === 0} />
          ))}
        </View>
      ) : (
        <View className="pb-2">
          <FaceLabel
            zones={ZONES}
            tint="accent"
            title={t('report.care.basicsOnlyTitle')}
            caption={describeBasics(plan)}
          />
        </View>
      )}
      {caution !== null && <Banner tone="warning" message={caution} />}
      {button}
    </Card>
  );
}

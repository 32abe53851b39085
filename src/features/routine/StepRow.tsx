import { clsx } from 'clsx';
import { t } from 'i18next';
import { View } from 'react-native';

import type { AvoidFilter } from '@/api/generated/api';
import { HighlightedFace } from '@/components/face/HighlightedFace';
import { Icon, Text, Touchable } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import { findAvoidedTerm } from '@/features/shelf/avoidedIngredients';
import { getExpiry } from '@/features/shelf/expiry';
import { openShelfItem } from '@/features/shelf/navigation';
import { listFamilyIds } from '@/features/shelf/schedule/usageRules';
import { getCurrentIntro } from '@/features/shelf/schedule/weekdays';
import { describeAreas } from '@/i18n/areas';
import { formatShortDate } from '@/i18n/format';

import { classifyNight, type NightKind } from './day';
import type { RoutineStep } from './steps';

/** The colors of the week strip's markers. */
const ZONE_TINTS: Record<NightKind, ColorToken> = {
  acid: 'oil',
  retinol: 'poreSize',
  retinoid: 'poreSize',
  mixed: 'breakouts',
  treatment: 'blackheads',
  rest: 'accent',
};

/** "Cheeks · a pea-sized amount" */
function describeApplication({ zones, productType, activeIngredients }: RoutineStep): string {
  const areas = describeAreas(zones).replace(/^./, (letter) => letter.toUpperCase());
  if (productType === 'sunscreen') return `${areas} · ${t('routine.step.sunscreenAmount')}`;
  const isRetinoid =
    productType !== 'cleanser' && listFamilyIds(activeIngredients).includes('retinoid');
  return isRetinoid ? `${areas} · ${t('routine.step.retinoidAmount')}` : areas;
}

function findWarning(
  step: RoutineStep,
  avoidFilters: readonly AvoidFilter[],
  date: Date,
): string | undefined {
  const term = findAvoidedTerm(step, avoidFilters);
  if (term) return t('routine.step.avoided', { term });
  const isExpired = step.item && getExpiry(step.item, date)?.status === 'expired';
  return isExpired ? t('routine.step.expired') : undefined;
}

interface StepRowProps {
  step: RoutineStep;
  date: Date;
  avoidFilters: readonly AvoidFilter[];
  /** Shown instead of the tick while `onToggle` is undefined. */
  position: number;
  isDone: boolean;
  /** Undefined for a future day. */
  onToggle: (() => void) | undefined;
}

export function StepRow({ step, date, avoidFilters, position, isDone, onToggle }: StepRowProps) {
  const { name, item } = step;
  const warning = findWarning(step, avoidFilters, date);
  const intro = getCurrentIntro(step.schedule, date);
  const face = (
    <HighlightedFace zones={step.zones} tint={ZONE_TINTS[classifyNight([step])]} height={50} />
  );

  return (
    <View testID="routine-step" className="flex-row items-center gap-2">
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        disabled={!onToggle}
        onPress={() => onToggle?.()}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-2.5"
      >
        <View
          className={clsx(
            'min-h-7 min-w-7 items-center justify-center rounded-full border-[1.5px]',
            onToggle ? 'border-primary' : 'border-surfaceMuted bg-surfaceMuted',
            isDone && 'bg-primary',
          )}
        >
          {isDone && <Icon name="checkmark" size={16} color="onPrimary" />}
          {!onToggle && !isDone && (
            <Text variant="captionStrong" color="textSecondary">
              {position}
            </Text>
          )}
        </View>
        <View className="flex-1">
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {describeApplication(step)}
          </Text>
          {intro && (
            <Text variant="footnote" color="textMuted">
              {t('routine.step.intro', { date: formatShortDate(intro.endsAt) })}
            </Text>
          )}
          {warning !== undefined && (
            <Text variant="footnoteStrong" color="danger">
              {warning}
            </Text>
          )}
        </View>
      </Touchable>
      {item ? (
        <Touchable
          aria-label={t('routine.step.open', { name })}
          onPress={() => openShelfItem(item.id)}
          className="min-w-11 items-end"
        >
          {face}
        </Touchable>
      ) : (
        face
      )}
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan, PlanStep, Suggestion } from '@/api/generated/api';
import { HighlightedFace } from '@/components/face/HighlightedFace';
import { PRODUCT_STYLES } from '@/components/product/productTypes';
import { Badge, Banner, Card, Decoration, Text } from '@/components/ui';
import { formatWeekdays } from '@/features/shelf/schedule/scheduleDisplay';
import { describeAreas } from '@/i18n/areas';

import { formatPrice } from '../prices';
import { useOwnedProducts } from '../useOwnedProducts';
import { ComparisonButton } from './ComparisonButton';
import { StepActions } from './StepActions';

interface StepProps {
  plan: Plan;
  step: PlanStep;
}

function StepDetails({ plan, step, suggestion }: StepProps & { suggestion: Suggestion }) {
  const { t } = useTranslation();
  const areas = describeAreas(step.zones);
  return (
    <>
      <View className="flex-row flex-wrap gap-1.5">
        <Badge color="primary" icon="locate-outline" label={t('planner.step.areas', { areas })} />
        <Badge color="primary" icon="calendar-outline" label={formatWeekdays(step.weekdays)} />
      </View>
      <View className="gap-1.5">
        <Text color="textSecondary">{step.reason}</Text>
        <Text variant="caption" color="textMuted">
          {step.instruction}
        </Text>
        {step.intro && (
          <Text variant="caption" color="textMuted">
            {t('planner.step.intro', {
              days: formatWeekdays(step.intro.weekdays),
              count: step.intro.weekCount,
            })}
          </Text>
        )}
      </View>
      {step.caution !== null && <Banner tone="warning" message={step.caution} />}
      {!suggestion.isEstimate && (
        <ComparisonButton plan={plan} step={step} selectedSuggestion={suggestion} />
      )}
      <StepActions plan={plan} step={step} suggestion={suggestion} />
    </>
  );
}

export function StepCard({ plan, step }: StepProps) {
  const { t } = useTranslation();
  const reason = useOwnedProducts(plan).skipReasons.get(step.productId);
  const [suggestion] = step.suggestions;
  if (!suggestion) return null;
  const price = formatPrice(suggestion, plan.currency);

  return (
    <Card testID="plan-step" hasPadding={false} className="gap-3 px-4 pt-4">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <Text variant="overline" color="textMuted">
            {t(`planner.productTypes.${step.productType}`)}
          </Text>
          <Text role="heading" variant="subheading">
            {suggestion.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {suggestion.isEstimate ? `${t('planner.step.lookFor')} · ${price}` : price}
          </Text>
        </View>
        <Decoration>
          <HighlightedFace
            zones={step.zones}
            tint={PRODUCT_STYLES[step.productType].tint}
            height={84}
          />
        </Decoration>
      </View>
      {reason === undefined ? (
        <StepDetails plan={plan} step={step} suggestion={suggestion} />
      ) : (
        <View className="pb-4">
          <Banner
            tone="warning"
            icon="ban-outline"
            message={t('planner.exclusions.step', { reason })}
          />
        </View>
      )}
    </Card>
  );
}

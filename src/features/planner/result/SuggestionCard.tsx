import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Currency, Suggestion } from '@/api/generated/api';
import { LinkRow } from '@/components/connected';
import { Badge, Card, Icon, Text, type IconName } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import { formatMoney } from '@/i18n/format';

import { sumAmounts } from '../prices';

interface SuggestionCardProps {
  suggestion: Suggestion;
  /** The suggestion that the plan's total includes. */
  selectedSuggestion: Suggestion;
  currency: Currency;
}

function ComparisonBadge({ suggestion, selectedSuggestion, currency }: SuggestionCardProps) {
  const { t } = useTranslation();
  if (suggestion === selectedSuggestion) {
    return <Badge color="success" icon="checkmark" label={t('planner.suggestion.selected')} />;
  }
  const difference = sumAmounts([suggestion.estPrice, -selectedSuggestion.estPrice]);
  if (difference === 0) return <Badge label={t('planner.suggestion.samePrice')} />;
  const amount = formatMoney(Math.abs(difference), currency);
  return (
    <Badge label={t(`planner.suggestion.${difference < 0 ? 'cheaper' : 'costlier'}`, { amount })} />
  );
}

function Finding({ icon, color, text }: { icon: IconName; color: ColorToken; text: string }) {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color="textSecondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function SuggestionCard({ children, ...props }: PropsWithChildren<SuggestionCardProps>) {
  const { t } = useTranslation();
  const { suggestion, currency } = props;
  const { helpfulIngredients, aggravatingIngredients, safetyStatus } = suggestion;
  return (
    <Card hasPadding={false} className="gap-2 px-4 pb-1 pt-4">
      <Text variant="bodyStrong">{suggestion.name}</Text>
      <View className="flex-row items-center gap-2">
        <Text variant="subheading">{formatMoney(suggestion.estPrice, currency)}</Text>
        <ComparisonBadge {...props} />
      </View>
      {helpfulIngredients.length > 0 && (
        <Finding
          icon="sparkles-outline"
          color="success"
          text={t('planner.suggestion.helpful', { names: helpfulIngredients.join(', ') })}
        />
      )}
      {aggravatingIngredients.length > 0 && (
        <Finding
          icon="warning-outline"
          color="warning"
          text={t('planner.suggestion.aggravating', { names: aggravatingIngredients.join(', ') })}
        />
      )}
      {safetyStatus && (
        <Finding
          icon="shield-outline"
          color={safetyStatus === 'none_found' ? 'success' : 'warning'}
          text={t(`planner.suggestion.safety.${safetyStatus}`)}
        />
      )}
      <Text variant="footnote" color="textMuted">
        {t('planner.suggestion.ingredients', { names: suggestion.ingredients.join(', ') })}
      </Text>
      {children}
      <View className="mt-1 border-t border-textPrimary/8">
        {suggestion.sources.map(({ title, url }) => (
          <LinkRow key={url} url={url} label={title} />
        ))}
      </View>
    </Card>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';
import { MAX_SCORE, type Metric } from '@/constants/skin';
import { formatScore } from '@/i18n/format';

import { describeBand } from '../zoneLabels';

interface ScoreBarProps {
  metric: Metric;
  score: number | null;
}

export function CompactScoreBar({ metric, score }: ScoreBarProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-0.5">
      <View className="flex-row justify-between">
        <Text variant="footnote">{t(`skin.metrics.${metric}`)}</Text>
        <Text variant="footnoteStrong">{formatScore(score)}</Text>
      </View>
      <ProgressBar fraction={(score ?? 0) / MAX_SCORE} color={metric} height={4} />
      <Text variant="footnote" color="textMuted">
        {describeBand(score)}
      </Text>
    </View>
  );
}

/** `note` stands before the score. */
export function ScoreBar({ metric, score, note }: ScoreBarProps & { note?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View accessible className="gap-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text>{t(`skin.metrics.${metric}`)}</Text>
          <Text variant="caption" color="textMuted">
            {describeBand(score)}
          </Text>
        </View>
        {note}
        <Text variant="bodyStrong" className="min-w-5 text-right">
          {formatScore(score)}
        </Text>
      </View>
      <ProgressBar fraction={(score ?? 0) / MAX_SCORE} color={metric} height={7} />
    </View>
  );
}

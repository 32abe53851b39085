import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';
import { MAX_SCORE, type Metric } from '@/constants/skin';
import { formatScore } from '@/i18n/format';

interface ScoreBarProps {
  metric: Metric;
  score: number | null;
  isCompact?: boolean;
  /** Shown before the score. */
  note?: ReactNode;
}

export function ScoreBar({ metric, score, isCompact = false, note }: ScoreBarProps) {
  const { t } = useTranslation();
  return (
    <View accessible={!isCompact} className="gap-1">
      <View className="flex-row items-center gap-2">
        <Text
          variant={isCompact ? 'caption' : 'body'}
          color={isCompact ? 'textSecondary' : 'textPrimary'}
          className="flex-1"
        >
          {t(`skin.metrics.${metric}`)}
        </Text>
        {note}
        <Text variant={isCompact ? 'captionStrong' : 'bodyStrong'} className="min-w-5 text-right">
          {formatScore(score)}
        </Text>
      </View>
      <ProgressBar fraction={(score ?? 0) / MAX_SCORE} color={metric} height={isCompact ? 4 : 7} />
    </View>
  );
}

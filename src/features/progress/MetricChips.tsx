import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui';
import { METRICS, type Metric } from '@/constants/skin';

interface MetricChipsProps {
  value: Metric;
  onChange: (metric: Metric) => void;
}

export function MetricChips({ value, onChange }: MetricChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow label={t('progress.metricChoice')}>
      {METRICS.map((metric) => (
        <Chip
          key={metric}
          label={t(`skin.metrics.${metric}`)}
          isSelected={metric === value}
          onPress={() => onChange(metric)}
        />
      ))}
    </ChipRow>
  );
}

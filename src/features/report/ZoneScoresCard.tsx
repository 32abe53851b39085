import { useTranslation } from 'react-i18next';

import { useGetProgressQuery, type Scan, type ZoneResult } from '@/api/generated/api';
import { Card, SectionTitle, Text } from '@/components/ui';
import { METRICS, type Metric } from '@/constants/skin';
import { ChangeLabel } from '@/features/progress/ChangeLabel';
import { compareWithMean } from '@/features/progress/changes';
import { toReading } from '@/features/progress/readings';

import { ScoreBar } from './ScoreBar';

export function ZoneScoresCard({ scan, result }: { scan: Scan; result: ZoneResult }) {
  const { t } = useTranslation();
  const { data: progress } = useGetProgressQuery();
  const earlierDays = (progress?.scanDays ?? [])
    .filter(({ scanDay }) => scanDay < scan.scanDay)
    .slice(progress && -progress.rollingWindowDays);

  function findChange(metric: Metric) {
    if (!progress) return null;
    const baseline = earlierDays.map((day) => toReading(day, result.zone, metric));
    const reading = toReading(scan, result.zone, metric);
    return compareWithMean(reading, baseline, progress.measurementNoise[metric]);
  }

  const rows = METRICS.map((metric) => ({ metric, change: findChange(metric) }));

  return (
    <Card className="gap-3">
      <SectionTitle
        title={t('report.zone.scoresTitle')}
        trailing={
          rows.some(({ change }) => change) && (
            <Text variant="caption" color="textMuted">
              {t('report.zone.comparison', { count: earlierDays.length })}
            </Text>
          )
        }
      />
      {rows.map(({ metric, change }) => (
        <ScoreBar
          key={metric}
          metric={metric}
          score={result[metric]}
          note={change && <ChangeLabel change={change} />}
        />
      ))}
    </Card>
  );
}

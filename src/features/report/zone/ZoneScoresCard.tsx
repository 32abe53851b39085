import { useTranslation } from 'react-i18next';

import type { Scan, ZoneResult } from '@/api/generated/api';
import { Card, SectionTitle, Text } from '@/components/ui';
import { METRICS } from '@/constants/skin';
import { ChangeLabel } from '@/features/progress/ChangeLabel';
import { useZoneChanges } from '@/features/progress/useZoneChanges';

import { ScoreBar } from './ScoreBar';

export function ZoneScoresCard({ scan, result }: { scan: Scan; result: ZoneResult }) {
  const { t } = useTranslation();
  const { changeByMetric, caption } = useZoneChanges(scan, result.zone);
  return (
    <Card className="gap-3">
      <SectionTitle
        title={t('report.zone.scoresTitle')}
        trailing={
          caption !== undefined && (
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          )
        }
      />
      {METRICS.map((metric) => {
        const change = changeByMetric[metric];
        const note = change && <ChangeLabel change={change} />;
        return <ScoreBar key={metric} metric={metric} score={result[metric]} note={note} />;
      })}
    </Card>
  );
}

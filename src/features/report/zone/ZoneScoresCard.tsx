import { useTranslation } from 'react-i18next';

import type { Scan, ZoneResult } from '@/api/generated/api';
import { Card, SectionTitle } from '@/components/ui';
import { METRICS } from '@/constants/skin';

import { ScoreBar } from './ScoreBar';

export function ZoneScoresCard({ result }: { scan: Scan; result: ZoneResult }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <SectionTitle title={t('report.zone.scoresTitle')} />
      {METRICS.map((metric) => (
        <ScoreBar key={metric} metric={metric} score={result[metric]} />
      ))}
    </Card>
  );
}

import { useTranslation } from 'react-i18next';

import type { ProductReportSummary } from '@/api/generated/api';
import { isUnfinished } from '@/api/jobs';
import { Badge } from '@/components/ui';

import { VERDICT_STYLES } from '../verdictStyles';

export function ReportBadges({ report }: { report: ProductReportSummary }) {
  const { t } = useTranslation();
  const { status, errorCode, safetyStatus, verdict, conflictCount, matchCount } = report;

  if (isUnfinished(report)) {
    return <Badge icon="hourglass-outline" label={t('products.history.badges.running')} />;
  }
  if (status === 'failed') {
    const cause = errorCode === 'ambiguous_name' ? 'ambiguous' : 'failed';
    return <Badge color="warning" label={t(`products.history.badges.${cause}`)} />;
  }
  const verdictLabel =
    verdict === 'conflicts'
      ? t('products.conflictCount', { count: conflictCount })
      : t(`products.history.badges.${verdict}`);
  return (
    <>
      {safetyStatus === 'found' && (
        <Badge color="danger" icon="megaphone" label={t('products.history.badges.notice')} />
      )}
      <Badge {...VERDICT_STYLES[verdict]} label={verdictLabel} />
      {matchCount > 0 && <Badge label={t('products.matchCount', { count: matchCount })} />}
    </>
  );
}

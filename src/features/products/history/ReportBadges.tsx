import { useTranslation } from 'react-i18next';

import type { ProductReportSummary } from '@/api/generated/api';
import { isUnfinished } from '@/api/jobs';
import { Badge } from '@/components/ui';

import { useVerdict, VERDICT_STYLES } from '../useVerdict';

export function ReportBadges({ report }: { report: ProductReportSummary }) {
  const { t } = useTranslation();
  const { status, errorCode, safetyStatus, conflictCount, matchCount } = report;
  const verdict = useVerdict(report);

  if (isUnfinished(report)) {
    return <Badge icon="hourglass-outline" label={t('products.history.badges.running')} />;
  }
  if (status === 'failed') {
    const cause = errorCode === 'ambiguous_name' ? 'ambiguous' : 'failed';
    return <Badge color="warning" label={t(`products.history.badges.${cause}`)} />;
  }
  return (
    <>
      {safetyStatus === 'found' && (
        <Badge color="danger" icon="megaphone" label={t('products.history.badges.found')} />
      )}
      {safetyStatus === 'possibly_related' && (
        <Badge
          color="warning"
          icon="megaphone"
          label={t('products.history.badges.possibly_related')}
        />
      )}
      {verdict !== 'safety_notice' && (
        <Badge
          {...VERDICT_STYLES[verdict]}
          label={t(`products.history.badges.${verdict}`, { count: conflictCount })}
        />
      )}
      {matchCount > 0 && <Badge label={t('products.matchCount', { count: matchCount })} />}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import type { ProductReport } from '@/api/generated/api';
import { isUnfinished } from '@/api/jobs';
import { OfflineBanner } from '@/components/connected';
import { Banner, ErrorBanner, Screen, StackHeader } from '@/components/ui';
import { BuyingDecision } from '@/features/comparison/BuyingDecision';
import { getErrorMessage } from '@/i18n/errorMessage';
import { selectHasStaleResponses, useIsOnline } from '@/state/device';

import { ConflictsSection } from './ConflictsSection';
import { IngredientsSection } from './IngredientsSection';
import { MatchesSection } from './MatchesSection';
import { NamePrompt } from './NamePrompt';
import { RefreshButton } from './RefreshButton';
import { ReportActions } from './ReportActions';
import { ReportFooter } from './ReportFooter';
import { SafetySection } from './SafetySection';
import { SourcesSection } from './SourcesSection';
import { SummaryCard } from './SummaryCard';
import { UncheckedSection } from './UncheckedSection';
import { useRefresh } from './useRefresh';

interface RefreshStatusProps {
  report: ProductReport;
  refresh: ReturnType<typeof useRefresh>;
}

function RefreshStatus({ report, refresh }: RefreshStatusProps) {
  const { t } = useTranslation();
  if (refresh.isRequesting || isUnfinished(report)) {
    return <Banner icon="hourglass-outline" title={t('products.report.refreshing')} />;
  }
  if (refresh.error) return <ErrorBanner error={refresh.error} />;
  if (report.errorCode === null) return null;
  const cause = getErrorMessage(report.errorCode);
  return (
    <Banner
      tone="warning"
      title={t('products.report.refreshFailed')}
      message={t('products.report.refreshFailedMessage', { cause })}
    />
  );
}

export function ReportView({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  const hasStaleResponses = useSelector(selectHasStaleResponses);
  const isConnected = useIsOnline() && !hasStaleResponses;
  const refresh = useRefresh(report.id);
  const refreshButton = <RefreshButton report={report} onConfirm={refresh.refreshReport} />;
  return (
    <Screen
      header={<StackHeader title={t('products.report.title')} trailing={refreshButton} />}
      footer={<ReportFooter report={report} />}
    >
      {isConnected ? <RefreshStatus report={report} refresh={refresh} /> : <OfflineBanner />}
      <SummaryCard report={report} />
      <ConflictsSection conflicts={report.conflicts} />
      <UncheckedSection report={report} />
      {report.cautions.map((caution) => (
        <Banner key={caution} tone="warning" message={caution} />
      ))}
      <BuyingDecision report={report} />
      <NamePrompt report={report} />
      <MatchesSection report={report} />
      <SafetySection report={report} />
      <IngredientsSection report={report} />
      <SourcesSection sources={report.sources} />
      <ReportActions report={report} />
    </Screen>
  );
}

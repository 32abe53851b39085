import { useTranslation } from 'react-i18next';

import type { ProductReport } from '@/api/generated/api';
import { isUnfinished } from '@/api/jobs';
import { Screen, StackHeader } from '@/components/ui';

import { useProductHistory } from './history/useProductHistory';
import { LoadedReport } from './LoadedReport';
import { ReportView } from './report/ReportView';
import { CandidatesView } from './status/CandidatesView';
import { FailureView } from './status/FailureView';
import { ProgressView } from './status/ProgressView';

function StatusView({ report }: { report: ProductReport }) {
  if (isUnfinished(report)) return <ProgressView report={report} />;
  if (report.candidates.length > 0) return <CandidatesView report={report} />;
  return <FailureView report={report} />;
}

/** A report that has been checked once stays on screen while it is refreshed. */
export function ProductReportScreen() {
  const { t } = useTranslation();
  // Stores the history too, so that it lists this report offline even if its tab was never opened.
  useProductHistory('');
  return (
    <LoadedReport>
      {(report) =>
        report.checkedAt === null ? (
          <Screen header={<StackHeader title={t('products.scan.title')} />}>
            <StatusView report={report} />
          </Screen>
        ) : (
          <ReportView report={report} />
        )
      }
    </LoadedReport>
  );
}

import { router, type Href } from 'expo-router';

import { useDeleteProductReportMutation, type ProductReport } from '@/api/generated/api';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { useCreateReport } from '../input/useCreateReport';

/** The next steps after a failed report. Each removes that report from the history. */
export function useRecovery(failedReport: ProductReport) {
  const { createReport, openReport } = useCreateReport();
  const [deleteReport] = useDeleteProductReportMutation();
  // The server deletes a failed report after a day, so an error here needs no handling.
  const discardReport = () => void deleteReport({ reportId: failedReport.id });

  const lookup = useAsyncAction(async (name: string) => {
    const report = await createReport({ name });
    if (!report) return;
    openReport(report);
    discardReport();
  });

  function openInput(href: Href) {
    router.replace(href);
    discardReport();
  }

  return {
    isPending: lookup.isPending,
    error: lookup.error,
    lookUpName: lookup.runAction,
    openInputChoice: () => openInput('/product-scan'),
    openNameForm: () =>
      openInput({ pathname: '/product-scan/name', params: { name: failedReport.query } }),
  };
}

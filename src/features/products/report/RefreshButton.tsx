import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductReport } from '@/api/generated/api';
import { Banner, ConfirmSheet, IconButton } from '@/components/ui';
import { useAllowance } from '@/features/billing/useAllowance';
import { useIsOnline } from '@/state/device';

import { useHasNameLookup } from '../useHasNameLookup';
import { canRefreshReport } from './permissions';

interface RefreshButtonProps {
  report: ProductReport;
  onConfirm: () => void;
}

/** States the cost of a refresh before it calls `onConfirm`. */
export function RefreshButton({ report, onConfirm }: RefreshButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasNameLookup = useHasNameLookup();
  const allowance = useAllowance('product_scan');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const messageKey = report.ingredientSource === 'web' ? 'webMessage' : 'ownListMessage';

  function handleConfirm() {
    setIsSheetOpen(false);
    onConfirm();
  }

  if (!hasNameLookup) return null;
  return (
    <>
      <IconButton
        icon="refresh"
        accessibilityLabel={t('products.report.refresh.action')}
        isDisabled={!isOnline || !canRefreshReport(report)}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('products.report.refresh.title')}
        message={t(`products.report.refresh.${messageKey}`)}
        confirmLabel={t('products.report.refresh.confirm')}
        onConfirm={handleConfirm}
        onClose={() => setIsSheetOpen(false)}
      >
        <Banner
          icon="flask-outline"
          title={t('products.report.refresh.cost')}
          message={allowance?.label}
        />
      </ConfirmSheet>
    </>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ProductReport } from '@/api/generated/api';
import { Banner } from '@/components/ui';

import { useHasNameLookup } from '../useHasNameLookup';
import { canCorrectList, canRenameProduct } from './permissions';

/** Asks for what the report lacks: the unread part of its list, and its name. */
export function ReportPrompts({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  const hasNameLookup = useHasNameLookup();
  const isIncomplete =
    report.isPartial || report.ingredientDetails.some(({ isUncertain }) => isUncertain);
  const correctionAction = {
    label: t('products.correctionForm.title'),
    onPress: () => router.navigate(`/product/${report.id}/ingredients`),
  };
  return (
    <>
      {isIncomplete && (
        <Banner
          tone="warning"
          title={t('products.report.partial.title')}
          message={t('products.report.partial.message')}
          action={canCorrectList(report) ? correctionAction : undefined}
        />
      )}
      {report.productName === null && canRenameProduct(report) && (
        <Banner
          icon="pricetag-outline"
          message={t(`products.report.unnamed.${hasNameLookup ? 'lookupMessage' : 'message'}`)}
          action={{
            label: t('products.identityForm.title'),
            onPress: () => router.navigate(`/product/${report.id}/name`),
          }}
        />
      )}
    </>
  );
}

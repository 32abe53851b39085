import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ProductReport } from '@/api/generated/api';
import { Banner } from '@/components/ui';

import { useHasNameLookup } from '../useHasNameLookup';
import { canRenameProduct } from './permissions';

export function NamePrompt({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  const hasNameLookup = useHasNameLookup();
  if (report.productName !== null || !canRenameProduct(report)) return null;
  return (
    <Banner
      icon="pricetag-outline"
      message={t(`products.report.unnamed.${hasNameLookup ? 'lookupMessage' : 'message'}`)}
      action={{
        label: t('products.identityForm.title'),
        onPress: () => router.navigate(`/product/${report.id}/name`),
      }}
    />
  );
}

import { t } from 'i18next';

import type { ProductReportSummary } from '@/api/generated/api';

export function getDisplayName({ productName, query }: ProductReportSummary): string {
  return productName ?? (query || t('products.unnamed'));
}

/** Prefixes the name with the brand, unless it already includes it. */
export function getFullName({ productName, brand }: ProductReportSummary): string | undefined {
  if (productName === null) return undefined;
  const needsBrand = brand !== null && !productName.toLowerCase().includes(brand.toLowerCase());
  return needsBrand ? `${brand} ${productName}` : productName;
}

/** Which changes the server accepts for a report. */
import type { ProductReport } from '@/api/generated/api';

export function canCorrectList({ status, remainingCorrections }: ProductReport): boolean {
  return status === 'ready' && remainingCorrections > 0;
}

export function canRenameProduct(report: ProductReport): boolean {
  const { status, remainingRenames, ingredientSource } = report;
  return status === 'ready' && remainingRenames > 0 && ingredientSource !== 'web';
}

export function canRefreshReport({ status, productName }: ProductReport): boolean {
  return status === 'ready' && productName !== null;
}

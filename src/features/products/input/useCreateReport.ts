import { router, useNavigation } from 'expo-router';

import type { ProductReport, ProductReportForm } from '@/api/generated/api';
import { useQuotaGate } from '@/features/billing/useQuotaGate';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useServices } from '@/services/context';

import { productsApi } from '../productsApi';

type ReportInput = Omit<ProductReportForm, 'photo'> & { photoUri?: string };

export function useCreateReport() {
  const { fileStore } = useServices();
  const navigation = useNavigation();
  const runWithQuota = useQuotaGate('product_scan');
  const [submitForm] = productsApi.useSubmitProductFormMutation();
  const getIdempotencyKey = useIdempotencyKey();

  /** Resolves to undefined if the user has no product scan left and declines to upgrade. */
  async function createReport(input: ReportInput): Promise<ProductReport | undefined> {
    const { photoUri, ...fields } = input;
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      if (value?.trim()) form.append(name, value.trim());
    }
    if (photoUri) await fileStore.appendPhoto(form, 'photo', photoUri);
    const idempotencyKey = getIdempotencyKey(input);
    return runWithQuota(() => submitForm({ form, idempotencyKey }).unwrap());
  }

  /** Replaces the input screens with `report`, unless the user has already left them. */
  function openReport(report: ProductReport): void {
    if (!navigation.isFocused()) return;
    if (router.canDismiss()) router.dismissAll();
    router.push(`/product/${report.id}`);
  }

  return { createReport, openReport };
}

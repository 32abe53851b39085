import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUpdateProductReportMutation, type ProductReport } from '@/api/generated/api';
import { Button, Footnote } from '@/components/ui';
import { useAddToShelf, useIsOnShelf } from '@/features/shelf/useAddToShelf';
import { getErrorMessage } from '@/i18n/errorMessage';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

import { getFullName } from '../productNames';

function SaveButton({ report: { id, isSaved } }: { report: ProductReport }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [updateReport, { isLoading }] = useUpdateProductReportMutation();

  async function toggleSaved() {
    const { error } = await updateReport({
      reportId: id,
      productReportUpdate: { isSaved: !isSaved },
    });
    if (error) dispatch(showToast({ message: getErrorMessage(error) }));
    else if (isSaved) dispatch(showToast({ message: t('products.report.unsavedToast') }));
  }

  return (
    <Button
      variant="secondary"
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={isSaved ? t('products.report.saved') : t('common.save')}
      accessibilityLabel={t(`products.report.${isSaved ? 'saved' : 'saveLabel'}`)}
      isLoading={isLoading}
      onPress={toggleSaved}
    />
  );
}

export function ReportFooter({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  const addToShelf = useAddToShelf();
  const isOnShelf = useIsOnShelf(report.id);
  const prefill = {
    name: getFullName(report),
    productReportId: report.id,
    ingredientNames: report.ingredients,
  };
  return (
    <>
      <View className="flex-row gap-2">
        <SaveButton report={report} />
        <Button
          label={t(`products.report.${isOnShelf ? 'onShelf' : 'addToShelf'}`)}
          onPress={() => addToShelf(prefill)}
          className="flex-1"
        />
      </View>
      <Footnote text={t('products.report.disclaimer')} />
    </>
  );
}

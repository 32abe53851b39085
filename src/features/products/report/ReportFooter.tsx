import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProductReport } from '@/api/generated/api';
import { SaveButton } from '@/components/connected';
import { Button, Disclaimer } from '@/components/ui';
import { useAddToShelf, useIsOnShelf } from '@/features/shelf/useAddToShelf';

import { getFullName } from '../productNames';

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
        <SaveButton
          variant="secondary"
          label={report.isSaved ? t('products.report.saved') : t('common.save')}
          accessibilityLabel={t(`products.report.${report.isSaved ? 'saved' : 'saveLabel'}`)}
          resource={{ type: 'productReport', id: report.id }}
          isSaved={report.isSaved}
          unsavedMessage={t('products.report.unsavedToast')}
        />
        <Button
          label={t(`products.report.${isOnShelf ? 'onShelf' : 'addToShelf'}`)}
          onPress={() => addToShelf(prefill)}
          className="flex-1"
        />
      </View>
      <Disclaimer text={t('products.report.disclaimer')} />
    </>
  );
}

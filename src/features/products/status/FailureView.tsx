import { useTranslation } from 'react-i18next';

import type { ProductReport } from '@/api/generated/api';
import { Button, EmptyState, ErrorBanner, Footnote } from '@/components/ui';
import { getErrorMessage } from '@/i18n/errorMessage';

import { useRecovery } from './useRecovery';

export function FailureView({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  const { isPending, error, lookUpName, openNameForm, openInputChoice } = useRecovery(report);
  const isNameLookup = report.input === 'name';
  const isNotFound = report.errorCode === 'product_not_found';
  return (
    <EmptyState
      icon={isNameLookup ? 'search-outline' : 'document-text-outline'}
      title={t(`products.failure.titles.${report.input}`)}
      message={getErrorMessage(report.errorCode)}
    >
      <ErrorBanner error={error} />
      {isNameLookup && isNotFound && (
        <Button label={t('products.failure.changeName')} onPress={openNameForm} />
      )}
      {isNameLookup && !isNotFound && (
        <Button
          label={t('common.retry')}
          isLoading={isPending}
          onPress={() => lookUpName(report.query)}
        />
      )}
      <Button
        label={t(`products.failure.${report.input === 'photo' ? 'retake' : 'otherWay'}`)}
        variant={isNameLookup ? 'secondary' : 'primary'}
        onPress={openInputChoice}
      />
      <Footnote text={t('products.failure.free')} />
    </EmptyState>
  );
}

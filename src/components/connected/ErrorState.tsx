import { useTranslation } from 'react-i18next';

import { isApiError, isNotFound } from '@/api/errors';
import { getErrorMessage } from '@/i18n/errorMessage';

import { Button, EmptyState, navigateBack } from '../ui';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const isUnreachable = isApiError(error) && error.status === null;
  return (
    <EmptyState
      icon={isUnreachable ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(isNotFound(error) ? 'common.missing' : 'common.loadFailed')}
      message={getErrorMessage(error)}
    >
      {isNotFound(error) ? (
        <Button label={t('common.goBack')} variant="secondary" onPress={navigateBack} />
      ) : (
        <Button label={t('common.retry')} icon="refresh" variant="secondary" onPress={onRetry} />
      )}
    </EmptyState>
  );
}

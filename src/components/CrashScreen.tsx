import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState } from './ui';

/** Replaces the app after a failed launch or an error during rendering. */
export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-background px-5">
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

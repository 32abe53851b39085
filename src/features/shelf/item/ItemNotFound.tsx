import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, StackHeader } from '@/components/ui';

export function ItemNotFound() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon="albums-outline"
        title={t('shelf.item.notFound.title')}
        message={t('shelf.item.notFound.message')}
      >
        <Button
          label={t('shelf.item.notFound.action')}
          onPress={() => router.dismissTo('/shelf')}
        />
      </EmptyState>
    </Screen>
  );
}

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  ErrorBanner,
  IconTile,
  Screen,
  StackHeader,
  Text,
  TextField,
  TipsCard,
} from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/state/thunks';

import { deleteAccount } from './dataThunks';

export function DeleteAccountScreen() {
  const { t } = useTranslation('translation', { keyPrefix: 'account.settings.deleteAccount' });
  const dispatch = useAppDispatch();
  const [confirmation, setConfirmation] = useState('');
  const keyword = t('keyword');
  const deletion = useAsyncAction(async () => {
    void notificationAsync(NotificationFeedbackType.Warning);
    await dispatch(deleteAccount());
  });

  return (
    <Screen
      header={<StackHeader title={t('label')} />}
      footer={
        <>
          <ErrorBanner error={deletion.error} />
          <TextField
            label={t('confirmation', { keyword })}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            value={confirmation}
            onChangeText={setConfirmation}
          />
          <Button
            variant="danger"
            label={t('submit')}
            isDisabled={confirmation.trim().toUpperCase() !== keyword}
            isLoading={deletion.isPending}
            onPress={deletion.runAction}
          />
        </>
      }
    >
      <View className="items-center gap-2 py-2">
        <IconTile icon="trash-outline" color="danger" size={64} />
        <Text role="heading" variant="heading" className="text-center">
          {t('title')}
        </Text>
        <Text color="textSecondary" className="text-center">
          {t('message')}
        </Text>
      </View>
      <Banner tone="warning" title={t('billingTitle')} message={t('billingMessage')} />
      <TipsCard
        title={t('listTitle')}
        tips={[
          { icon: 'person-outline', text: t('items.profile') },
          { icon: 'scan-outline', text: t('items.history') },
          { icon: 'file-tray-outline', text: t('items.shelf') },
        ]}
      />
    </Screen>
  );
}

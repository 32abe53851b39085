import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  useListPlatformClientsQuery,
  type PlatformClient,
  type Provider,
} from '@/api/generated/api';
import { Button, ErrorBanner, Text } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/services/context';
import { useAppDispatch } from '@/state/thunks';

import { signInWithPlatform } from './sessionThunks';

/** One button for each provider that the server has configured for this device. */
export function PlatformButtons() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { platformAuth } = useServices();
  const { data: allClients = [] } = useListPlatformClientsQuery();
  const [activeProvider, setActiveProvider] = useState<Provider>();
  const signIn = useAsyncAction((client: PlatformClient) => {
    setActiveProvider(client.provider);
    return dispatch(signInWithPlatform(client));
  });

  const clients = allClients.filter(
    (client) => client.operatingSystem === platformAuth.operatingSystem,
  );
  if (clients.length === 0) return null;

  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-textPrimary/8" />
        <Text variant="caption" color="textMuted">
          {t('account.signIn.or')}
        </Text>
        <View className="h-px flex-1 bg-textPrimary/8" />
      </View>
      <ErrorBanner error={signIn.error} />
      {clients.map((client) => (
        <Button
          key={client.provider}
          variant="secondary"
          icon={`logo-${client.provider}`}
          label={t(`account.signIn.providers.${client.provider}`)}
          isLoading={signIn.isPending && client.provider === activeProvider}
          onPress={() => signIn.runAction(client)}
        />
      ))}
    </>
  );
}

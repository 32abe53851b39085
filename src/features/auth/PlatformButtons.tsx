import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useListPlatformClientsQuery, type PlatformClient } from '@/api/generated/api';
import { ErrorBanner, Spinner, Text } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/services/context';
import { useAppDispatch } from '@/state/thunks';

import { ProviderButton } from './ProviderButton';
import { signInWithPlatform } from './sessionThunks';

/** One button for each provider that the server has configured for this device. */
export function PlatformButtons() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { platformAuth } = useServices();
  const { data: allClients = [] } = useListPlatformClientsQuery();
  const signIn = useAsyncAction((client: PlatformClient) => dispatch(signInWithPlatform(client)));

  const clients = allClients.filter(
    (client) => client.operatingSystem === platformAuth.operatingSystem,
  );
  if (clients.length === 0) return null;

  return (
    <>
      <View className="min-h-5 flex-row items-center gap-3">
        <View className="h-px flex-1 bg-textPrimary/8" />
        {signIn.isPending ? (
          <Spinner accessibilityLabel={t('common.loading')} />
        ) : (
          <Text variant="caption" color="textMuted">
            {t('account.signIn.or')}
          </Text>
        )}
        <View className="h-px flex-1 bg-textPrimary/8" />
      </View>
      <ErrorBanner error={signIn.error} />
      {clients.map((client) => (
        <ProviderButton
          key={client.provider}
          provider={client.provider}
          onPress={() => signIn.runAction(client)}
        />
      ))}
    </>
  );
}

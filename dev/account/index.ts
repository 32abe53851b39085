import { Platform } from 'react-native';

import { createAccountServices, type AccountServices } from '@/services/account';

import { browserFileSharer } from './browserFileSharer';
import { createPlatformCredential } from './devApi';

/** The dev server reports this client id for a provider that has no real configuration. */
const STAND_IN_CLIENT_ID = 'stand-in';

export function createDevAccountServices(): AccountServices {
  const { platformAuth, fileSharer } = createAccountServices();
  const isBrowser = Platform.OS === 'web';
  return {
    platformAuth: {
      operatingSystem: isBrowser ? 'ios' : platformAuth.operatingSystem,
      requestCredential: (client) =>
        client.clientId === STAND_IN_CLIENT_ID
          ? createPlatformCredential(client.provider)
          : platformAuth.requestCredential(client),
    },
    fileSharer: isBrowser ? browserFileSharer : fileSharer,
  };
}

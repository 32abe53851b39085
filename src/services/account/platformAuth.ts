import { AuthRequest, exchangeCodeAsync, Prompt, type AuthSessionResult } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { PlatformClient, PlatformSignInRequest } from '@/api/generated/api';

export type PlatformCredential = Omit<PlatformSignInRequest, 'birthYear' | 'hasTurned18'>;

export interface PlatformAuth {
  /** Selects this device's OAuth clients from those that the server lists. */
  operatingSystem: string;
  /** Opens the provider's sign-in page. Resolves to null if the user cancels. */
  requestCredential(client: PlatformClient): Promise<PlatformCredential | null>;
}

type ProviderTokens = Pick<PlatformCredential, 'idToken' | 'authorizationCode'>;

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

const APPLE_ENDPOINTS = { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize' };
const APPLE_RETURN_URL = 'stipple://oauthredirect';

const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/** Returns the redirect's parameters, or null if the user cancelled. */
function readAuthResult(result: AuthSessionResult): Record<string, string> | null {
  if (result.type === 'success') return result.params;
  if (result.type !== 'error' || CANCELLATION_ERRORS.includes(result.params.error ?? ''))
    return null;
  throw result.error;
}

async function authorizeWithGoogle(
  { clientId, redirectUri }: PlatformClient,
  nonceHash: string,
): Promise<ProviderTokens | null> {
  const client = { clientId, redirectUri };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce: nonceHash },
  });
  const params = readAuthResult(await request.promptAsync(GOOGLE_ENDPOINTS));
  if (!params) return null;

  const { idToken } = await exchangeCodeAsync(
    {
      ...client,
      code: params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    GOOGLE_ENDPOINTS,
  );
  if (!idToken) throw new Error("Google's token response has no id_token.");
  return { idToken };
}

async function authorizeWithApple(
  { clientId, redirectUri }: PlatformClient,
  nonceHash: string,
): Promise<ProviderTokens | null> {
  const request = new AuthRequest({
    clientId,
    redirectUri: APPLE_RETURN_URL,
    responseType: 'code id_token',
    scopes: ['email'],
    usePKCE: false,
    extraParams: { nonce: nonceHash, response_mode: 'form_post' },
  });
  // Apple posts its answer to the server's redirectUri, which redirects to APPLE_RETURN_URL.
  const url = new URL(await request.makeAuthUrlAsync(APPLE_ENDPOINTS));
  url.searchParams.set('redirect_uri', redirectUri);
  // Apple requires a space to be percent-encoded.
  url.search = url.search.replaceAll('+', '%20');
  const params = readAuthResult(await request.promptAsync(APPLE_ENDPOINTS, { url: url.href }));
  if (!params) return null;

  if (!params.id_token) throw new Error("Apple's redirect has no id_token.");
  return { idToken: params.id_token, authorizationCode: params.code };
}

export const authSessionPlatformAuth: PlatformAuth = {
  operatingSystem: Platform.OS,

  async requestCredential(client) {
    const nonce = randomUUID();
    const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
    const authorizeClient = client.provider === 'google' ? authorizeWithGoogle : authorizeWithApple;
    const tokens = await authorizeClient(client, nonceHash);
    return tokens && { provider: client.provider, nonce, ...tokens };
  },
};

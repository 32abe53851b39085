import { exchangeCodeAsync, type TokenResponse } from 'expo-auth-session';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import type { PlatformClient } from '@/api/generated/api';

import { authSessionPlatformAuth } from './platformAuth';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'nonce',
  getRandomValues: (array: Uint8Array) => array.fill(1),
  digestStringAsync: async (_: string, text: string) => `hash-of-${text}`,
}));

const { requestCredential } = authSessionPlatformAuth;

const GOOGLE_CLIENT: PlatformClient = {
  provider: 'google',
  operatingSystem: 'ios',
  clientId: 'google-client',
  redirectUri: 'app.stipple:/oauthredirect',
};
const APPLE_CLIENT: PlatformClient = {
  provider: 'apple',
  operatingSystem: 'ios',
  clientId: 'apple-client',
  redirectUri: 'https://api.test/auth/apple/callback',
};

function mockRedirect(params: Record<string, string>) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, returnUrl) => {
    const state = new URL(url).searchParams.get('state')!;
    return { type: 'success', url: `${returnUrl}?${new URLSearchParams({ state, ...params })}` };
  });
}

function readAuthorizationParams() {
  const [url] = jest.mocked(openAuthSessionAsync).mock.lastCall!;
  return Object.fromEntries(new URL(url).searchParams);
}

test("exchanges Google's code for an ID token with the PKCE verifier", async () => {
  mockRedirect({ code: 'code' });
  jest.mocked(exchangeCodeAsync).mockResolvedValue({ idToken: 'id-token' } as TokenResponse);

  const credential = await requestCredential(GOOGLE_CLIENT);

  const [exchange] = jest.mocked(exchangeCodeAsync).mock.lastCall!;
  expect(readAuthorizationParams()).toMatchObject({
    nonce: 'hash-of-nonce',
    code_challenge: `hash-of-${exchange.extraParams?.code_verifier}`,
  });
  expect(credential).toEqual({ provider: 'google', nonce: 'nonce', idToken: 'id-token' });
});

test('asks Apple to post to the server, and reads the redirect to the app', async () => {
  mockRedirect({ code: 'code', id_token: 'id-token' });

  const credential = await requestCredential(APPLE_CLIENT);

  expect(readAuthorizationParams()).toMatchObject({
    nonce: 'hash-of-nonce',
    redirect_uri: APPLE_CLIENT.redirectUri,
    response_mode: 'form_post',
  });
  expect(credential).toEqual({
    provider: 'apple',
    nonce: 'nonce',
    idToken: 'id-token',
    authorizationCode: 'code',
  });
});

test('resolves to null if the user closes the browser', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  expect(await requestCredential(GOOGLE_CLIENT)).toBeNull();
});

test("resolves to null if the user declines on the provider's page", async () => {
  mockRedirect({ error: 'user_cancelled_authorize' });

  expect(await requestCredential(APPLE_CLIENT)).toBeNull();
});

test('rejects a redirect with another state', async () => {
  mockRedirect({ state: 'other', code: 'code', id_token: 'id-token' });

  await expect(requestCredential(APPLE_CLIENT)).rejects.toMatchObject({ code: 'state_mismatch' });
});

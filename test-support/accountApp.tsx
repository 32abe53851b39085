import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Text } from 'react-native';

import type { UserProfile } from '@/api/generated/api';

import { launchTestApp, TEST_USER_ID } from './app';
import { buildEntitlement } from './entitlements';
import { flushUpdates } from './interactions';
import type { MockResponse } from './server';
import { getRouteKey } from './server';
import { MemoryNotifications } from './shelfApp';

export const EMAIL = 'sam+skin@example.com';

const ROUTE_NAMES = [
  '_layout',
  'email-link',
  'onboarding',
  ...['_layout', 'welcome', 'sign-in', 'privacy'].map((name) => `(auth)/${name}`),
  ...['index', 'goals', 'budget', 'avoid', 'privacy', 'disclaimer', 'delete-account'].map(
    (name) => `(signed-in)/settings/${name}`,
  ),
];

/** The real account routes, and a Home that only names itself. */
const ROUTES = {
  ...Object.fromEntries(ROUTE_NAMES.map((name) => [name, jest.requireActual(`../app/${name}`)])),
  '(signed-in)/_layout': () => <Stack />,
  '(signed-in)/index': () => <Text>Home</Text>,
};

const PROFILE: UserProfile = {
  id: TEST_USER_ID,
  authUid: `email:${EMAIL}`,
  email: EMAIL,
  birthYear: 1990,
  goals: ['pores'],
  budgetMonthly: 60,
  currency: 'USD',
  avoidIngredients: ['Lanolin'],
  consentAiGuidance: false,
  consentDeepResearch: false,
  hasSensitiveSkin: false,
  hasDrySkin: false,
  voicePrompts: true,
  isOnboarded: true,
  historyDeletedAt: null,
  createdAt: '2026-10-01T09:00:00Z',
};

/** Launches the store against a server that stores profile updates. A test can edit `responses`. */
export async function launchAccountApp({ isSignedIn = true, isOnboarded = true } = {}) {
  const profile = { ...PROFILE, isOnboarded };
  const issuedSession = { data: { token: 'token', userId: TEST_USER_ID, isOnboarded } };
  const responses: Record<string, MockResponse> = {
    'POST /auth/email/verify': issuedSession,
    'POST /auth/platform': issuedSession,
    'GET /auth/platform/clients': { data: [] },
    'POST /avoid-terms/resolve': { data: [] },
    'GET /capabilities': { data: { aiGuidance: true, deepResearch: false } },
    'GET /entitlement': { data: buildEntitlement('free') },
    'GET /storefront': { data: { privacyPolicyUrl: 'https://example.com/privacy' } },
  };
  const services = {
    platformAuth: { operatingSystem: 'ios', requestCredential: jest.fn() },
    fileSharer: { shareJson: jest.fn(), deleteSharedFiles: jest.fn() },
    notifications: new MemoryNotifications(),
  };
  const app = await launchTestApp({
    services,
    userId: isSignedIn ? TEST_USER_ID : null,
    handleRequest(request) {
      const { method, url, data } = request;
      const response = responses[getRouteKey(request)];
      if (response || url !== '/profile') return response ?? { status: 204 };
      if (method === 'patch') Object.assign(profile, JSON.parse(data));
      return { data: { ...profile } };
    },
  });

  return { ...app, ...services, profile, responses };
}

export type AccountApp = Awaited<ReturnType<typeof launchAccountApp>>;

export async function renderAccountRoutes({ wrapper }: AccountApp, initialUrl = '/') {
  renderRouter(ROUTES, { initialUrl, wrapper });
  await flushUpdates();
}

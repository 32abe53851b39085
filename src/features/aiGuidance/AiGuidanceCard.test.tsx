import { fireEvent, render, screen } from '@testing-library/react-native';

import { launchTestApp } from '@test-support/app';
import { flushUpdates } from '@test-support/interactions';
import type { MockResponse } from '@test-support/server';

import { AiGuidanceCard } from './AiGuidanceCard';

const TIP = 'Blot at midday.';
const READY = { status: 'ready', tips: [{ zone: 'nose', text: TIP }], caution: null };
const FAILED = { status: 'failed', errorCode: 'research_busy' };

/** Each POST makes the next of `outcomes` the stored guidance. */
async function renderCard({ hasConsent = true, isAvailable = true, outcomes = [READY as object] }) {
  let guidanceResponse: MockResponse = { status: 404, data: { code: 'not_found' } };
  const { wrapper, requestSpy } = await launchTestApp({
    handleRequest({ method, url }) {
      if (url === '/profile') return { data: { consentAiGuidance: hasConsent } };
      if (url === '/capabilities') return { data: { aiGuidance: isAvailable } };
      if (method === 'post') guidanceResponse = { data: outcomes.shift() };
      return guidanceResponse;
    },
  });
  render(<AiGuidanceCard scanId="1" />, { wrapper });
  await flushUpdates();
  return requestSpy.mock.calls.map(([{ url }]) => url);
}

beforeEach(() => jest.useFakeTimers());

test('missing guidance is requested and labeled as AI', async () => {
  await renderCard({});

  expect(await screen.findByText(TIP)).toBeOnTheScreen();
  expect(screen.getByText('Written by AI')).toBeOnTheScreen();
});

test('without consent nothing is shown or requested', async () => {
  const requestedUrls = await renderCard({ hasConsent: false });

  expect(screen.queryByText(/AI/)).toBeNull();
  expect(requestedUrls).toEqual(['/profile', '/capabilities']);
});

test('a server without a model says so', async () => {
  await renderCard({ isAvailable: false });

  expect(screen.getByText(/isn't available yet/)).toBeOnTheScreen();
});

test('failed guidance can be retried', async () => {
  await renderCard({ outcomes: [FAILED, READY] });

  fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByText(TIP)).toBeOnTheScreen();
});

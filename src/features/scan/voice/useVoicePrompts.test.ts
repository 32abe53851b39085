import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useGetProfileQuery } from '@/api/generated/api';
import { connectivityChanged, saveChanges } from '@/state/device';
import { launchTestApp } from '@test-support/app';
import type { RequestHandler } from '@test-support/server';

import { useVoicePrompts, useVoicePromptsSync } from './useVoicePrompts';

function createProfileServer() {
  const server = { isReachable: true, profile: { voicePrompts: true } };
  const handleRequest: RequestHandler = ({ method, data }) => {
    if (!server.isReachable) return 'unreachable';
    if (method !== 'get') server.profile = JSON.parse(data);
    return { data: server.profile };
  };
  return { server, handleRequest };
}

async function launchWithVoicePrompts(handleRequest: RequestHandler) {
  const { store, wrapper } = await launchTestApp({ handleRequest });
  const hook = renderHook(
    () => {
      useVoicePromptsSync();
      return { ...useVoicePrompts(), isProfileLoaded: useGetProfileQuery().isSuccess };
    },
    { wrapper },
  );
  await waitFor(() => expect(hook.result.current.isProfileLoaded).toBe(true));
  return { store, ...hook };
}

async function muteOffline() {
  const { server, handleRequest } = createProfileServer();
  const app = await launchWithVoicePrompts(handleRequest);
  server.isReachable = false;
  await act(async () => {
    app.store.dispatch(connectivityChanged(false));
    app.result.current.setIsEnabled(false);
    await app.store.dispatch(saveChanges());
  });
  return { app, server, handleRequest };
}

it('keeps an offline mute after a restart', async () => {
  const { app, handleRequest } = await muteOffline();
  app.unmount();

  const { result } = await launchWithVoicePrompts(handleRequest);

  expect(result.current.isEnabled).toBe(false);
});

it('saves an offline mute to the profile when the network returns', async () => {
  const { app, server } = await muteOffline();

  server.isReachable = true;
  await act(async () => app.store.dispatch(connectivityChanged(true)));

  await waitFor(() => expect(server.profile).toEqual({ voicePrompts: false }));
});

import * as ExpoSpeech from 'expo-speech';

import { createSystemSpeech } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => undefined) }));
jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

it('speaks only the last of several quick prompts', async () => {
  const speech = createSystemSpeech();

  speech.speak('Move closer.');
  speech.speak('Hold still.');
  await jest.runAllTimersAsync();

  expect(jest.mocked(ExpoSpeech.speak).mock.calls).toEqual([
    ['Hold still.', expect.objectContaining({ language: 'en' })],
  ]);
});

it('speaks outside the audio session that the iOS silent switch mutes', async () => {
  createSystemSpeech().speak('Hold still.');
  await jest.runAllTimersAsync();

  expect(jest.mocked(ExpoSpeech.speak).mock.lastCall?.[1]?.useApplicationAudioSession).toBe(false);
});

it('does not start a prompt that was stopped while it waited', async () => {
  const speech = createSystemSpeech();

  speech.speak('Move closer.');
  speech.stop();
  await jest.runAllTimersAsync();

  expect(ExpoSpeech.speak).not.toHaveBeenCalled();
});

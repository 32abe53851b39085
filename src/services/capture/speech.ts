import * as ExpoSpeech from 'expo-speech';
import { AccessibilityInfo } from 'react-native';

import type { ScreenReader, Speech } from './types';

const SPEECH_OPTIONS: ExpoSpeech.SpeechOptions = {
  // The phone's default voice can be for a language that the prompts are not written in.
  language: 'en',
  // The iOS silent switch mutes the app's audio session, but not the synthesizer's own.
  useApplicationAudioSession: false,
};

export function createSystemSpeech(): Speech {
  let latestRequestId = 0;
  return {
    speak(text) {
      const requestId = ++latestRequestId;
      // `speak` queues behind the current utterance, so that one is stopped first.
      void ExpoSpeech.stop().then(() => {
        if (requestId === latestRequestId) ExpoSpeech.speak(text, SPEECH_OPTIONS);
      });
    },
    stop() {
      latestRequestId++;
      void ExpoSpeech.stop();
    },
  };
}

export const systemScreenReader: ScreenReader = {
  watchStatus(onStatus) {
    void AccessibilityInfo.isScreenReaderEnabled().then(onStatus);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', onStatus);
    return () => subscription.remove();
  },
  announce: (text) => AccessibilityInfo.announceForAccessibility(text),
};

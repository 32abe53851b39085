import * as ExpoSpeech from 'expo-speech';
import { AccessibilityInfo } from 'react-native';

import type { ScreenReader, Speech } from './types';

// The phone's default voice can be for a language that the prompts are not written in.
const LANGUAGE = 'en';

export function createSystemSpeech(): Speech {
  let latestRequestId = 0;
  return {
    speak(text) {
      const requestId = ++latestRequestId;
      // `speak` queues behind the current utterance, so that one is stopped first.
      void ExpoSpeech.stop().then(() => {
        if (requestId === latestRequestId) ExpoSpeech.speak(text, { language: LANGUAGE });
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

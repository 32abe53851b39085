import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { createSerialQueue } from '../serialQueue';
import type { FillLight } from './types';

const KEEP_AWAKE_TAG = 'face-scan';

/** Failures are ignored, because a scan works at any brightness. */
export function createScreenFillLight(): FillLight {
  // In order, so that a quick off and on never saves full brightness as the user's own.
  const enqueueTask = createSerialQueue();
  let savedBrightness: number | null = null;

  async function raiseBrightness() {
    // Android needs no saved value, and reading one can throw while adaptive brightness is on.
    if (Platform.OS !== 'android') savedBrightness ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  }

  async function restoreBrightness() {
    // On Android, setting a value would keep adaptive brightness off for this app.
    if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
    else if (savedBrightness !== null) await Brightness.setBrightnessAsync(savedBrightness);
    savedBrightness = null;
  }

  return {
    turnOn() {
      void enqueueTask(() =>
        Promise.allSettled([raiseBrightness(), activateKeepAwakeAsync(KEEP_AWAKE_TAG)]),
      );
    },
    turnOff() {
      void enqueueTask(() =>
        Promise.allSettled([restoreBrightness(), deactivateKeepAwake(KEEP_AWAKE_TAG)]),
      );
    },
  };
}

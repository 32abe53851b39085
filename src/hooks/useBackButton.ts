import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button call `onBack` instead of leaving the focused screen. */
export function useBackButton(onBack: () => void, isEnabled = true): void {
  // react-native-web logs an error for every subscription.
  const isActive = useIsFocused() && isEnabled && Platform.OS !== 'web';
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}

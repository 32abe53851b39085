import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useGetProfileQuery } from '@/api/generated/api';
import { useHistoryErasure } from '@/features/settings/useHistoryErasure';
import { useServices } from '@/services/context';
import { selectUserId } from '@/state/session';

import { selectOnboardingUserId } from './signInSlice';

/** Chooses the routes from stored state only, so a launch needs no network and keeps its path. */
export function SessionNavigator() {
  const { fileSharer } = useServices();
  const userId = useSelector(selectUserId);
  const isSignedIn = userId !== undefined;
  const isOnboarding = useSelector(selectOnboardingUserId) === userId;
  // Caches the profile for offline use, and detects onboarding that another device finished.
  const { currentData: profile } = useGetProfileQuery(undefined, { skip: !isSignedIn });
  useHistoryErasure(profile?.historyDeletedAt);

  useEffect(() => {
    if (!isSignedIn) fileSharer.deleteSharedFiles();
  }, [fileSharer, isSignedIn]);

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={isSignedIn && !isOnboarding}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={isOnboarding}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}

import { Stack } from 'expo-router';
import { useSelector } from 'react-redux';

import { selectUserId } from '@/state/session';

export function SessionNavigator() {
  const isSignedIn = useSelector(selectUserId) !== undefined;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
    </Stack>
  );
}

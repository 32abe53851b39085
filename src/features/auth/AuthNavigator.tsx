import { Stack } from 'expo-router';
import { useSelector } from 'react-redux';

import { selectHasPassedAgeGate } from './signInSlice';

export function AuthNavigator() {
  const hasPassedAgeGate = useSelector(selectHasPassedAgeGate);
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={!hasPassedAgeGate}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={hasPassedAgeGate}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

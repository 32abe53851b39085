import { Stack } from 'expo-router';
import { useSelector } from 'react-redux';

import { selectCanSignIn } from './signInSlice';

export function AuthNavigator() {
  const canSignIn = useSelector(selectCanSignIn);
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={!canSignIn}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={canSignIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

import type { ErrorBoundaryProps } from 'expo-router';

import { CrashScreen } from '@/components/CrashScreen';
import { NavigationTapGuard } from '@/components/ui';
import { SessionNavigator } from '@/features/auth/SessionNavigator';
import { ScanPhotoSync } from '@/features/report/photos/ScanPhotoSync';
import { ReminderSync } from '@/features/shelf/ReminderSync';

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <CrashScreen onRetry={retry} />;
}

export default function RootLayout() {
  return (
    <>
      <SessionNavigator />
      <ReminderSync />
      <ScanPhotoSync />
      <NavigationTapGuard />
    </>
  );
}

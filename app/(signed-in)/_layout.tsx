import { Stack } from 'expo-router';

import { BillingHost } from '@/features/billing/BillingHost';
import { PhotoRecoveryHost } from '@/features/photoRecovery/PhotoRecoveryHost';
import { CaptureQueueSync } from '@/features/scan/CaptureQueueSync';

export const unstable_settings = { anchor: '(tabs)' };

const CAPTURE_ROUTE_PATTERN = /^(scan|product-scan)(\/index)?$/;

export default function SignedInLayout() {
  return (
    <>
      {/* No route is a native modal: on iOS one would cover the upgrade sheet and toasts. */}
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: CAPTURE_ROUTE_PATTERN.test(route.name) ? 'slide_from_bottom' : 'default',
        })}
      />
      <CaptureQueueSync />
      <PhotoRecoveryHost />
      <BillingHost />
    </>
  );
}

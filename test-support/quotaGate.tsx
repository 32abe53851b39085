import { fireEvent, render, screen } from '@testing-library/react-native';

import { type EntitlementDetails, type Resource } from '@/api/generated/api';
import { Button } from '@/components/ui';
import { BillingHost } from '@/features/billing/BillingHost';
import { fetchEntitlement } from '@/features/billing/useEntitlement';
import { useQuotaGate } from '@/features/billing/useQuotaGate';

import { launchBillingApp, type BillingAppOptions } from './billingApp';
import { buildEntitlement } from './entitlements';

export const FREE_WITHOUT_PLANS = buildEntitlement('free', { plan: 0 });

interface GateOptions extends BillingAppOptions {
  resource?: Resource;
  localCount?: number;
}

/** Renders a Start button whose `action` runs behind the quota gate. */
export async function renderGate(entitlement: EntitlementDetails, options: GateOptions = {}) {
  const app = await launchBillingApp(entitlement, options);
  const action = jest.fn();

  function GatedButton() {
    const runWithQuota = useQuotaGate(options.resource ?? 'plan', options.localCount);
    return <Button label="Start" onPress={() => runWithQuota(action)} />;
  }

  await app.store.dispatch(fetchEntitlement());
  render(
    <>
      <GatedButton />
      <BillingHost />
    </>,
    { wrapper: app.wrapper },
  );
  return { ...app, action };
}

/** Waits for the button, which can be in a sheet that is still loading. */
export async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

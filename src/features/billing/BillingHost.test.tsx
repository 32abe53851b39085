import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { api, type EntitlementDetails, type Resource } from '@/api/generated/api';
import { Button } from '@/components/ui';
import { connectivityChanged } from '@/state/device';
import { launchBillingApp, type BillingAppOptions } from '@test-support/billingApp';
import { TEST_TRANSACTION } from '@test-support/billingStore';
import { buildEntitlement } from '@test-support/entitlements';

import { findAllowance } from './allowances';
import { BillingHost } from './BillingHost';
import { fetchEntitlement } from './useEntitlement';
import { useQuotaGate } from './useQuotaGate';

const FREE_WITHOUT_PLANS = buildEntitlement('free', { plan: 0 });

interface GateOptions extends BillingAppOptions {
  resource?: Resource;
  localCount?: number;
}

async function renderGate(entitlement: EntitlementDetails, options: GateOptions = {}) {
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

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(() => jest.useFakeTimers());

describe('the quota gate', () => {
  test('runs the action at once while quota remains', async () => {
    const { action } = await renderGate(buildEntitlement('free'));

    await pressButton('Start');

    expect(action).toHaveBeenCalledTimes(1);
  });

  test('ignores a second press while the action runs', async () => {
    const { action } = await renderGate(buildEntitlement('free'));
    action.mockReturnValue(new Promise(() => undefined));

    await pressButton('Start');
    await pressButton('Start');

    expect(action).toHaveBeenCalledTimes(1);
  });

  test('opens the sheet instead when nothing is left', async () => {
    const { action } = await renderGate(FREE_WITHOUT_PLANS);

    await pressButton('Start');

    expect(await screen.findByText("You've used your free routine plan")).toBeOnTheScreen();
    expect(action).not.toHaveBeenCalled();
  });

  test('runs the action if the server has released the quota since', async () => {
    const { action, responseByUrl } = await renderGate(FREE_WITHOUT_PLANS);
    responseByUrl['/entitlement'] = { data: buildEntitlement('free') };

    await pressButton('Start');

    await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
  });

  test('counts a queued capture while the server is unreachable', async () => {
    const options = { resource: 'scan', localCount: 1 } as const;
    const { responseByUrl } = await renderGate(buildEntitlement('free'), options);
    responseByUrl['/entitlement'] = 'unreachable';

    await pressButton('Start');

    expect(await screen.findByText("That's your scan for the day")).toBeOnTheScreen();
  });

  test('resumes the action after a purchase', async () => {
    const { action } = await renderGate(FREE_WITHOUT_PLANS);

    await pressButton('Start');
    await pressButton('Subscribe to Pro');

    await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
  });

  test('repeats a request that got a 402 after a purchase', async () => {
    const body = { code: 'quota_exceeded', ...findAllowance(FREE_WITHOUT_PLANS, 'plan') };
    const { action, store } = await renderGate(buildEntitlement('free'), {
      responseByUrl: { '/health': { status: 402, data: body } },
    });
    action.mockImplementationOnce(() =>
      store.dispatch(api.endpoints.getHealth.initiate()).unwrap(),
    );

    await pressButton('Start');
    await pressButton('Subscribe to Pro');

    await waitFor(() => expect(action).toHaveBeenCalledTimes(2));
  });

  test('discards the action of a dismissed sheet', async () => {
    const { action } = await renderGate(FREE_WITHOUT_PLANS);
    await pressButton('Start');
    await pressButton('Close');

    await pressButton('Start');
    await pressButton('Subscribe to Pro');

    await screen.findByText('Stipple Pro is active');
    expect(action).toHaveBeenCalledTimes(1);
  });

  test('does not resume after a restore that leaves the limit in place', async () => {
    const { action, storeModule } = await renderGate(buildEntitlement('free'), {
      resource: 'deep_research',
    });
    storeModule.getTransactions = async () => [TEST_TRANSACTION];

    await pressButton('Start');
    await pressButton('Restore purchases');

    await screen.findByText('Stipple Pro is active');
    expect(action).not.toHaveBeenCalled();
  });
});

describe('the upgrade sheet', () => {
  test('shows a Max user the reset date and no offer', async () => {
    await renderGate(buildEntitlement('max', { plan: 0 }));

    await pressButton('Start');

    expect(await screen.findByText(/They reset on 9 Feb 2099/)).toBeOnTheScreen();
    expect(screen.queryByText(/€|Upgrade|Subscribe/)).toBeNull();
  });

  test.each([true, false])(
    'lists deeper research if the server has it (%s)',
    async (deepResearch) => {
      await renderGate(buildEntitlement('pro', { plan: 0 }), {
        responseByUrl: { '/capabilities': { data: { deepResearch } } },
      });

      await pressButton('Start');

      await screen.findByRole('button', { name: 'Upgrade to Max' });
      expect(screen.queryByText('Deeper research') !== null).toBe(deepResearch);
    },
  );

  test('explains a failed purchase', async () => {
    const purchaseProduct = () => Promise.reject(new Error('Declined'));
    await renderGate(FREE_WITHOUT_PLANS, { storeModule: { purchaseProduct } });

    await pressButton('Start');
    await pressButton('Subscribe to Pro');

    expect(await screen.findByText(/The purchase didn't go through/)).toBeOnTheScreen();
  });

  test('explains a pending purchase', async () => {
    const purchaseProduct = async () => ({ status: 'pending' as const });
    await renderGate(FREE_WITHOUT_PLANS, { storeModule: { purchaseProduct } });

    await pressButton('Start');
    await pressButton('Subscribe to Pro');

    expect(await screen.findByText('Waiting for payment')).toBeOnTheScreen();
  });

  test('loads prices again on request', async () => {
    const { responseByUrl } = await renderGate(FREE_WITHOUT_PLANS);
    const storefrontResponse = responseByUrl['/storefront']!;
    responseByUrl['/storefront'] = 'unreachable';
    await pressButton('Start');
    await screen.findByText(/Prices didn't load/);
    responseByUrl['/storefront'] = storefrontResponse;

    await pressButton('Try again');

    expect(await screen.findByText('€5')).toBeOnTheScreen();
  });
});

describe('an unfinished transaction', () => {
  const storeWithTransaction = { getTransactions: async () => [TEST_TRANSACTION] };

  test('is sent again at start', async () => {
    const { storeModule } = await renderGate(FREE_WITHOUT_PLANS, {
      storeModule: storeWithTransaction,
    });

    await waitFor(() => expect(storeModule.finishTransaction).toHaveBeenCalledTimes(1));
  });

  test('is sent again when the network returns', async () => {
    const { store, storeModule } = await renderGate(FREE_WITHOUT_PLANS);
    await act(async () => store.dispatch(connectivityChanged(false)));
    Object.assign(storeModule, storeWithTransaction);

    await act(async () => store.dispatch(connectivityChanged(true)));

    await waitFor(() => expect(storeModule.finishTransaction).toHaveBeenCalledTimes(1));
  });
});

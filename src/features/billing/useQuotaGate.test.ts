import { screen, waitFor } from '@testing-library/react-native';

import { api } from '@/api/generated/api';
import { TEST_TRANSACTION } from '@test-support/billingStore';
import { buildEntitlement } from '@test-support/entitlements';
import { FREE_WITHOUT_PLANS, pressButton, renderGate } from '@test-support/quotaGate';

import { findAllowance } from './allowances';

beforeEach(() => jest.useFakeTimers());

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
  action.mockImplementationOnce(() => store.dispatch(api.endpoints.getHealth.initiate()).unwrap());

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

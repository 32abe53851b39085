import { act, screen, waitFor } from '@testing-library/react-native';

import { connectivityChanged } from '@/state/device';
import { TEST_TRANSACTION } from '@test-support/billingStore';
import { FREE_WITHOUT_PLANS, pressButton, renderGate } from '@test-support/quotaGate';

beforeEach(() => jest.useFakeTimers());

const storeWithTransaction = { getTransactions: async () => [TEST_TRANSACTION] };

test('an unfinished transaction is sent again at start', async () => {
  const { storeModule } = await renderGate(FREE_WITHOUT_PLANS, {
    storeModule: storeWithTransaction,
  });

  await waitFor(() => expect(storeModule.finishTransaction).toHaveBeenCalledTimes(1));
});

test('an unfinished transaction is sent again when the network returns', async () => {
  const { store, storeModule } = await renderGate(FREE_WITHOUT_PLANS);
  await act(async () => store.dispatch(connectivityChanged(false)));
  Object.assign(storeModule, storeWithTransaction);

  await act(async () => store.dispatch(connectivityChanged(true)));

  await waitFor(() => expect(storeModule.finishTransaction).toHaveBeenCalledTimes(1));
});

describe('a paid purchase that the server failed to record', () => {
  const advanceMinutes = (minuteCount: number) =>
    act(() => jest.advanceTimersByTimeAsync(minuteCount * 60_000));

  async function buyDuringOutage() {
    const app = await renderGate(FREE_WITHOUT_PLANS);
    const purchaseResponse = app.responseByUrl['/purchases']!;
    app.responseByUrl['/purchases'] = { status: 503 };
    await pressButton('Start');
    await pressButton('Subscribe to Pro');
    await screen.findByText(/We'll keep trying/);
    Object.assign(app.storeModule, storeWithTransaction);
    return { ...app, endOutage: () => (app.responseByUrl['/purchases'] = purchaseResponse) };
  }

  test('is sent again until it is recorded, and the waiting action then runs', async () => {
    const { action, endOutage } = await buyDuringOutage();
    await advanceMinutes(1);
    endOutage();

    await advanceMinutes(1);

    expect(action).toHaveBeenCalledTimes(1);
  });

  test('is not sent again after it is recorded', async () => {
    const { endOutage, listRequests } = await buyDuringOutage();
    endOutage();
    await advanceMinutes(1);

    await advanceMinutes(5);

    expect(listRequests('POST /purchases')).toHaveLength(2);
  });
});

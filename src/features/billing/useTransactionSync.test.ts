import { act, waitFor } from '@testing-library/react-native';

import { connectivityChanged } from '@/state/device';
import { TEST_TRANSACTION } from '@test-support/billingStore';
import { FREE_WITHOUT_PLANS, renderGate } from '@test-support/quotaGate';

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

import { useEffect, useState } from 'react';
import { ActionSheetIOS, Platform } from 'react-native';

import type { PurchaseRequest } from '@/api/generated/api';
import { Banner, Button, ListRow, RowGroup, Sheet } from '@/components/ui';
import { useAppDispatch, type AppThunk } from '@/state/thunks';

import { testStore, type TestStorePrompt } from './TestStore';

const TITLE = 'Test store';
const NOTICE = 'Nothing is charged';

interface OpenPrompt extends TestStorePrompt {
  resolve: (choice: string | undefined) => void;
}

function fetchReceipt(url: string, body: object): AppThunk<Promise<PurchaseRequest>> {
  return async (_dispatch, _getState, { apiClient }) => {
    const result = await apiClient.sendRequest({ method: 'POST', url, body });
    if (result.error) throw new Error(`The test store request failed: code=${result.error.code}`);
    return result.data as PurchaseRequest;
  };
}

function showActionSheet({ message, labelByChoice, resolve }: OpenPrompt): void {
  const labels = Object.values(labelByChoice);
  ActionSheetIOS.showActionSheetWithOptions(
    {
      title: TITLE,
      message: `${NOTICE}. ${message}`,
      options: [...labels, 'Cancel'],
      cancelButtonIndex: labels.length,
    },
    (index) => resolve(Object.keys(labelByChoice)[index]),
  );
}

/** The test store's payment and subscription sheets. */
export function BillingTools() {
  const dispatch = useAppDispatch();
  const [prompt, setPrompt] = useState<OpenPrompt>();

  useEffect(() => {
    // iOS cannot present a second modal above the upgrade sheet.
    const showPrompt = Platform.OS === 'ios' ? showActionSheet : setPrompt;
    testStore.attachHost({
      requestChoice: (request) => new Promise((resolve) => showPrompt({ ...request, resolve })),
      fetchReceipt: (url, body) => dispatch(fetchReceipt(url, body)),
    });
  }, [dispatch]);

  if (!prompt) return null;

  function submitChoice(choice?: string) {
    prompt?.resolve(choice);
    setPrompt(undefined);
  }

  return (
    <Sheet
      isOpen
      title={TITLE}
      onClose={() => submitChoice()}
      footer={<Button label="Cancel" variant="secondary" onPress={submitChoice} />}
    >
      <Banner tone="warning" icon="construct-outline" title={NOTICE} message={prompt.message} />
      <RowGroup>
        {Object.entries(prompt.labelByChoice).map(([choice, label]) => (
          <ListRow key={choice} label={label} onPress={() => submitChoice(choice)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

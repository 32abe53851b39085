import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ItemForm } from './ItemForm';
import { createPrefilledDraft } from './prefill';
import { useShelfQuotaGate } from '../useShelfQuotaGate';

export function NewItemScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const runWithQuota = useShelfQuotaGate();

  return (
    <ItemForm
      title={t('shelf.addProduct')}
      submitLabel={t('shelf.form.add')}
      createInitialDraft={() => createPrefilledDraft(params, new Date())}
      // A link can open this screen directly, so the limit also applies on save.
      confirmSave={async () => (await runWithQuota(() => true)) ?? false}
    />
  );
}

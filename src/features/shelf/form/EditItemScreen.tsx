import { useTranslation } from 'react-i18next';

import { createDraft } from './draft';
import { ItemForm } from './ItemForm';
import { ItemNotFound } from '../item/ItemNotFound';
import { useRouteItem } from '../item/useRouteItem';

export function EditItemScreen() {
  const { t } = useTranslation();
  const { item, placement } = useRouteItem();
  if (!item) return <ItemNotFound />;

  return (
    <ItemForm
      title={t('shelf.actions.edit')}
      submitLabel={t('shelf.form.save')}
      createInitialDraft={() => createDraft(item, placement)}
    />
  );
}

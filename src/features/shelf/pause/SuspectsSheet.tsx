import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { api, useGetProfileQuery } from '@/api/generated/api';
import { Button, Chip, ChipGroup, ErrorBanner, FieldGroup, Sheet, Text } from '@/components/ui';
import { useSaveProfile } from '@/features/profile/useSaveProfile';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

import { selectActiveItems, selectUnreadReportIds } from '../shelfSlice';
import type { ShelfItem } from '../types';
import { findSuspects } from './suspects';

/** Loads the linked reports whose ingredient lists the shelf lacks. `shelfSlice` copies them. */
function useMissingIngredientLists(): void {
  const prefetchReport = api.usePrefetch('getProductReport', { force: true });
  const reportIds = useSelector(selectUnreadReportIds, shallowEqual);
  useEffect(() => {
    for (const reportId of reportIds) prefetchReport({ reportId });
  }, [prefetchReport, reportIds]);
}

/** Offers ingredients of the paused `item` for the avoid list. */
export function SuspectsSheet({ item, onClose }: { item: ShelfItem; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { addAvoidTerms, isSaving, error } = useSaveProfile();
  const avoidTerms = useGetProfileQuery().data?.avoidIngredients ?? [];
  const suspects = findSuspects(item, useSelector(selectActiveItems), avoidTerms);
  const [selectedNames, setSelectedNames] = useState<string[]>([]);
  const hasSuspects = suspects.length > 0;
  useMissingIngredientLists();

  function toggleName(name: string) {
    setSelectedNames(
      suspects.filter((other) => selectedNames.includes(other) !== (other === name)),
    );
  }

  async function addSelectedNames() {
    if (!(await addAvoidTerms(selectedNames))) return;
    dispatch(showToast({ message: t('shelf.pause.added', { names: selectedNames.join(', ') }) }));
    onClose();
  }

  const footer = hasSuspects ? (
    <>
      <ErrorBanner error={error} />
      <Button
        label={t('shelf.pause.add')}
        isDisabled={selectedNames.length === 0}
        isLoading={isSaving}
        onPress={addSelectedNames}
      />
      <Button isCompact variant="text" label={t('shelf.pause.skip')} onPress={onClose} />
    </>
  ) : (
    <Button label={t('common.done')} onPress={onClose} />
  );

  return (
    <Sheet isOpen title={t('shelf.pause.sheetTitle')} footer={footer} onClose={onClose}>
      <Text color="textSecondary">{t('shelf.pause.message', { name: item.name })}</Text>
      {hasSuspects && (
        <FieldGroup label={t('shelf.pause.suspects')}>
          <ChipGroup>
            {suspects.map((name) => (
              <Chip
                key={name}
                role="checkbox"
                icon="add"
                label={name}
                isSelected={selectedNames.includes(name)}
                onPress={() => toggleName(name)}
              />
            ))}
          </ChipGroup>
          <Text variant="caption" color="textSecondary">
            {t('shelf.pause.suspectsHint')}
          </Text>
        </FieldGroup>
      )}
      {(item.ingredientNames.length === 0 || !hasSuspects) && (
        <Text variant="caption" color="textSecondary">
          {t(`shelf.pause.${item.ingredientNames.length === 0 ? 'noList' : 'noSuspects'}`)}
        </Text>
      )}
      <Text variant="caption" color="textMuted">
        {t('shelf.pause.seekCare')}
      </Text>
    </Sheet>
  );
}

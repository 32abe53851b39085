import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '@/components/ui';
import { signOut } from '@/features/auth/sessionThunks';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

import { ConfirmedActionRow } from './ConfirmedActionRow';
import { deleteHistory } from './dataThunks';

export function AccountSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  async function confirmHistoryDeletion() {
    await dispatch(deleteHistory());
    dispatch(showToast({ message: t('account.settings.deleteHistory.done') }));
  }

  return (
    <Section title={t('account.settings.sections.account')}>
      <RowGroup>
        <ConfirmedActionRow
          icon="log-out-outline"
          label={t('account.settings.signOut.label')}
          title={t('account.settings.signOut.title')}
          message={t('account.settings.signOut.message')}
          onConfirm={() => dispatch(signOut())}
        />
        <ConfirmedActionRow
          isDestructive
          icon="time-outline"
          label={t('account.settings.deleteHistory.label')}
          title={t('account.settings.deleteHistory.title')}
          message={t('account.settings.deleteHistory.message')}
          onConfirm={confirmHistoryDeletion}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          label={t('account.settings.deleteAccount.label')}
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </RowGroup>
    </Section>
  );
}

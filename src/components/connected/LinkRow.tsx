import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

import { Icon, ListRow, type IconName } from '../ui';

interface LinkRowProps {
  url: string;
  icon?: IconName;
  label: string;
  /** Defaults to the host name of `url`. */
  description?: string;
}

export function LinkRow({ url, description = new URL(url).hostname, ...props }: LinkRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function openLink() {
    openURL(url).catch(() => dispatch(showToast({ message: t('common.linkFailed') })));
  }

  return (
    <ListRow
      {...props}
      description={description}
      trailing={<Icon name="open-outline" size={16} color="textMuted" />}
      onPress={openLink}
    />
  );
}

import { openURL } from 'expo-linking';
import { t } from 'i18next';

import type { AppThunk } from '@/state/thunks';
import { showToast } from '@/state/toast';

export function openLink(url: string): AppThunk<void> {
  return (dispatch) => {
    openURL(url).catch(() => dispatch(showToast({ message: t('products.report.linkFailed') })));
  };
}

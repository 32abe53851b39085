import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { refetchQueries } from '@/api/baseApi';
import { selectHasStaleResponses, useIsOnline } from '@/state/device';
import { useAppDispatch } from '@/state/thunks';

import { Banner } from '../ui';

function StaleResponsesBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (!useSelector(selectHasStaleResponses)) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t('common.unreachable')}
      message={t('common.offline.message')}
      action={{ label: t('common.reconnect'), onPress: () => dispatch(refetchQueries()) }}
    />
  );
}

/** Says that the device is offline, or that the server failed and stored responses are shown. */
export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  if (useIsOnline()) return <StaleResponsesBanner />;
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t('common.offline.title')}
      message={message ?? t('common.offline.message')}
    />
  );
}

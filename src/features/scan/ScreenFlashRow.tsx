import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ToggleRow } from '@/components/ui';
import { useAppDispatch } from '@/state/thunks';

import { flashToggled, selectIsFlashEnabled } from './scanPreferencesSlice';

export function ScreenFlashRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFlashEnabled = useSelector(selectIsFlashEnabled);
  return (
    <ToggleRow
      icon="flash-outline"
      label={t('scan.flash.label')}
      description={t('scan.flash.description')}
      value={isFlashEnabled}
      onChange={(isEnabled) => dispatch(flashToggled(isEnabled))}
    />
  );
}

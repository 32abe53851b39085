import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetCapabilitiesQuery } from '@/api/generated/api';
import { ConfirmSheet, RowGroup, ToggleRow } from '@/components/ui';
import { useSaveProfile } from '@/features/profile/useSaveProfile';

interface DeepResearchToggleProps {
  hasConsent: boolean;
  value: boolean;
  onChange: (isEnabled: boolean) => void;
}

/** Asks for consent the first time that it is turned on. */
export function DeepResearchToggle({ hasConsent, value, onChange }: DeepResearchToggleProps) {
  const { t } = useTranslation();
  const isAvailable = useGetCapabilitiesQuery().data?.deepResearch ?? true;
  const { saveProfile, isSaving, error } = useSaveProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleChange(isEnabled: boolean) {
    if (isEnabled && !hasConsent) setIsSheetOpen(true);
    else onChange(isEnabled);
  }

  async function grantConsent() {
    if (!(await saveProfile({ consentDeepResearch: true }))) return;
    setIsSheetOpen(false);
    onChange(true);
  }

  return (
    <>
      <RowGroup>
        <ToggleRow
          icon="search-outline"
          label={t('planner.deepResearch')}
          description={t(`planner.form.${isAvailable ? 'deepDescription' : 'deepUnavailable'}`)}
          value={value}
          isDisabled={!isAvailable && !value}
          onChange={handleChange}
        />
      </RowGroup>
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('planner.form.consent.title')}
        message={t('account.profile.consents.consentDeepResearch.description')}
        confirmLabel={t('planner.form.consent.confirm')}
        isLoading={isSaving}
        error={error}
        onConfirm={grantConsent}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

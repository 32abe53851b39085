import { useTranslation } from 'react-i18next';

import { useGetStorefrontQuery } from '@/api/generated/api';
import { LinkRow } from '@/components/connected';
import { RowGroup } from '@/components/ui';

/** The privacy policy and the terms of use, as far as the server names them. */
export function LegalLinks() {
  const { t } = useTranslation();
  const { privacyPolicyUrl, termsUrl } = useGetStorefrontQuery().data ?? {};
  if (!privacyPolicyUrl && !termsUrl) return null;
  return (
    <RowGroup>
      {privacyPolicyUrl && (
        <LinkRow
          icon="shield-checkmark-outline"
          label={t('billing.picker.privacyLink')}
          url={privacyPolicyUrl}
        />
      )}
      {termsUrl && (
        <LinkRow
          icon="document-text-outline"
          label={t('billing.picker.termsLink')}
          url={termsUrl}
        />
      )}
    </RowGroup>
  );
}

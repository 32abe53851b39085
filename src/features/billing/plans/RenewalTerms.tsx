import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetStorefrontQuery, type Store } from '@/api/generated/api';
import { Button, Footnote, Text } from '@/components/ui';

import { classifyPlanChange } from './offers';
import type { PlanSelection } from './usePlanSelection';

function LegalLink({ label, url }: { label: string; url?: string | null }) {
  return url ? (
    <Button label={label} variant="text" isCompact onPress={() => openURL(url)} />
  ) : null;
}

export function RenewalTerms({ selection, store }: { selection: PlanSelection; store: Store }) {
  const { t } = useTranslation();
  const { data: storefront } = useGetStorefrontQuery();
  const { entitlement, selectedOffer } = selection;
  if (!selectedOffer) return null;

  const change = classifyPlanChange(entitlement, selectedOffer);
  if (change === 'current' && entitlement.status === 'cancelled_active') return null;
  return (
    <View className="gap-1">
      {(change === 'upgrade' || change === 'switch') && (
        <Text variant="footnoteStrong" color="textSecondary" className="text-center">
          {t(`billing.picker.timing.${change}`)}
        </Text>
      )}
      <Footnote
        text={t('billing.picker.terms', {
          price: selectedOffer.displayPrice,
          unit: t(`billing.picker.priceUnits.${selectedOffer.period}`),
          store: t(`billing.stores.${store}`),
        })}
      />
      <View className="flex-row flex-wrap justify-center">
        <LegalLink label={t('billing.picker.termsLink')} url={storefront?.termsUrl} />
        <LegalLink label={t('billing.picker.privacyLink')} url={storefront?.privacyPolicyUrl} />
      </View>
    </View>
  );
}

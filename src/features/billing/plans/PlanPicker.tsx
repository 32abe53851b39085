import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Tier } from '@/api/generated/api';
import { Banner, LoadingState, SegmentedControl } from '@/components/ui';
import { isHigherTier } from '@/services/billing/tiers';
import type { Offer } from '@/services/billing/types';
import { useIsOnline } from '@/state/device';

import { OfferCard } from './OfferCard';
import { classifyPlanChange, computeAnnualSavingPercent } from './offers';
import type { PlanSelection } from './usePlanSelection';

interface PlanPickerProps {
  selection: PlanSelection;
  /** Lower tiers are shown but cannot be selected. */
  minimumTier?: Tier;
}

/** The store's offers, or the reason why there are none to choose from. */
export function PlanPicker(props: PlanPickerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { offers, otherStore, hasLoadFailed, reloadOffers } = props.selection;

  if (otherStore) {
    const store = t(`billing.stores.${otherStore}`);
    return <Banner message={t('billing.picker.otherStore', { store })} />;
  }
  if (!isOnline)
    return <Banner icon="cloud-offline-outline" message={t('billing.picker.offline')} />;
  if (offers?.length) return <OfferChoices {...props} offers={offers} />;
  if (!offers && !hasLoadFailed) return <LoadingState cardHeights={[150]} />;
  return (
    <Banner
      tone="warning"
      message={t(hasLoadFailed ? 'billing.picker.loadFailed' : 'billing.picker.unavailable')}
      action={{ label: t('common.retry'), onPress: reloadOffers }}
    />
  );
}

function OfferChoices({
  selection,
  minimumTier = 'free',
  offers,
}: PlanPickerProps & { offers: Offer[] }) {
  const { t } = useTranslation();
  const { entitlement, selectedOffer, period, setPeriod, setTier } = selection;
  const percent = computeAnnualSavingPercent(offers);
  const annualLabel =
    percent > 0 ? t('billing.picker.annualSaving', { percent }) : t('billing.periods.annual');

  function getNote(offer: Offer): string | undefined {
    if (classifyPlanChange(entitlement, offer) === 'current') return t('billing.picker.current');
    const lacksFeature = isHigherTier(minimumTier, offer.tier) && offer.tier !== entitlement.tier;
    return lacksFeature ? t('billing.picker.lacksFeature') : undefined;
  }

  return (
    <>
      <SegmentedControl
        label={t('billing.picker.periodLabel')}
        segments={[
          { value: 'monthly', label: t('billing.periods.monthly') },
          { value: 'annual', label: annualLabel },
        ]}
        value={period}
        onChange={setPeriod}
      />
      <View role="radiogroup" aria-label={t('billing.picker.planLabel')} className="flex-row gap-3">
        {offers
          .filter((offer) => offer.period === period)
          .map((offer) => (
            <OfferCard
              key={offer.tier}
              offer={offer}
              note={getNote(offer)}
              isSelected={offer === selectedOffer}
              isDisabled={isHigherTier(minimumTier, offer.tier)}
              onPress={() => setTier(offer.tier)}
            />
          ))}
      </View>
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

import type { StoreActions } from '../useStoreActions';
import { classifyPlanChange } from './offers';
import type { PlanSelection } from './usePlanSelection';

interface PurchaseButtonProps {
  selection: PlanSelection;
  actions: StoreActions;
}

export function PurchaseButton({ selection, actions }: PurchaseButtonProps) {
  const { t } = useTranslation();
  const { entitlement, selectedOffer } = selection;
  if (!selectedOffer) return null;

  const change = classifyPlanChange(entitlement, selectedOffer);
  if (change === 'current') return null;
  return (
    <Button
      label={t(`billing.picker.actions.${change}`, {
        tier: t(`billing.tiers.${selectedOffer.tier}`),
        period: t(`billing.periods.${selectedOffer.period}`),
      })}
      isDisabled={change === 'scheduled'}
      isLoading={actions.runningAction === 'purchase'}
      onPress={() => actions.purchaseOffer(selectedOffer)}
    />
  );
}

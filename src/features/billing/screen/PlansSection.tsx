import { useTranslation } from 'react-i18next';

import type { EntitlementDetails } from '@/api/generated/api';
import { Section } from '@/components/ui';

import { OutcomeBanner } from '../OutcomeBanner';
import { PlanPicker } from '../plans/PlanPicker';
import { PurchaseButton } from '../plans/PurchaseButton';
import { RenewalTerms } from '../plans/RenewalTerms';
import { usePlanSelection } from '../plans/usePlanSelection';
import type { StoreActions } from '../useStoreActions';

interface PlansSectionProps {
  entitlement: EntitlementDetails;
  actions: StoreActions;
}

export function PlansSection({ entitlement, actions }: PlansSectionProps) {
  const { t } = useTranslation();
  const isFree = entitlement.tier === 'free';
  const selection = usePlanSelection(entitlement, isFree ? 'pro' : 'max');
  return (
    <Section title={t(isFree ? 'billing.picker.subscribeTitle' : 'billing.picker.changeTitle')}>
      <PlanPicker selection={selection} />
      <OutcomeBanner outcome={actions.outcomes.purchase} />
      <PurchaseButton selection={selection} actions={actions} />
      <RenewalTerms selection={selection} store={actions.store} />
    </Section>
  );
}

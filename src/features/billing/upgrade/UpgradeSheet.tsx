import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Allowance, EntitlementDetails, Tier } from '@/api/generated/api';
import { Button, IconTile, Sheet, Text } from '@/components/ui';
import { useIsOnline } from '@/state/device';

import { OutcomeBanner } from '../OutcomeBanner';
import { BenefitList } from './BenefitList';
import { DeepResearchCard } from './DeepResearchCard';
import { describeLimit } from './limitDescription';
import { PlanPicker } from '../plans/PlanPicker';
import { PurchaseButton } from '../plans/PurchaseButton';
import { RenewalTerms } from '../plans/RenewalTerms';
import { usePlanSelection } from '../plans/usePlanSelection';
import { RESOURCE_ICONS } from '../resourceIcons';
import { useStoreActions } from '../useStoreActions';

interface UpgradeSheetProps {
  allowance: Allowance;
  upgradeTier: Tier;
  entitlement: EntitlementDetails;
  onClose: () => void;
}

export function UpgradeSheet({ allowance, upgradeTier, entitlement, onClose }: UpgradeSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const selection = usePlanSelection(entitlement, upgradeTier);
  const actions = useStoreActions(entitlement);
  const { title, message } = describeLimit(allowance);
  const tier = selection.selectedOffer?.tier ?? upgradeTier;
  const isForDeepResearch = allowance.resource === 'deep_research';

  const footer = (
    <>
      <OutcomeBanner outcome={actions.outcomes.purchase ?? actions.outcomes.restore} />
      <PurchaseButton selection={selection} actions={actions} />
      <Button
        label={t('billing.management.restore')}
        variant="text"
        isCompact
        isDisabled={!isOnline}
        isLoading={actions.runningAction === 'restore'}
        onPress={actions.restorePurchases}
        className="-my-1.5"
      />
    </>
  );

  return (
    <Sheet isOpen title={title} onClose={onClose} footer={footer}>
      <View testID="upgrade-reason" className="flex-row items-center gap-3">
        <IconTile icon={RESOURCE_ICONS[allowance.resource]} size={44} hasGradient />
        <Text variant="caption" color="textSecondary" className="flex-1">
          {message}
        </Text>
      </View>
      <PlanPicker selection={selection} minimumTier={upgradeTier} />
      {isForDeepResearch && <DeepResearchCard />}
      <BenefitList tier={tier} limits={entitlement.limits} />
      {!isForDeepResearch && tier === 'max' && <DeepResearchCard />}
      <RenewalTerms selection={selection} store={actions.store} />
    </Sheet>
  );
}

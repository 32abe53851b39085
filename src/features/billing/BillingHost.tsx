import { useSelector } from 'react-redux';

import { useAppDispatch } from '@/state/thunks';

import { LimitSheet } from './upgrade/LimitSheet';
import { UpgradeSheet } from './upgrade/UpgradeSheet';
import { selectUpgradeState, upgradeDismissed } from './upgradeSlice';
import { useEntitlement } from './useEntitlement';
import { useTransactionSync } from './useTransactionSync';

/** Sends store transactions to the server, and shows the sheet for an exhausted allowance. */
export function BillingHost() {
  const dispatch = useAppDispatch();
  const { exhaustedAllowance } = useSelector(selectUpgradeState);
  const { entitlement } = useEntitlement();
  useTransactionSync();

  if (!exhaustedAllowance) return null;
  const { upgradeTier } = exhaustedAllowance;
  const sheetProps = { allowance: exhaustedAllowance, onClose: () => dispatch(upgradeDismissed()) };
  return upgradeTier && entitlement ? (
    <UpgradeSheet {...sheetProps} upgradeTier={upgradeTier} entitlement={entitlement} />
  ) : (
    <LimitSheet {...sheetProps} />
  );
}

import { Badge } from '@/components/ui';
import { useAllowance } from '@/features/billing/useAllowance';

export function AllowanceBadge() {
  const allowance = useAllowance('plan');
  if (!allowance) return null;
  return allowance.isExhausted ? (
    <Badge label={allowance.label} icon="lock-closed-outline" color="warning" />
  ) : (
    <Badge label={allowance.label} icon="list-outline" color="primary" />
  );
}

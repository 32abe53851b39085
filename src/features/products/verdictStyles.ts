import type { ProductVerdict } from '@/api/generated/api';
import type { IconName } from '@/components/ui';

export const VERDICT_STYLES = {
  conflicts: { color: 'danger', icon: 'alert-circle' },
  incomplete: { color: 'warning', icon: 'help-circle' },
  no_conflicts: { color: 'success', icon: 'checkmark-circle' },
} as const satisfies Record<ProductVerdict, { color: string; icon: IconName }>;

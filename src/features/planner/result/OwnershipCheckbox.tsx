import type { PropsWithChildren } from 'react';

import type { Plan } from '@/api/generated/api';
import { Icon, Touchable } from '@/components/ui';

import { useOwnedProducts } from '../useOwnedProducts';

interface OwnershipCheckboxProps extends PropsWithChildren {
  plan: Plan;
  productId: string;
  accessibilityLabel?: string;
  className: string;
}

export function OwnershipCheckbox({ plan, productId, children, ...props }: OwnershipCheckboxProps) {
  const { coveringItems, isOwned, toggleOwnership } = useOwnedProducts(plan);
  const isChecked = isOwned(productId);
  return (
    <Touchable
      role="checkbox"
      aria-label={props.accessibilityLabel}
      aria-checked={isChecked}
      disabled={coveringItems.has(productId)}
      onPress={() => toggleOwnership(productId)}
      className={props.className}
    >
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        color={isChecked ? 'success' : 'primary'}
      />
      {children}
    </Touchable>
  );
}

import { clsx } from 'clsx';

import type { ColorToken } from '@/constants/colors';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { className: '', color: 'textPrimary' },
  muted: { className: '', color: 'textMuted' },
  surface: { className: 'border border-textPrimary/8 bg-surface', color: 'primary' },
  primary: { className: 'bg-primary', color: 'onPrimary' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps) {
  const { className, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} size={variant === 'plain' ? 24 : 22} color={color} />
    </Touchable>
  );
}

import { clsx } from 'clsx';
import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { useColors } from '@/state/theme';

import { Decoration } from './Decoration';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'border border-textPrimary/8 bg-surfaceMuted', color: 'primary' },
  danger: { className: 'bg-danger', color: 'onPrimary' },
  text: { className: '', color: 'primary' },
  dangerText: { className: '', color: 'danger' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const colors = useColors();
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 overflow-hidden rounded-card py-2',
        isCompact ? 'min-h-11 px-4' : 'min-h-[52px] px-5',
        isDisabled && 'opacity-40',
        variantClassName,
        className,
      )}
    >
      {variant === 'primary' && <GradientFill />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && (
        <Decoration>
          <Icon name={icon} color={color} size={isCompact ? 17 : 20} />
        </Decoration>
      )}
      <Text
        variant={isCompact ? 'captionStrong' : 'bodyStrong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TagProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isHighlighted?: boolean;
}

/** A chip that is not a control. */
export function Tag({ label, icon, trailingIcon, isHighlighted = false }: TagProps) {
  const color = isHighlighted ? 'onPrimary' : 'textSecondary';
  return (
    <View
      className={clsx(
        'min-h-9 max-w-full flex-row items-center gap-1.5 rounded-card px-3.5 py-1',
        isHighlighted ? 'bg-primary' : 'bg-surfaceMuted',
      )}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="captionStrong" color={color} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </View>
  );
}

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one choice of a group, `checkbox` for several, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, role = 'radio', isSelected = false, icon }: ChipProps) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="max-w-full py-1"
    >
      <Tag
        label={label}
        icon={role === 'checkbox' && isSelected ? 'checkmark' : icon}
        isHighlighted={isSelected}
      />
    </Touchable>
  );
}

export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('common.remove', { name: label })}
      onPress={() => onRemove()}
      className="max-w-full py-1"
    >
      <Tag label={label} trailingIcon="close" isHighlighted />
    </Touchable>
  );
}

/** Wraps chips onto several lines. */
export function ChipGroup({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}

import { clsx } from 'clsx';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Decoration } from './Decoration';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-3';

/** A card that draws a rule between its rows. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card hasPadding={false} className="px-4">
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={clsx('border-textPrimary/8', index > 0 && 'border-t')}>{row}</View>
      ))}
    </Card>
  );
}

interface RowLabelProps {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

function RowLabel({ label, description, icon, isDestructive }: RowLabelProps) {
  return (
    <>
      {icon && (
        <Decoration>
          <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />
        </Decoration>
      )}
      <View className="flex-1 gap-0.5">
        <Text color={isDestructive ? 'danger' : 'textPrimary'}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

interface ListRowProps extends RowLabelProps {
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ trailing, onPress, ...labelProps }: ListRowProps) {
  const content = (
    <>
      <RowLabel {...labelProps} />
      {trailing ?? (onPress && <Icon name="chevron-forward" size={16} color="textMuted" />)}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} className={ROW_CLASS_NAME}>
      {content}
    </Touchable>
  );
}

interface ToggleRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, which gives it a large target and one accessible name. */
export function ToggleRow({ value, onChange, isDisabled = false, ...labelProps }: ToggleRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={labelProps.label}
      accessibilityHint={labelProps.description}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={ROW_CLASS_NAME}
    >
      <RowLabel {...labelProps} />
      <View
        className={clsx(
          'w-[50px] rounded-full p-[3px]',
          value ? 'items-end bg-primary' : 'items-start bg-textMuted/40',
          isDisabled && 'opacity-40',
        )}
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-surface">
          {value && <Icon name="checkmark" size={14} />}
        </View>
      </View>
    </Touchable>
  );
}

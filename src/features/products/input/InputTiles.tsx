import { clsx } from 'clsx';
import { View } from 'react-native';

import { IconTile, Text, Touchable, type IconName } from '@/components/ui';

export interface InputOption {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

function InputTile({ icon, label, isDisabled, onPress }: InputOption) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'grow basis-[160px] flex-row items-center gap-2.5 p-3',
        'rounded-card border border-textPrimary/8 bg-surface',
        isDisabled && 'opacity-40',
      )}
    >
      <IconTile icon={icon} size={36} />
      <Text variant="captionStrong" className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}

interface InputTilesProps {
  options: readonly InputOption[];
  isDisabled: boolean;
}

export function InputTiles({ options, isDisabled }: InputTilesProps) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {options.map((option) => (
        <InputTile key={option.label} {...option} isDisabled={isDisabled || option.isDisabled} />
      ))}
    </View>
  );
}

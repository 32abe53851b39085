import { clsx } from 'clsx';
import { View } from 'react-native';

import { IconTile, Text, Touchable, type IconName } from '@/components/ui';
import { useFontScale } from '@/hooks/useFontScale';

/** At a font scale of 1. */
const MIN_TILE_WIDTH = 160;

export interface InputOption {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

function InputTile({ icon, label, isDisabled, onPress }: InputOption) {
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={{ flexBasis }}
      className={clsx(
        'grow flex-row items-center gap-2.5 p-3',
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

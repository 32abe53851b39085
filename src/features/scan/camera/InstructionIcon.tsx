import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui';

import type { Instruction } from '../positioning/stateMachine';

const EDGES = {
  left: 'items-start justify-center',
  right: 'items-end justify-center',
  top: 'items-center justify-start',
  bottom: 'items-center justify-end',
};

const ICONS: Partial<Record<Instruction, { name: IconName; edge: keyof typeof EDGES }>> = {
  multipleFaces: { name: 'person-outline', edge: 'bottom' },
  tooDark: { name: 'sunny-outline', edge: 'bottom' },
  tooBright: { name: 'partly-sunny-outline', edge: 'bottom' },
  backlight: { name: 'sunny-outline', edge: 'bottom' },
  coloredLight: { name: 'color-filter-outline', edge: 'bottom' },
  overheadLight: { name: 'bulb-outline', edge: 'top' },
  wipeLens: { name: 'aperture-outline', edge: 'top' },
  relaxFace: { name: 'remove', edge: 'bottom' },
  openEyes: { name: 'eye-outline', edge: 'bottom' },
  moveCloser: { name: 'expand-outline', edge: 'bottom' },
  moveBack: { name: 'contract-outline', edge: 'bottom' },
  moveLeft: { name: 'arrow-back', edge: 'left' },
  moveRight: { name: 'arrow-forward', edge: 'right' },
  moveUp: { name: 'arrow-up', edge: 'top' },
  moveDown: { name: 'arrow-down', edge: 'bottom' },
  turnLeft: { name: 'arrow-undo', edge: 'left' },
  turnRight: { name: 'arrow-redo', edge: 'right' },
  chinUp: { name: 'chevron-up', edge: 'bottom' },
  chinDown: { name: 'chevron-down', edge: 'bottom' },
  levelHead: { name: 'sync-outline', edge: 'bottom' },
  unevenLight: { name: 'contrast-outline', edge: 'bottom' },
};

/** Repeats the instruction on the ring, where a user who watches the preview sees it. */
export function InstructionIcon({ instruction }: { instruction: Instruction }) {
  const icon = ICONS[instruction];
  if (!icon) return null;
  return (
    <View className={clsx('absolute -inset-1', EDGES[icon.edge])}>
      <View className="h-11 w-11 items-center justify-center rounded-full border-[3px] border-background bg-primary">
        <Icon name={icon.name} color="onPrimary" />
      </View>
    </View>
  );
}

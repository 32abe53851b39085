import { View } from 'react-native';
import Svg from 'react-native-svg';

import { ContainerOutline } from '@/components/product/ContainerOutline';
import type { ContainerShape } from '@/components/product/containerShapes';
import { Decoration } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';

const CONTAINERS: readonly { pattern: RegExp; shape: ContainerShape; tint: ColorToken }[] = [
  { pattern: /spf|\bsun/i, shape: 'tube', tint: 'breakouts' },
  { pattern: /cleans|wash|lotion/i, shape: 'pump', tint: 'oil' },
  { pattern: /s[eé]rum|\boil\b|drops/i, shape: 'dropper', tint: 'poreSize' },
  { pattern: /cream|cr[eè]me|balm|mask|moistur/i, shape: 'jar', tint: 'redness' },
];

/** A drawing of the container that `name` suggests. No product photo is kept. */
export function ProductDrawing({ name, height }: { name: string; height: number }) {
  const container = CONTAINERS.find(({ pattern }) => pattern.test(name));
  return (
    <Decoration>
      <View aria-hidden className="rounded-2xl bg-background">
        <Svg width={height * 0.8} height={height} viewBox="10 0 80 100">
          <ContainerOutline shape={container?.shape ?? 'bottle'} tint={container?.tint} />
        </Svg>
      </View>
    </Decoration>
  );
}

import { View } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface HeroProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The opening of an intro screen: a gradient icon tile, a serif title and one sentence. */
export function Hero({ icon, title, message }: HeroProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <View className="items-center gap-2 pb-2">
      {isShortWindow ? (
        <IconTile icon={icon} size={48} hasGradient />
      ) : (
        <View className="mb-2 rounded-[36px] bg-accent/15 p-3">
          <IconTile icon={icon} size={80} hasGradient />
        </View>
      )}
      <Text role="heading" variant={isShortWindow ? 'heading' : 'title'} className="text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}

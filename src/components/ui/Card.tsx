import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { CARD_SHADOW } from '@/constants/layout';

import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  accessibilityLabel?: string;
  hasPadding?: boolean;
  className?: string;
  testID?: string;
}

export function Card({ onPress, hasPadding = true, className, ...props }: CardProps) {
  const cardProps = {
    ...props,
    className: clsx(
      'rounded-card border border-textPrimary/8 bg-surface',
      hasPadding && 'p-4',
      className,
    ),
    style: { boxShadow: CARD_SHADOW },
  };
  return onPress ? <Touchable {...cardProps} onPress={() => onPress()} /> : <View {...cardProps} />;
}

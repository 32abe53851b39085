import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@/constants/typography';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** Returns to the previous screen, or to Home if a link opened this one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface StackHeaderProps {
  title?: string;
  /** `close` suits a flow that slides up. */
  leading?: 'back' | 'close';
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

export function StackHeader({
  title,
  leading = 'back',
  onLeadingPress = navigateBack,
  trailing,
}: StackHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-2">
      <IconButton
        icon={leading === 'back' ? 'chevron-back' : 'close'}
        accessibilityLabel={t(`common.${leading}`)}
        onPress={onLeadingPress}
      />
      <View className="flex-1">
        {title !== undefined && (
          <Text
            role="heading"
            variant="subheading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="text-center"
          >
            {title}
          </Text>
        )}
      </View>
      <View className="min-w-11 items-end">{trailing}</View>
    </View>
  );
}

interface TabHeaderProps {
  title: string;
  overline?: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, overline, trailing }: TabHeaderProps) {
  const isNarrow = useWindowDimensions().width < 360;
  return (
    <View className="min-h-[72px] flex-row items-center gap-3 px-5 pb-2 pt-3">
      <View className="flex-1">
        {overline !== undefined && (
          <Text variant="overline" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title" style={isNarrow && { fontSize: 26, lineHeight: 34 }}>
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

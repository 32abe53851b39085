import { clsx } from 'clsx';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TABS = [
  { name: 'index', icon: 'home' },
  { name: 'progress', icon: 'trending-up' },
  { name: 'products', icon: 'flask' },
  { name: 'routine', icon: 'list' },
  { name: 'shelf', icon: 'albums' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-textPrimary/8 bg-surfaceSheet pt-2"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-0.5"
          >
            <View
              className={clsx(
                'h-[30px] w-12 items-center justify-center rounded-full',
                isSelected ? 'bg-primary/15' : 'bg-surfaceSheet',
              )}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={21} color={color} />
            </View>
            <Text variant="footnoteStrong" color={color} maxFontSizeMultiplier={1.05}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { applyOpacity, TINT_OPACITY, type ColorToken } from '@/constants/colors';
import { getErrorMessage } from '@/i18n/errorMessage';
import { useColors } from '@/state/theme';

import { Decoration } from './Decoration';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  info: { color: 'primary', icon: 'information-circle-outline' },
  success: { color: 'success', icon: 'checkmark-circle-outline' },
  warning: { color: 'warning', icon: 'warning-outline' },
  danger: { color: 'danger', icon: 'alert-circle-outline' },
} satisfies Record<string, { color: ColorToken; icon: IconName }>;

interface BannerProps extends PropsWithChildren {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone = 'info', icon, title, message, action, children }: BannerProps) {
  const { color, icon: toneIcon } = TONES[tone];
  const tint = useColors()[tone === 'info' ? 'accent' : color];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live={tone === 'danger' ? 'polite' : undefined}
      className="flex-row gap-3 rounded-card border px-4 py-3"
      style={{
        backgroundColor: applyOpacity(tint, TINT_OPACITY),
        borderColor: applyOpacity(tint, 2 * TINT_OPACITY),
      }}
    >
      <Decoration>
        <Icon name={icon ?? toneIcon} color={color} />
      </Decoration>
      <View className="flex-1 justify-center gap-0.5">
        {title !== undefined && (
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
        )}
        {message !== undefined && (
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        )}
        {children}
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            className="-mb-2.5 -mt-1 min-h-11 max-w-full flex-row items-center gap-1 self-start py-3"
          >
            <Text variant="captionStrong" color={color} className="shrink">
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={14} color={color} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** Shows why an action failed, and nothing while `error` is undefined. */
export function ErrorBanner({ error }: { error: unknown }) {
  return error ? <Banner tone="danger" message={getErrorMessage(error)} /> : null;
}

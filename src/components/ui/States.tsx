import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon?: IconName;
  /** A drawing to show in place of an icon. */
  illustration?: ReactNode;
  title: string;
  message: string;
}

/** Says why there is nothing to show. `children` are the buttons for the next step. */
export function EmptyState({ icon, illustration, title, message, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-6">
      {illustration && <View className="mb-2">{illustration}</View>}
      {icon && (
        <View className="mb-2 rounded-full border-2 border-dotted border-accent/60 p-2">
          <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-surfaceMuted">
            <Icon name={icon} size={32} />
          </View>
        </View>
      )}
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="max-w-80 text-center">
        {message}
      </Text>
      {children && <View className="mt-3 w-full max-w-72 gap-2">{children}</View>}
    </View>
  );
}

export function Skeleton({ width, height = 12 }: { width: DimensionValue; height?: number }) {
  return <View className="rounded-lg bg-surfaceMuted" style={{ width, height }} />;
}

/** Skeleton cards with the heights of the content that is loading. */
export function LoadingState({ cardHeights }: { cardHeights: readonly number[] }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {cardHeights.map((height, index) => (
        <Card key={index} hasPadding={false}>
          <View className="gap-3 p-4" style={{ height }}>
            <Skeleton width="45%" height={16} />
            <View className="flex-1 rounded-lg bg-surfaceMuted/60" />
          </View>
        </Card>
      ))}
    </View>
  );
}

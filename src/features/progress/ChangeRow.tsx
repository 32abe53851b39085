import clsx from 'clsx';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HighlightedFace } from '@/components/face/HighlightedFace';
import { Badge, Decoration, Icon, Text, Touchable, type IconName } from '@/components/ui';
import { ZONES } from '@/constants/skin';
import { describeAreas } from '@/i18n/areas';

import { CHANGE_APPEARANCES } from './ChangeLabel';
import { countPoints, type ShiftGroup } from './summary';

const FACE_HEIGHT = 44;

interface RowText {
  title: string;
  description: string;
}

function Row({
  leading,
  title,
  description,
  children,
}: PropsWithChildren<RowText & { leading: ReactNode }>) {
  return (
    <View className="flex-row items-center gap-3 py-2.5">
      <Decoration>
        <View className="w-9 items-center">{leading}</View>
      </Decoration>
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function ShiftRow({ group, onPress }: { group: ShiftGroup; onPress: () => void }) {
  const { t } = useTranslation();
  const { metric, direction, zones, fromScore, toScore } = group;
  const title = t(`progress.shifts.${metric}.${direction}`, { areas: describeAreas(zones) });
  return (
    <Touchable
      aria-label={t('progress.summary.shiftLabel', { title, fromScore, toScore })}
      onPress={() => onPress()}
    >
      <Row
        leading={<HighlightedFace zones={zones} tint={metric} height={FACE_HEIGHT} />}
        title={title}
        description={`${fromScore} → ${toScore}`}
      >
        <Badge label={String(countPoints(group))} {...CHANGE_APPEARANCES[direction]} />
      </Row>
    </Touchable>
  );
}

/** A row without a shift. It shows `icon`, or else the whole face. */
export function StatusRow({ icon, ...text }: RowText & { icon?: IconName }) {
  const leading = icon ? (
    <View className="h-9 w-9 items-center justify-center rounded-full bg-surfaceMuted">
      <Icon name={icon} size={18} />
    </View>
  ) : (
    <HighlightedFace zones={ZONES} tint="accent" height={FACE_HEIGHT} />
  );
  return <Row leading={leading} {...text} />;
}

/** Draws a rule between its rows. */
export function ChangeList({ children }: PropsWithChildren) {
  return (
    <View>
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={clsx('border-textPrimary/8', index > 0 && 'border-t')}>{row}</View>
      ))}
    </View>
  );
}

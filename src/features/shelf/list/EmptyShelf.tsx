import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { ContainerOutline } from '@/components/product/ContainerOutline';
import { Button, EmptyState, Footnote } from '@/components/ui';
import { useColors } from '@/state/theme';

import { ReminderBanner } from '../reminders/ReminderBanner';

function ShelfIllustration() {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={250} height={168} viewBox="-40 -22 180 121">
        <Path d="M-14 88V50a64 64 0 0 1 128 0v38Z" fill={colors.surfaceMuted} />
        <Path
          d="M-20 85V50a70 70 0 0 1 140 0v36"
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeDasharray="0.1 5"
        />
        <ContainerOutline shape="tube" tint="oil" offsetX={-39} />
        <ContainerOutline shape="dropper" />
        <ContainerOutline shape="pump" tint="poreSize" offsetX={39} />
        <Rect x={-34} y={88} width={168} height={5} rx={2.5} fill={colors.accent} />
      </Svg>
    </View>
  );
}

export function EmptyShelf({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <ReminderBanner />
      <EmptyState
        illustration={<ShelfIllustration />}
        title={t('shelf.empty.title')}
        message={t('shelf.empty.message')}
      >
        <Button label={t('shelf.empty.action')} icon="add" onPress={onAdd} />
      </EmptyState>
      <Footnote icon="lock-closed-outline" text={t('shelf.privacy')} />
    </>
  );
}

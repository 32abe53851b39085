import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { ProductReport } from '@/api/generated/api';
import { EmptyState, OfflineBanner, TipsCard } from '@/components/ui';
import { useColors } from '@/state/theme';

import { LabelIllustration } from '../LabelIllustration';

const DOT_COUNT = 40;
const ROTATION_TIMING = { duration: 2400, easing: Easing.linear };

const RING_DOTS = Array.from({ length: DOT_COUNT }, (_, index) => {
  const fraction = index / DOT_COUNT;
  const angle = 2 * Math.PI * fraction;
  return { cx: 47 * Math.sin(angle), cy: -47 * Math.cos(angle), r: 0.4 + 1.8 * fraction ** 2 };
});

/** A ring of dots that turns while the job runs, unless reduced motion is on. */
function StippledSpinner() {
  const { accent } = useColors();
  const degrees = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));

  useEffect(() => degrees.set(withRepeat(withTiming(360, ROTATION_TIMING), -1)), [degrees]);

  return (
    <View aria-hidden className="mb-3 p-5">
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
          {RING_DOTS.map((dot, index) => (
            <Circle key={index} {...dot} fill={accent} />
          ))}
        </Svg>
      </Animated.View>
      <LabelIllustration size={160} />
    </View>
  );
}

export function ProgressView({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  return (
    <>
      <OfflineBanner message={t('products.progress.offline')} />
      <View aria-live="polite" aria-busy className="grow">
        <EmptyState
          illustration={<StippledSpinner />}
          title={t(`products.progress.${report.status === 'queued' ? 'queued' : report.input}`)}
          message={t('products.progress.message')}
        />
      </View>
      <TipsCard
        title={t('products.progress.tips.title')}
        tips={[
          { icon: 'hand-left-outline', text: t('products.progress.tips.avoid') },
          { icon: 'sparkles-outline', text: t('products.progress.tips.zones') },
          { icon: 'shield-checkmark-outline', text: t('products.progress.tips.prohibited') },
        ]}
      />
    </>
  );
}

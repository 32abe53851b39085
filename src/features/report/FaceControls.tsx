import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl, Text, Touchable } from '@/components/ui';
import { METRICS, type Metric } from '@/constants/skin';
import { useFontScale } from '@/hooks/useFontScale';

/** Fits the longest metric name at a font scale of 1. */
const MIN_CHIP_WIDTH = 84;

const FACE_VIEWS = ['map', 'photo'] as const;

export type FaceView = (typeof FACE_VIEWS)[number];

interface ControlProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function ViewSwitch(props: ControlProps<FaceView>) {
  const { t } = useTranslation();
  const segments = FACE_VIEWS.map((value) => ({ value, label: t(`report.view.${value}`) }));
  return <SegmentedControl label={t('report.view.label')} segments={segments} {...props} />;
}

/** Shows all six metrics at once. */
export function MetricPicker({ value, onChange }: ControlProps<Metric>) {
  const { t } = useTranslation();
  const minWidth = MIN_CHIP_WIDTH * useFontScale();
  return (
    <View
      role="radiogroup"
      aria-label={t('report.metricChoice')}
      className="-my-1 flex-row flex-wrap gap-x-2"
    >
      {METRICS.map((metric) => (
        <Touchable
          key={metric}
          role="radio"
          aria-checked={metric === value}
          onPress={() => onChange(metric)}
          className="grow basis-[30%] py-1"
          style={{ minWidth }}
        >
          <View
            className={clsx(
              'min-h-9 items-center justify-center rounded-card',
              metric === value ? 'bg-primary' : 'bg-surfaceMuted',
            )}
          >
            <Text variant="captionStrong" color={metric === value ? 'onPrimary' : 'textSecondary'}>
              {t(`skin.metrics.${metric}`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

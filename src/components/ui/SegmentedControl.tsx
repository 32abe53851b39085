import { clsx } from 'clsx';
import { View } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@/constants/typography';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: number;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-2xl bg-surfaceMuted">
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            className="min-h-11 flex-auto p-1"
          >
            <View
              className={clsx(
                'grow flex-row items-center justify-center gap-1.5 rounded-xl px-1',
                isSelected ? 'bg-primary' : 'bg-surfaceMuted',
              )}
            >
              {segment.icon && <Icon name={segment.icon} size={15} color={color} />}
              <Text
                variant="captionStrong"
                color={color}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                className="shrink text-center"
              >
                {segment.label}
              </Text>
              {segment.count !== undefined && (
                <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                  {segment.count}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Chip, ChipGroup, FieldGroup, SegmentedControl } from '@/components/ui';

import { PLACEMENTS, type Placement } from './types';

/** The narrowest window in which four segments fit at a font scale of 1. */
const MIN_SEGMENTED_WIDTH = 340;

interface PlacementControlProps {
  value: Placement;
  onChange: (placement: Placement) => void;
}

export function PlacementControl({ value, onChange }: PlacementControlProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const label = t('shelf.form.routine');
  const segments = PLACEMENTS.map((placement) => ({
    value: placement,
    label: t(`shelf.placements.${placement}`),
  }));

  return (
    <FieldGroup label={label}>
      {width / fontScale >= MIN_SEGMENTED_WIDTH ? (
        <SegmentedControl label={label} segments={segments} value={value} onChange={onChange} />
      ) : (
        <ChipGroup>
          {segments.map((segment) => (
            <Chip
              key={segment.value}
              label={segment.label}
              isSelected={segment.value === value}
              onPress={() => onChange(segment.value)}
            />
          ))}
        </ChipGroup>
      )}
    </FieldGroup>
  );
}

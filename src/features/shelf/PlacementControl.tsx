import { useTranslation } from 'react-i18next';

import { FieldGroup, SegmentedControl } from '@/components/ui';

import { PLACEMENTS, type Placement } from './types';

interface PlacementControlProps {
  value: Placement;
  onChange: (placement: Placement) => void;
}

export function PlacementControl(props: PlacementControlProps) {
  const { t } = useTranslation();
  const segments = PLACEMENTS.map((value) => ({ value, label: t(`shelf.placements.${value}`) }));
  return (
    <FieldGroup label={t('shelf.form.routine')}>
      <SegmentedControl label={t('shelf.form.routine')} segments={segments} {...props} />
    </FieldGroup>
  );
}

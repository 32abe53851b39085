import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated/api';
import { PRODUCT_TYPES } from '@/components/product/productTypes';
import { Chip, ChipGroup, FieldGroup } from '@/components/ui';
import { ZONES } from '@/constants/skin';

import type { DraftFieldProps } from './draft';

const AREAS = [
  { name: 'forehead', zones: ['forehead'] },
  { name: 'nose', zones: ['nose'] },
  { name: 'cheeks', zones: ['left_cheek', 'right_cheek'] },
  { name: 'chin', zones: ['chin'] },
] as const;

export function ProductTypeField({ draft, onChange }: DraftFieldProps) {
  const { t } = useTranslation();
  return (
    <FieldGroup label={t('shelf.form.productType')}>
      <ChipGroup>
        {[...PRODUCT_TYPES, null].map((productType) => (
          <Chip
            key={productType}
            label={
              productType ? t(`planner.productTypes.${productType}`) : t('shelf.form.otherType')
            }
            isSelected={productType === draft.productType}
            onPress={() => onChange({ productType })}
          />
        ))}
      </ChipGroup>
    </FieldGroup>
  );
}

export function ZonesField({ draft, onChange }: DraftFieldProps) {
  const { t } = useTranslation();
  const selectedZones = draft.zones ?? [];
  const isSelected = (area: readonly Zone[]) => area.some((zone) => selectedZones.includes(zone));

  function toggleArea(area: readonly Zone[]) {
    const zones = ZONES.filter((zone) =>
      area.includes(zone) ? !isSelected(area) : selectedZones.includes(zone),
    );
    onChange({ zones: zones.length === 0 || zones.length === ZONES.length ? null : zones });
  }

  return (
    <FieldGroup label={t('shelf.form.zones')}>
      <ChipGroup>
        <Chip
          role="checkbox"
          label={t('shelf.form.areas.face')}
          isSelected={draft.zones === null}
          onPress={() => onChange({ zones: null })}
        />
        {AREAS.map(({ name, zones }) => (
          <Chip
            key={name}
            role="checkbox"
            label={t(`shelf.form.areas.${name}`)}
            isSelected={isSelected(zones)}
            onPress={() => toggleArea(zones)}
          />
        ))}
      </ChipGroup>
    </FieldGroup>
  );
}

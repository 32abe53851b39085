import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlanKind, ProductType } from '@/api/generated/api';
import { Icon, Text, Touchable } from '@/components/ui';

import { ProductLineup } from '../ProductLineup';

const KINDS: readonly { kind: PlanKind; illustratedTypes: readonly ProductType[] }[] = [
  { kind: 'full', illustratedTypes: ['cleanser', 'serum', 'moisturizer', 'sunscreen'] },
  { kind: 'pore', illustratedTypes: ['exfoliant', 'retinoid'] },
];

interface KindPickerProps {
  value: PlanKind;
  onChange: (kind: PlanKind) => void;
}

export function KindPicker({ value, onChange }: KindPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('planner.form.kind')} className="flex-row gap-3">
      {KINDS.map(({ kind, illustratedTypes }) => (
        <Touchable
          key={kind}
          role="radio"
          aria-checked={kind === value}
          onPress={() => onChange(kind)}
          className={clsx(
            'flex-1 gap-2 rounded-card border-2 bg-surface p-1.5',
            kind === value ? 'border-primary' : 'border-textPrimary/8',
          )}
        >
          <ProductLineup productTypes={illustratedTypes} height={56} />
          <View className="px-1.5 pb-1.5">
            <View className="flex-row items-center gap-1">
              <Text variant="bodyStrong" className="flex-1">
                {t(`planner.kinds.${kind}.label`)}
              </Text>
              <Icon name={kind === value ? 'checkmark-circle' : 'ellipse-outline'} />
            </View>
            <Text variant="caption" color="textMuted">
              {t(`planner.kinds.${kind}.description`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

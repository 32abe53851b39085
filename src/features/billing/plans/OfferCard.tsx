import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientFill, Icon, Text, Touchable } from '@/components/ui';
import type { Offer } from '@/services/billing/types';

interface OfferCardProps {
  offer: Offer;
  note?: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function OfferCard({ offer, note, isSelected, isDisabled, onPress }: OfferCardProps) {
  const { t } = useTranslation();
  const mutedColor = isSelected ? 'onPrimary' : 'textMuted';
  const color = isSelected || isDisabled ? mutedColor : 'textPrimary';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'flex-1 overflow-hidden rounded-card border px-4 py-3',
        isSelected ? 'border-primary bg-primary' : 'border-textPrimary/8',
        !isSelected && (isDisabled ? 'bg-surfaceMuted' : 'bg-surface'),
      )}
    >
      {isSelected && <GradientFill />}
      <View className="mb-1 flex-row items-center justify-between">
        <Text variant="overline" color={color}>
          {t(`billing.tiers.${offer.tier}`)}
        </Text>
        <View className={clsx(isDisabled && 'opacity-0')}>
          <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} color={mutedColor} />
        </View>
      </View>
      <Text variant="heading" color={color}>
        {offer.displayPrice}
      </Text>
      <Text variant="caption" color={mutedColor}>
        {t(`billing.picker.priceUnits.${offer.period}`)}
      </Text>
      {note !== undefined && (
        <Text variant="footnoteStrong" color={color} className="mt-1">
          {note}
        </Text>
      )}
    </Touchable>
  );
}

import { useMemo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, Icon, Text } from '@/components/ui';
import { useToday } from '@/hooks/clock';

import { findNextExpiry } from './expiry';
import { EXPIRY_COLORS, formatTimeLeft } from './expiryDisplay';
import { openShelfItem } from './navigation';
import { selectActiveItems } from './shelfSlice';

/** Shows nothing while no unpaused item has an expiry. */
export function NextExpiryCard() {
  const items = useSelector(selectActiveItems);
  const today = useToday();
  const nextExpiry = useMemo(() => findNextExpiry(items, today), [items, today]);
  if (!nextExpiry) return null;

  const { item, expiry } = nextExpiry;
  return (
    <Card onPress={() => openShelfItem(item.id)} className="flex-row items-center gap-3">
      <Icon name="time-outline" size={24} color={EXPIRY_COLORS[expiry.status]} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {item.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatTimeLeft(expiry)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Card>
  );
}

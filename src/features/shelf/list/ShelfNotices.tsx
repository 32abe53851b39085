import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Icon, Sheet, Text, Touchable, type IconName } from '@/components/ui';
import { applyOpacity, TINT_OPACITY, type ColorToken } from '@/constants/colors';
import { useColors } from '@/state/theme';

import { sortByExpiry } from '../expiry';
import { openShelfItem } from '../navigation';
import { useReminderProblem } from '../reminders/ReminderBanner';
import { selectShelfItems } from '../shelfSlice';
import { TimingTipList } from '../tips/TimingTipList';
import type { TimingTip } from '../tips/timingTips';

interface NoticeRowProps {
  icon: IconName;
  color: ColorToken;
  title: string;
  detail: string;
  onPress: () => void;
}

/** A compact banner, so that three of them leave room for a product on any phone. */
function NoticeRow({ icon, color, title, detail, onPress }: NoticeRowProps) {
  const tint = useColors()[color];
  return (
    <Touchable
      onPress={() => onPress()}
      className="mb-2 min-h-11 flex-row items-center gap-2.5 rounded-card border px-3.5 py-1.5"
      style={{
        backgroundColor: applyOpacity(tint, TINT_OPACITY),
        borderColor: applyOpacity(tint, 2 * TINT_OPACITY),
      }}
    >
      <Icon name={icon} size={18} color={color} />
      <View className="flex-1">
        <Text variant="captionStrong" color={color}>
          {title}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {detail}
        </Text>
      </View>
      <Icon name="chevron-forward" size={14} color={color} />
    </Touchable>
  );
}

function ReminderNotice() {
  const problem = useReminderProblem();
  if (!problem) return null;
  const { title, icon, action } = problem;
  return (
    <NoticeRow
      icon={icon}
      color="primary"
      title={title}
      detail={action.label}
      onPress={action.onPress}
    />
  );
}

/** Counts the expired items of every slot, and links to the one that expired first. */
function ExpiredNotice({ today }: { today: Date }) {
  const { t } = useTranslation();
  const items = useSelector(selectShelfItems);
  const expiredItems = useMemo(
    () => sortByExpiry(items, today).filter(({ expiry }) => expiry.status === 'expired'),
    [items, today],
  );
  const firstItem = expiredItems[0]?.item;
  if (!firstItem) return null;
  return (
    <NoticeRow
      icon="hourglass-outline"
      color="danger"
      title={t('shelf.expiry.expiredTitle', { count: expiredItems.length })}
      detail={t('shelf.expiry.expiredAction', { name: firstItem.name })}
      onPress={() => openShelfItem(firstItem.id)}
    />
  );
}

function TipNotice({ firstTip, tips }: { firstTip: TimingTip; tips: readonly TimingTip[] }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const names = { name: firstTip.item.name, otherName: firstTip.otherItem.name };
  return (
    <>
      <NoticeRow
        icon="warning-outline"
        color="warning"
        title={t('shelf.tips.notice', { count: tips.length })}
        detail={t('shelf.tips.noticeDetail', names)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={t('shelf.tips.sheetTitle')} onClose={closeSheet}>
        <TimingTipList tips={tips} onApplied={closeSheet} />
      </Sheet>
    </>
  );
}

export function ShelfNotices({ tips, today }: { tips: readonly TimingTip[]; today: Date }) {
  return (
    <View className="mb-1">
      <ReminderNotice />
      <ExpiredNotice today={today} />
      {tips[0] && <TipNotice firstTip={tips[0]} tips={tips} />}
    </View>
  );
}

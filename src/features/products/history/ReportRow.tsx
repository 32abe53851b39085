import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { api, type ProductReportSummary } from '@/api/generated/api';
import { Card, Icon, Text, Touchable } from '@/components/ui';
import { useAllowanceRefetch } from '@/features/billing/useAllowanceRefetch';
import { formatRelativeDate } from '@/i18n/format';

import { ProductDrawing } from '../ProductDrawing';
import { getDisplayName } from '../productNames';
import { ReportBadges } from './ReportBadges';

interface ReportRowProps {
  report: ProductReportSummary;
  onDelete: () => void;
}

/** Fetches the full report whenever its summary changes, so that it can be opened offline. */
function useOfflineCopy(report: ProductReportSummary): void {
  const prefetchReport = api.usePrefetch('getProductReport', { force: true });
  useEffect(() => void prefetchReport({ reportId: report.id }), [prefetchReport, report]);
}

/** Swiping left reveals Delete. A long press and a screen-reader action do the same. */
export function ReportRow({ report, onDelete }: ReportRowProps) {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);
  const name = getDisplayName(report);
  const date = formatRelativeDate(report.checkedAt ?? report.createdAt);
  useOfflineCopy(report);
  useAllowanceRefetch(report.errorCode !== null);

  function openReport() {
    if (!isSwipedRef.current) router.navigate(`/product/${report.id}`);
  }

  function requestDeletion() {
    swipeableRef.current?.close();
    onDelete();
  }

  const renderDeleteAction = () => (
    <Touchable
      aria-label={t('products.delete.action', { name })}
      onPress={requestDeletion}
      className="ml-2 w-20 items-center justify-center gap-1 rounded-card bg-danger"
    >
      <Icon name="trash-outline" color="onPrimary" />
      <Text variant="captionStrong" color="onPrimary">
        {t('common.delete')}
      </Text>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={{ overflow: 'visible' }}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
    >
      <Card hasPadding={false}>
        <Touchable
          testID="product-row"
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={requestDeletion}
          onPress={openReport}
          onLongPress={() => isSwipedRef.current || requestDeletion()}
          className="flex-row items-center gap-3 p-3"
        >
          <ProductDrawing name={name} height={72} />
          <View className="flex-1">
            <Text variant="bodyStrong" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {report.brand ? `${report.brand} · ${date}` : date}
            </Text>
            <View className="mt-1.5 flex-row flex-wrap gap-1.5">
              <ReportBadges report={report} />
            </View>
          </View>
          <Icon name="chevron-forward" size={16} color="textMuted" />
        </Touchable>
      </Card>
    </Swipeable>
  );
}

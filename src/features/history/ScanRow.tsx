import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScanSummary } from '@/api/generated/api';
import { ZoneMap } from '@/components/face/ZoneMap';
import { Card, Icon, IconButton, Text, Touchable } from '@/components/ui';
import { formatDateTime, formatScore } from '@/i18n/format';

export function ScanRow({ scan, onDelete }: { scan: ScanSummary; onDelete?: () => void }) {
  const { t } = useTranslation();
  const time = formatDateTime(scan.capturedAt);
  return (
    <Card hasPadding={false} className="flex-row items-center pr-1">
      <Touchable
        onPress={() => router.navigate(`/report/${scan.id}`)}
        className="flex-1 flex-row items-center gap-3 p-3"
        testID="scan-row"
      >
        <View className="h-14 w-12">
          <ZoneMap zones={scan.zones} strokeWidth={2.4} />
        </View>
        <View className="flex-1">
          <Text variant="bodyStrong">{time}</Text>
          <Text variant="caption" color="textMuted">
            {scan.hasLimitedDetail
              ? t('report.limitedDetail.title')
              : t('progress.history.quality', { quality: formatScore(scan.qualityScore) })}
          </Text>
        </View>
        {!onDelete && <Icon name="chevron-forward" size={16} color="textMuted" />}
      </Touchable>
      {onDelete && (
        <IconButton
          icon="trash-outline"
          variant="muted"
          accessibilityLabel={t('progress.history.deleteScan', { time })}
          onPress={onDelete}
        />
      )}
    </Card>
  );
}

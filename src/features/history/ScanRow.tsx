import { clsx } from 'clsx';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScanSummary } from '@/api/generated/api';
import { ZoneMap } from '@/components/face/ZoneMap';
import { Card, Decoration, Icon, IconButton, Text, Touchable } from '@/components/ui';
import { describeFinding } from '@/features/report/finding';
import { useToday } from '@/hooks/clock';
import { formatDateTime } from '@/i18n/format';
import { ThemeScope } from '@/state/theme';

const ROW_CLASS_NAME = 'flex-row items-center gap-3 p-3';

function ScanDescription({ scan }: { scan: ScanSummary }) {
  const { t } = useTranslation();
  const time = formatDateTime(scan.capturedAt, useToday());
  return (
    <>
      <Decoration>
        <View className="h-14 w-12">
          {/* Light in both color schemes, like `HighlightedFace`. */}
          <ThemeScope scheme="light">
            <ZoneMap zones={scan.zones} strokeWidth={2.4} />
          </ThemeScope>
        </View>
      </Decoration>
      <View className="flex-1">
        <Text variant="bodyStrong">{time}</Text>
        <Text variant="caption" color="textSecondary">
          {describeFinding(scan.zones)}
        </Text>
        {scan.hasLimitedDetail && (
          <Text variant="footnote" color="textMuted">
            {t('progress.pointStatus.limitedDetail')}
          </Text>
        )}
      </View>
    </>
  );
}

export function ScanRow({ scan, onDelete }: { scan: ScanSummary; onDelete?: () => void }) {
  const { t } = useTranslation();
  const time = formatDateTime(scan.capturedAt, useToday());
  return (
    <Card hasPadding={false} className="flex-row items-center pr-1">
      <Touchable
        onPress={() => router.navigate(`/report/${scan.id}`)}
        className={clsx(ROW_CLASS_NAME, 'flex-1', onDelete && 'pr-0')}
        testID="scan-row"
      >
        <ScanDescription scan={scan} />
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

interface SelectableScanRowProps {
  scan: ScanSummary;
  isSelected: boolean;
  onToggle: () => void;
}

export function SelectableScanRow({ scan, isSelected, onToggle }: SelectableScanRowProps) {
  return (
    <Card hasPadding={false}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onToggle()}
        className={clsx(
          ROW_CLASS_NAME,
          '-m-px rounded-card border',
          isSelected ? 'border-primary' : 'border-primary/0',
        )}
      >
        <ScanDescription scan={scan} />
        <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={26} />
      </Touchable>
    </Card>
  );
}

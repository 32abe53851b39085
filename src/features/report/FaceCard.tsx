import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Zone } from '@/api/generated/api';
import { Button, Card, IconTile, Spinner, Text } from '@/components/ui';
import type { Metric } from '@/constants/skin';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useAppDispatch } from '@/state/thunks';

import { ViewSwitch, type FaceView } from './FaceControls';
import { PhotoViewer, summarizeFindings } from './photos/PhotoViewer';
import { failedPhotosRetried } from './photos/scanPhotosSlice';
import { useScanPhoto, type PhotoState } from './photos/useScanPhoto';

function PhotoPlaceholder({ status }: { status: Exclude<PhotoState['status'], 'ready'> }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (status === 'loading') {
    return (
      <View className="flex-1 justify-center bg-surfaceMuted/60">
        <Spinner accessibilityLabel={t('common.loading')} />
      </View>
    );
  }
  return (
    <View className="flex-1 items-center justify-center gap-2 px-5 pb-6">
      <IconTile icon={status === 'failed' ? 'cloud-offline-outline' : 'lock-closed-outline'} />
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.2} className="text-center">
        {t(`report.photo.${status}Title`)}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.2}
        className="text-center"
      >
        {t(`report.photo.${status}Message`)}
      </Text>
      {status === 'failed' && (
        <Button
          isCompact
          label={t('common.retry')}
          variant="secondary"
          onPress={() => dispatch(failedPhotosRetried())}
        />
      )}
    </View>
  );
}

interface FaceCardProps extends PropsWithChildren {
  scanId: string;
  metric: Metric;
  focusedZone?: Zone;
  /** Undefined shows the photo if this device has it. */
  view: FaceView | undefined;
  onViewChange: (view: FaceView) => void;
  /** Stands beside the switch while the map is shown. */
  mapCaption: string;
}

/** Switches between a scan's photo and its map, which is `children`. */
export function FaceCard(props: FaceCardProps) {
  const { scanId, metric, focusedZone, onViewChange, mapCaption, children } = props;
  const photo = useScanPhoto(scanId);
  const view = props.view ?? (photo.status === 'absent' ? 'map' : 'photo');
  const photoCaption =
    photo.status === 'ready' && summarizeFindings({ ...photo, metric, focusedZone });

  function renderContent() {
    if (view === 'map') return children;
    if (photo.status !== 'ready') return <PhotoPlaceholder status={photo.status} />;
    return <PhotoViewer {...photo} metric={metric} focusedZone={focusedZone} hasZoomButton />;
  }

  return (
    <Card hasPadding={false} className="w-full max-w-md self-center">
      {/* The controls stand above the photo, because on it they would hide forehead findings. */}
      <View className="flex-row items-center gap-2 py-2 pl-2 pr-4">
        <View className="w-36">
          <ViewSwitch value={view} onChange={onViewChange} />
        </View>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className="flex-1 text-right"
        >
          {view === 'map' ? mapCaption : photoCaption}
        </Text>
      </View>
      <View className="aspect-[11/10] overflow-hidden rounded-b-[17px]">{renderContent()}</View>
    </Card>
  );
}

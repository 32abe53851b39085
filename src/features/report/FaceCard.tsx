import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Zone } from '@/api/generated/api';
import { Button, Card, IconTile, Spinner, Text } from '@/components/ui';
import type { Metric } from '@/constants/skin';
import { useAppDispatch } from '@/state/thunks';

import { ViewSwitch, type FaceView } from './FaceControls';
import { PhotoViewer } from './photos/PhotoViewer';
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
    <View className="flex-1 items-center justify-center gap-2 px-5 pt-10">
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

  function renderContent() {
    if (view === 'map') return <View className="mt-[54px] flex-1">{children}</View>;
    if (photo.status !== 'ready') return <PhotoPlaceholder status={photo.status} />;
    return <PhotoViewer {...photo} metric={metric} focusedZone={focusedZone} />;
  }

  return (
    <Card hasPadding={false} className="w-full max-w-md self-center">
      <View className="aspect-square overflow-hidden rounded-[17px]">
        {renderContent()}
        <View
          pointerEvents="box-none"
          className="absolute left-2.5 right-4 top-2.5 flex-row items-center gap-2"
        >
          <View className="w-36">
            <ViewSwitch value={view} onChange={onViewChange} />
          </View>
          {view === 'map' && (
            <Text
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={1.2}
              className="flex-1 text-right"
            >
              {mapCaption}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
}

import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';

import { FaceLines } from '@/components/face/FaceLines';
import { applyOpacity } from '@/constants/colors';
import { useColors } from '@/state/theme';

import { HoldRing } from './HoldRing';
import { InstructionIcon } from './InstructionIcon';
import { OvalFrame } from '../OvalFrame';
import { OVAL_ASPECT_RATIO, OVAL_BOUNDS } from '../ovalGeometry';
import {
  EYE_DISTANCE_MM,
  PREVIEW_ASPECT_RATIO,
  TARGET_EYE_DISTANCE,
} from '../positioning/geometry';
import type { PositioningState } from '../positioning/stateMachine';

/** At this width, a face at the target distance has the size of the line face. */
const PREVIEW_WIDTH_MM = EYE_DISTANCE_MM / TARGET_EYE_DISTANCE;

interface ViewfinderProps extends PropsWithChildren {
  positioning: PositioningState | null;
  isCapturing: boolean;
}

/** Shows `children`, the camera preview, through the largest oval that fits. */
export function Viewfinder({ positioning, isCapturing, children }: ViewfinderProps) {
  const { t } = useTranslation();
  const { background } = useColors();
  const [height, setHeight] = useState(OVAL_BOUNDS.height);
  const previewWidth = (PREVIEW_WIDTH_MM * height) / OVAL_BOUNDS.height;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setHeight(Math.min(layout.height, layout.width / OVAL_ASPECT_RATIO));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('scan.camera.preview')}
      onLayout={handleLayout}
      className="flex-1 items-center justify-center"
    >
      <View className="absolute">
        <OvalFrame
          height={height}
          drawing={<FaceLines stroke={applyOpacity(background, 0.45)} strokeWidth={0.7} />}
          ringOverlay={
            <HoldRing holdStartedAtMs={positioning?.hold?.startedAtMs} isComplete={isCapturing} />
          }
        >
          <View
            className="bg-textMuted"
            style={{ width: previewWidth, height: previewWidth / PREVIEW_ASPECT_RATIO }}
          >
            {children}
          </View>
        </OvalFrame>
        {positioning?.instruction && !isCapturing && (
          <InstructionIcon instruction={positioning.instruction} />
        )}
      </View>
    </View>
  );
}

import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';

import { FaceLines } from '@/components/face/FaceLines';
import { applyOpacity } from '@/constants/colors';
import { useColors } from '@/state/theme';

import { HoldRing } from './HoldRing';
import { InstructionIcon } from './InstructionIcon';
import type { CaptureStage } from './useGuidedCapture';
import { OvalFrame } from '../OvalFrame';
import { OVAL_ASPECT_RATIO, OVAL_BOUNDS } from '../ovalGeometry';
import type { Framing } from '../positioning/framing';
import { PREVIEW_ASPECT_RATIO } from '../positioning/geometry';
import { canIgnoreLight, type PositioningState } from '../positioning/stateMachine';

interface ViewfinderProps extends PropsWithChildren {
  framing: Framing;
  positioning: PositioningState | null;
  stage: CaptureStage;
}

/** Shows `children`, the camera preview, through the largest oval that fits. */
export function Viewfinder({ framing, positioning, stage, children }: ViewfinderProps) {
  const { t } = useTranslation();
  const { background } = useColors();
  const [height, setHeight] = useState(OVAL_BOUNDS.height);
  // At this width, a face at the target distance has the size of the line face.
  const previewWidth = (framing.viewWidthMm * height) / OVAL_BOUNDS.height;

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
          ringOverlay={<HoldRing holdStartedAtMs={positioning?.hold?.startedAtMs} stage={stage} />}
        >
          <View
            className="bg-textMuted"
            style={{ width: previewWidth, height: previewWidth / PREVIEW_ASPECT_RATIO }}
          >
            {children}
          </View>
        </OvalFrame>
        {positioning?.instruction && stage === 'guiding' && !canIgnoreLight(positioning) && (
          <InstructionIcon instruction={positioning.instruction} />
        )}
      </View>
    </View>
  );
}

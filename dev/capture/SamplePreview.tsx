import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { PREVIEW_ASPECT_RATIO } from '@/features/scan/positioning/geometry';
import type { PreviewProps } from '@/services/capture/types';

import { loadSamplePhoto } from './samplePhoto';
import { createSampleScene } from './sampleScene';

const CANVAS_HEIGHT = 960;
const FRAME_INTERVAL_MS = 33;
/** A 12 MP camera. The sample photo is the middle of its view at the guided distance. */
const SAMPLE_OPTICS = { photoWidth: 3024, focalLengthMm: 26 };

/** Stands in for the camera in a browser that has none. */
export function SamplePreview({ onProfileChange, onReady, onError }: PreviewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportReady = useEffectEvent(onReady);
  const reportProfile = useEffectEvent(onProfileChange);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isMounted = true;
    let timer: ReturnType<typeof setInterval> | undefined;

    async function startScene() {
      const scene = await createSampleScene(await loadSamplePhoto(), CANVAS_HEIGHT);
      const canvas = canvasRef.current;
      if (!isMounted || !canvas) return;
      timer = setInterval(() => scene.drawFrame(canvas), FRAME_INTERVAL_MS);
      reportReady(scene);
    }

    reportProfile({ optics: SAMPLE_OPTICS });
    startScene().catch(() => reportError());
    return () => {
      isMounted = false;
      clearInterval(timer);
    };
  }, []);

  return (
    <View className="flex-1 items-center">
      <canvas
        ref={canvasRef}
        width={CANVAS_HEIGHT * PREVIEW_ASPECT_RATIO}
        height={CANVAS_HEIGHT}
        style={{ width: '100%', height: '100%', transform: 'scaleX(-1)' }}
      />
      <View className="absolute top-[24%] rounded-full bg-surface px-2.5 py-1">
        <Text variant="footnoteStrong" color="textSecondary">
          Sample face
        </Text>
      </View>
    </View>
  );
}

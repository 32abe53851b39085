import { Image } from 'expo-image';
import { t } from 'i18next';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';

import type { Zone } from '@/api/generated/api';
import { formatViewBox } from '@/components/face/paths';
import { buildDotsPath, type Point } from '@/components/face/stipple';
import { IconButton } from '@/components/ui';
import { photoColors } from '@/constants/colors';
import type { Metric } from '@/constants/skin';

import type { Overlay } from './overlay';
import { useZoom } from './useZoom';
import { computeBounds, type Size } from './viewport';

/** A ring leaves its mark uncovered. The gap is a fraction of the face's width: about 0.4 mm. */
const RING_SCALE = 1.4;
const RING_GAP = 0.003;

const SUMMARY_KEYS = {
  poreSize: 'pores',
  oil: 'regions',
  redness: 'regions',
  darkSpots: 'marks',
  breakouts: 'marks',
  blackheads: 'marks',
} as const;

const buildPolygonPath = (points: readonly Point[]) =>
  `M${points.map(({ x, y }) => `${x},${y}`).join('L')}Z`;

interface Selection {
  overlay: Overlay;
  metric: Metric;
  /** The viewer starts on this zone, and draws no other. */
  focusedZone?: Zone;
}

function selectFindings({ overlay, metric, focusedZone }: Selection) {
  const zones = overlay.zones.filter(({ zone }) => !focusedZone || zone === focusedZone);
  return {
    zones,
    marks: zones.flatMap(({ marks }) => marks).filter((mark) => mark.metric === metric),
    regions: zones.flatMap(({ regions }) => regions).filter((region) => region.metric === metric),
  };
}

/** "3 found" or "2 patches" */
export function summarizeFindings(selection: Selection): string {
  const { marks, regions } = selectFindings(selection);
  const count = marks.length + regions.length;
  return t(`report.photo.found.${SUMMARY_KEYS[selection.metric]}`, { count });
}

function buildPaths(selection: Selection) {
  const { zones, marks, regions } = selectFindings(selection);
  const gap = RING_GAP * selection.overlay.faceBounds.width;
  return {
    outlines: zones.map(({ outline }) => buildPolygonPath(outline)).join(''),
    regions: regions.map(({ outline }) => buildPolygonPath(outline)).join(''),
    rings: buildDotsPath(
      marks.map((mark) => ({ ...mark, radius: RING_SCALE * mark.radius + gap })),
    ),
  };
}

interface PhotoViewerProps extends Selection {
  uri: string;
  hasZoomButton?: boolean;
}

function FramedPhoto(props: PhotoViewerProps & { frame: Size }) {
  const { uri, overlay, metric, focusedZone, hasZoomButton, frame } = props;
  const focusedOutline = overlay.zones.find(({ zone }) => zone === focusedZone)?.outline;
  const focus = focusedOutline ? computeBounds(focusedOutline) : overlay.faceBounds;
  const { viewport, isZoomed, gesture, toggleZoom } = useZoom(overlay, focus, frame);
  const scale = frame.width / viewport.width;
  const paths = useMemo(
    () => buildPaths({ overlay, metric, focusedZone }),
    [overlay, metric, focusedZone],
  );
  const summary = summarizeFindings(props);
  const lineWidth = (metric === 'poreSize' ? 0.7 : 1.4) / scale;
  const color = photoColors[metric];

  return (
    <>
      <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-y'}>
        <View
          accessible
          role="img"
          aria-label={t('report.photo.label', { metric: t(`skin.metrics.${metric}`), summary })}
          style={StyleSheet.absoluteFill}
        >
          <View
            aria-hidden
            pointerEvents="none"
            style={{
              width: overlay.width,
              height: overlay.height,
              transformOrigin: 'top left',
              transform: [{ scale }, { translateX: -viewport.x }, { translateY: -viewport.y }],
            }}
          >
            {/* A cache would keep a copy after the photo is deleted. */}
            <Image source={{ uri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
          </View>
          <View pointerEvents="none" style={StyleSheet.absoluteFill}>
            <Svg {...frame} viewBox={formatViewBox(viewport)} testID="photo-overlay">
              <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                <Path
                  d={paths.outlines}
                  stroke={photoColors.outline}
                  strokeOpacity={0.75}
                  strokeWidth={1.1 / scale}
                  strokeDasharray={[1 / scale, 3.5 / scale]}
                />
                <Path d={paths.regions} fill={color} fillOpacity={0.22} />
                <Path
                  d={paths.regions + paths.rings}
                  stroke={photoColors.shadow}
                  strokeOpacity={0.4}
                  strokeWidth={2.2 * lineWidth}
                />
                <Path d={paths.regions + paths.rings} stroke={color} strokeWidth={lineWidth} />
              </G>
            </Svg>
          </View>
        </View>
      </GestureDetector>
      {hasZoomButton && (
        <View className="absolute bottom-2.5 right-2.5">
          <IconButton
            icon={isZoomed ? 'contract-outline' : 'expand-outline'}
            variant="surface"
            accessibilityLabel={t(isZoomed ? 'report.photo.zoomOut' : 'report.photo.zoomIn')}
            onPress={toggleZoom}
          />
        </View>
      )}
    </>
  );
}

/** Fills its parent with the user's photo, and draws what the scan found for `metric`. */
export function PhotoViewer(props: PhotoViewerProps) {
  const [frame, setFrame] = useState<Size>();
  return (
    <View
      testID="photo-viewer"
      className="absolute inset-0 overflow-hidden bg-surfaceMuted"
      onLayout={({ nativeEvent: { layout } }) =>
        setFrame({ width: layout.width, height: layout.height })
      }
    >
      {frame && frame.width > 0 && <FramedPhoto key={frame.width} {...props} frame={frame} />}
    </View>
  );
}

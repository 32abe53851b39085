import type { IconName } from '@/components/ui';
import type { scan } from '@/i18n/en/scan';

import type { Illustration } from './FaceIllustration';
import { Backlight, ColorCast, FaceMask, FullShadow, Grain, HalfShadow, Haze } from './PhotoFaults';

type RetakeReason = keyof typeof scan.retake.reasons;
type Tip = keyof typeof scan.retake.tips;

export const TIP_ICONS: Record<Tip, IconName> = {
  fillOval: 'scan-outline',
  uncover: 'hand-left-outline',
  alone: 'person-outline',
  fullSize: 'image-outline',
  eyeLevel: 'phone-portrait-outline',
  lookAhead: 'eye-outline',
  steady: 'hand-left-outline',
  lens: 'aperture-outline',
  window: 'sunny-outline',
  shade: 'partly-sunny-outline',
  bothCheeks: 'contrast-outline',
  noFilter: 'color-wand-outline',
  useCamera: 'camera-outline',
  online: 'wifi-outline',
  furtherBack: 'contract-outline',
  turnAround: 'sync-outline',
  plainWall: 'tablet-portrait-outline',
  lampsOff: 'bulb-outline',
  daylight: 'sunny-outline',
  steam: 'water-outline',
  moreLight: 'bulb-outline',
  screenFlash: 'flash-outline',
  bareSkin: 'water-outline',
};

export const RETAKE_REASONS: Record<RetakeReason, Illustration & { tips: Tip[] }> = {
  no_face: { icon: 'search-outline', faceOpacity: 0.12, tips: ['fillOval', 'window', 'uncover'] },
  multiple_faces: {
    icon: 'people-outline',
    faceTransforms: ['translate(-44 -14) scale(0.5)', 'translate(44 8) scale(0.5)'],
    tips: ['alone', 'fillOval'],
  },
  face_too_small: {
    icon: 'expand-outline',
    faceTransforms: ['scale(0.45)'],
    tips: ['fillOval', 'fullSize'],
  },
  face_cropped: {
    icon: 'crop-outline',
    faceTransforms: ['translate(-48 30) scale(1.1)'],
    tips: ['fillOval', 'eyeLevel'],
  },
  angle: {
    icon: 'sync-outline',
    faceTransforms: ['rotate(24) scale(0.9)'],
    tips: ['eyeLevel', 'lookAhead'],
  },
  blur: {
    icon: 'aperture-outline',
    faceTransforms: ['translate(-4 -2)', 'scale(1)', 'translate(4 2)'],
    faceOpacity: 0.35,
    tips: ['furtherBack', 'steady', 'lens'],
  },
  too_dark: { icon: 'moon-outline', Fault: FullShadow, tips: ['window', 'useCamera'] },
  too_bright: { icon: 'sunny-outline', faceOpacity: 0.3, tips: ['shade', 'useCamera'] },
  uneven_light: { icon: 'contrast-outline', Fault: HalfShadow, tips: ['window', 'bothCheeks'] },
  backlight: { icon: 'sunny-outline', Fault: Backlight, tips: ['turnAround', 'plainWall'] },
  colored_light: { icon: 'color-filter-outline', Fault: ColorCast, tips: ['lampsOff', 'daylight'] },
  haze: { icon: 'cloudy-outline', Fault: Haze, tips: ['lens', 'steam', 'window'] },
  noise: { icon: 'moon-outline', Fault: Grain, tips: ['moreLight', 'screenFlash'] },
  face_covered: { icon: 'hand-left-outline', Fault: FaceMask, tips: ['bareSkin', 'uncover'] },
  not_in_color: { icon: 'color-palette-outline', tips: ['noFilter', 'useCamera'] },
  unreadable_file: { icon: 'image-outline', faceOpacity: 0.3, tips: ['fullSize', 'useCamera'] },
  too_many_pixels: { icon: 'resize-outline', tips: ['useCamera'] },
  file_too_large: { icon: 'resize-outline', tips: ['useCamera'] },
  capture_expired: { icon: 'hourglass-outline', faceOpacity: 0.3, tips: ['online'] },
  capture_missing: { icon: 'image-outline', faceOpacity: 0.3, tips: ['online'] },
  quota_exceeded: { icon: 'calendar-outline', tips: [] },
  other: { icon: 'refresh', tips: [] },
};

export function getRetakeReason(errorCode: string): RetakeReason {
  return Object.hasOwn(RETAKE_REASONS, errorCode) ? (errorCode as RetakeReason) : 'other';
}

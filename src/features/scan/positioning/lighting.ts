/** Measures the light on a face as the server's quality gate does, from a thumbnail. */
import type { DetectedFace } from '@/services/capture/types';

import { locateFacePoint } from './geometry';

export interface RgbaImage {
  width: number;
  height: number;
  data: Uint8Array;
}

/** The light on a face. Differences are in stops. */
export interface LightSummary {
  /** From 0 to 255: the whites of the eyes, or the skin if that is brighter. */
  lightLevel: number;
  /** The user's left cheek relative to the right cheek. */
  sideStops: number;
  /** The forehead relative to the skin under the eyes and on the chin. */
  overheadStops: number;
  /** The skin's red channel relative to its blue channel. */
  warmthStops: number;
  /** The background beside and above the head relative to `lightLevel`. */
  backlightStops: number;
}

export interface Lighting {
  /** From 0 to 255: the whites of the eyes, or the skin if that is brighter. */
  lightLevel: number;
  /** The fraction of the skin's color samples that are saturated. */
  clippedFraction: number;
  /** The difference between the cheeks, in stops. */
  imbalanceStops: number;
}

/** Millimeters from the point between the eyes. A region is sampled on each side of the face. */
type Region = { innerX: number; outerX: number; top: number; bottom: number };
type Rgb = Uint8Array;

const EYE: Region = { innerX: 18, outerX: 45, top: -3, bottom: 3 };
const CHEEK: Region = { innerX: 27, outerX: 51, top: 21, bottom: 45 };
const FOREHEAD: Region = { innerX: 0, outerX: 30, top: -48, bottom: -33 };

const SAMPLE_SPACING_MM = 1.5;
const CLIPPED_LEVEL = 250;
const SRGB_GAMMA = 2.2;

function sampleRegion(image: RgbaImage, face: DetectedFace, region: Region, side: 1 | -1): Rgb[] {
  const pixels: Rgb[] = [];
  for (let y = region.top; y <= region.bottom; y += SAMPLE_SPACING_MM) {
    for (let x = region.innerX; x <= region.outerX; x += SAMPLE_SPACING_MM) {
      const point = locateFacePoint(face, { x: x * side, y });
      if (point.x < 0 || point.y < 0 || point.x >= image.width || point.y >= image.height) continue;
      const index = (Math.floor(point.y) * image.width + Math.floor(point.x)) * 4;
      pixels.push(image.data.subarray(index, index + 3));
    }
  }
  return pixels;
}

/** Returns 0 if `pixels` is empty. */
function computeLumaQuantile(pixels: Rgb[], quantile: number): number {
  const lumas = Uint8Array.from(
    pixels,
    (rgb) => 0.299 * rgb[0]! + 0.587 * rgb[1]! + 0.114 * rgb[2]!,
  );
  return lumas.sort()[Math.floor(quantile * lumas.length)] ?? 0;
}

function computeClippedFraction(pixels: Rgb[]): number {
  let clippedCount = 0;
  for (const rgb of pixels) {
    for (const level of rgb) if (level >= CLIPPED_LEVEL) clippedCount++;
  }
  return clippedCount / Math.max(pixels.length * 3, 1);
}

/** `face` is in the pixels of `image`. */
export function measureLighting(image: RgbaImage, face: DetectedFace): Lighting {
  const sampleSides = (region: Region): [Rgb[], Rgb[]] => [
    sampleRegion(image, face, region, -1),
    sampleRegion(image, face, region, 1),
  ];
  const cheeks = sampleSides(CHEEK);
  const skin = [...cheeks, ...sampleSides(FOREHEAD)].flat();
  const eyes = sampleSides(EYE).flat();
  const measureStops = (cheek: Rgb[]) =>
    SRGB_GAMMA * Math.log2(computeLumaQuantile(cheek, 0.5) + 1);
  return {
    // The eyes show that dark skin is well lit, which its own level cannot.
    lightLevel: Math.max(computeLumaQuantile(eyes, 0.9), computeLumaQuantile(skin, 0.9)),
    clippedFraction: computeClippedFraction(skin),
    imbalanceStops: Math.abs(measureStops(cheeks[0]) - measureStops(cheeks[1])),
  };
}

/** Measures the light on a face from a thumbnail. */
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
  /** The forehead relative to the cheeks. */
  overheadStops: number;
  /** The skin's red channel relative to its blue channel. */
  warmthStops: number;
  /** The background beside the head relative to `lightLevel`. */
  backlightStops: number;
}

export interface Lighting extends LightSummary {
  /** The fraction of the skin's color samples that are saturated. */
  clippedFraction: number;
  /** The skin's green channel relative to the mean of the other two. */
  tintStops: number;
}

/** Millimeters from the point between the eyes. A region is sampled on each side of the face. */
type Region = { innerX: number; outerX: number; top: number; bottom: number; step: number };
type Rgb = Uint8Array;

const EYE: Region = { innerX: 18, outerX: 45, top: -3, bottom: 3, step: 1.5 };
const CHEEK: Region = { innerX: 27, outerX: 51, top: 21, bottom: 45, step: 2 };
const FOREHEAD: Region = { innerX: 0, outerX: 30, top: -48, bottom: -33, step: 2 };
const BACKGROUND: Region = { innerX: 90, outerX: 126, top: -105, bottom: 15, step: 6 };

const IMAGE_SAMPLE_STRIDE = 37;
const CLIPPED_LEVEL = 250;
const SRGB_GAMMA = 2.2;

function sampleRegion(image: RgbaImage, face: DetectedFace, region: Region, side: 1 | -1): Rgb[] {
  const pixels: Rgb[] = [];
  for (let y = region.top; y <= region.bottom; y += region.step) {
    for (let x = region.innerX; x <= region.outerX; x += region.step) {
      const point = locateFacePoint(face, { x: x * side, y });
      if (point.x < 0 || point.y < 0 || point.x >= image.width || point.y >= image.height) continue;
      const index = (Math.floor(point.y) * image.width + Math.floor(point.x)) * 4;
      pixels.push(image.data.subarray(index, index + 3));
    }
  }
  return pixels;
}

/** Returns 0 if `pixels` is empty. */
function computeQuantile(pixels: Rgb[], quantile: number, getLevel = computeLuma): number {
  const levels = Uint8Array.from(pixels, getLevel);
  return levels.sort()[Math.floor(quantile * levels.length)] ?? 0;
}

function computeLuma(rgb: Rgb): number {
  return 0.299 * rgb[0]! + 0.587 * rgb[1]! + 0.114 * rgb[2]!;
}

function toStops(level: number): number {
  return SRGB_GAMMA * Math.log2(level + 1);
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
  const forehead = sampleSides(FOREHEAD).flat();
  const skin = [...cheeks, forehead].flat();
  const measureStops = (pixels: Rgb[]) => toStops(computeQuantile(pixels, 0.5));
  const measureChannel = (index: number) =>
    toStops(computeQuantile(skin, 0.5, (rgb) => rgb[index]!));
  const [red, green, blue] = [measureChannel(0), measureChannel(1), measureChannel(2)];
  // The eyes show that dark skin is well lit, which its own level cannot.
  const lightLevel = Math.max(
    computeQuantile(sampleSides(EYE).flat(), 0.9),
    computeQuantile(skin, 0.9),
  );
  const backgroundLevel = computeQuantile(sampleSides(BACKGROUND).flat(), 0.75);
  return {
    lightLevel,
    sideStops: measureStops(cheeks[1]) - measureStops(cheeks[0]),
    overheadStops: measureStops(forehead) - measureStops(cheeks.flat()),
    warmthStops: red - blue,
    backlightStops: toStops(backgroundLevel) - toStops(lightLevel),
    clippedFraction: computeClippedFraction(skin),
    tintStops: green - (red + blue) / 2,
  };
}

/** From 0 to 255: the level of the brightest tenth of an image without a face. */
export function measureImageLevel({ data }: RgbaImage): number {
  const pixels: Rgb[] = [];
  for (let index = 0; index < data.length; index += 4 * IMAGE_SAMPLE_STRIDE) {
    pixels.push(data.subarray(index, index + 3));
  }
  return computeQuantile(pixels, 0.9);
}

export function summarizeLight(lighting: Lighting): LightSummary {
  const { lightLevel, sideStops, overheadStops, warmthStops, backlightStops } = lighting;
  return { lightLevel, sideStops, overheadStops, warmthStops, backlightStops };
}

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
  /** The ridge of the nose, which faces up and which no fringe covers, relative to the cheeks. */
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
  /** The difference in tint between the cheeks, as from a colored lamp on one side. */
  tintImbalanceStops: number;
  /** The linear light of the pupils as a fraction of `lightLevel`. Stray light raises it. */
  hazeFraction: number;
  /** `backlightStops` plus the haze, or 0 unless the background is clipped. */
  glareStops: number;
}

/** Millimeters from the point between the eyes. A region is sampled on each side of the face. */
type Region = { innerX: number; outerX: number; top: number; bottom: number; step: number };
type Rgb = Uint8Array;

const EYE: Region = { innerX: 18, outerX: 45, top: -3, bottom: 3, step: 1.5 };
const CHEEK: Region = { innerX: 27, outerX: 51, top: 21, bottom: 45, step: 2 };
const FOREHEAD: Region = { innerX: 0, outerX: 30, top: -48, bottom: -33, step: 2 };
const NOSE: Region = { innerX: 0, outerX: 6, top: 14, bottom: 30, step: 2 };
const BACKGROUND: Region = { innerX: 90, outerX: 126, top: -105, bottom: 15, step: 6 };

const IMAGE_SAMPLE_STRIDE = 37;
const CLIPPED_LEVEL = 250;
/** As in the server's gate: light from behind does its harm by flare. */
const GLARE_STOPS_PER_HAZE = 8;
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

function measureColor(pixels: Rgb[]) {
  const measureChannel = (index: number) =>
    toStops(computeQuantile(pixels, 0.5, (rgb) => rgb[index]!));
  const [red, green, blue] = [measureChannel(0), measureChannel(1), measureChannel(2)];
  return { warmthStops: red - blue, tintStops: green - (red + blue) / 2 };
}

/** `face` is in the pixels of `image`. */
export function measureLighting(image: RgbaImage, face: DetectedFace): Lighting {
  const sampleSides = (region: Region): [right: Rgb[], left: Rgb[]] => [
    sampleRegion(image, face, region, -1),
    sampleRegion(image, face, region, 1),
  ];
  const measureStops = (pixels: Rgb[]) => toStops(computeQuantile(pixels, 0.5));
  const [rightCheek, leftCheek] = sampleSides(CHEEK);
  const cheeks = [...rightCheek, ...leftCheek];
  const skin = [...cheeks, ...sampleSides(FOREHEAD).flat()];
  const eyes = sampleSides(EYE).flat();

  // The eyes show that dark skin is well lit, which its own level cannot.
  const lightLevel = Math.max(computeQuantile(eyes, 0.9), computeQuantile(skin, 0.9));
  const hazeFraction = 2 ** (toStops(computeQuantile(eyes, 0.03)) - toStops(lightLevel));
  const backgroundLevel = computeQuantile(sampleSides(BACKGROUND).flat(), 0.85);
  const backlightStops = toStops(backgroundLevel) - toStops(lightLevel);
  // A pale wall is two stops brighter than dark skin in the same light, but it does not clip.
  const hasGlare = backgroundLevel >= CLIPPED_LEVEL;
  return {
    lightLevel,
    hazeFraction,
    backlightStops,
    glareStops: hasGlare ? backlightStops + GLARE_STOPS_PER_HAZE * hazeFraction : 0,
    clippedFraction: computeClippedFraction(skin),
    sideStops: measureStops(leftCheek) - measureStops(rightCheek),
    overheadStops: measureStops(sampleSides(NOSE).flat()) - measureStops(cheeks),
    ...measureColor(skin),
    tintImbalanceStops: Math.abs(
      measureColor(leftCheek).tintStops - measureColor(rightCheek).tintStops,
    ),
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

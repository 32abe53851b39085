import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';
import { decode as decodeJpeg } from 'jpeg-js';

import { findChromium } from './chromium';
import { fetchSampleFace } from './scans';

// Each Playwright worker is a process with its own browser.
const VIDEO_PATH = path.resolve(`output/fake-camera/${process.pid}.y4m`);
const DOWNSCALE_FACTOR = 2;

export const FAKE_CAMERA_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${VIDEO_PATH}`],
};

/** Shows the sample face to the camera, moved right in the unmirrored frame by `shift` widths. */
export async function showFaceToCamera(shift = 0) {
  const photo = decodeJpeg(await fetchSampleFace());
  const width = photo.width / DOWNSCALE_FACTOR;
  const height = photo.height / DOWNSCALE_FACTOR;
  const lumaPlane = Buffer.alloc(width * height);
  const bluePlane = Buffer.alloc((width * height) / 4);
  const redPlane = Buffer.alloc((width * height) / 4);

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const sourceX = Math.min(Math.max(Math.round(x - shift * width), 0), width - 1);
      const index = 4 * DOWNSCALE_FACTOR * (y * photo.width + sourceX);
      const [red, green, blue] = [
        photo.data[index]!,
        photo.data[index + 1]!,
        photo.data[index + 2]!,
      ];
      // BT.601 in video range, with one chroma sample for each 2×2 block.
      const chromaIndex = (y >> 1) * (width / 2) + (x >> 1);
      lumaPlane[y * width + x] = 16 + 0.257 * red + 0.504 * green + 0.098 * blue;
      bluePlane[chromaIndex] = 128 - 0.148 * red - 0.291 * green + 0.439 * blue;
      redPlane[chromaIndex] = 128 + 0.439 * red - 0.368 * green - 0.071 * blue;
    }
  }
  const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  await mkdir(path.dirname(VIDEO_PATH), { recursive: true });
  await writeFile(VIDEO_PATH, [header, lumaPlane, bluePlane, redPlane]);
}

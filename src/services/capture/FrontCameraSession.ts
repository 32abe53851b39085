import type { CameraCapturedPicture, CameraView } from 'expo-camera';
import { Platform } from 'react-native';

import { createSerialQueue } from '../serialQueue';
import { saveFrame } from './frames';
import type { CameraOptics, CameraProfile, CameraSession, CapturedPhoto, Frame } from './types';

/** Exposure converges after a rebind, and iOS leaves its low-quality mode for rapid captures. */
const SETTLE_DURATION_MS = 700;
/** Destroying an Android view unbinds every camera, so its successor must mount later. */
const REMOUNT_DELAY_MS = 300;
const READY_TIMEOUT_MS = 3000;
const CAPTURE_TIMEOUT_MS = 6000;

/** Android also streams the preview at the picture size, and the preview is enlarged. */
const MIN_SAMPLE_WIDTH = 1080;
/** Crops and rounding change a full-size photo's width by less than this. */
const PHOTO_WIDTH_TOLERANCE = 0.1;
/** Some phones write 0, or the physical focal length, into the 35 mm field. */
const PLAUSIBLE_FOCAL_LENGTH_MM = { min: 20, max: 35 };

const SILENT_JPEG = { shutterSound: false, imageType: 'jpg' } as const;
/** iOS encodes and decodes each sample at this quality. Downscaling hides the artifacts. */
const SAMPLE_OPTIONS = { ...SILENT_JPEG, quality: 0.4, pictureRef: true } as const;
/**
 * Stronger compression erases pores. With `skipProcessing`, Android saves the camera's own JPEG
 * and decodes no bitmap, which takes 128 MB at 32 MP.
 */
const PHOTO_OPTIONS = { ...SILENT_JPEG, quality: 0.95, exif: true, skipProcessing: true } as const;

export interface CameraSettings {
  /** Undefined selects the full size. */
  pictureSize?: string;
  flash: 'off' | 'screen';
}

export const INITIAL_SETTINGS: CameraSettings = { flash: 'off' };

interface SessionOptions {
  profile: CameraProfile;
  onProfileChange(changes: Partial<CameraProfile>): void;
  /** Renders the camera view with `settings`, or unmounts it for null. */
  renderView(settings: CameraSettings | null): void;
  deleteFile(uri: string): Promise<void>;
}

function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function readOptics({ width, height, exif }: CameraCapturedPicture): CameraOptics {
  const focalLengthMm = Number(exif?.FocalLenIn35mmFilm ?? exif?.FocalLengthIn35mmFilm);
  const { min, max } = PLAUSIBLE_FOCAL_LENGTH_MM;
  return {
    photoWidth: Math.min(width, height),
    focalLengthMm: focalLengthMm >= min && focalLengthMm <= max ? focalLengthMm : null,
  };
}

function isFullSize(width: number, { photoWidth }: CameraOptics): boolean {
  return width >= photoWidth * (1 - PHOTO_WIDTH_TOLERANCE);
}

/** Returns the smallest usable 4:3 size. Any other shape has a narrower field of view. */
function chooseSampleSize(sizes: string[], optics: CameraOptics): string | undefined {
  const candidates = sizes.flatMap((size) => {
    const [height = 0, width = 0] = size.split('x').map(Number);
    const isUsable = 3 * height === 4 * width && width >= MIN_SAMPLE_WIDTH;
    return isUsable && !isFullSize(width, optics) ? { size, width } : [];
  });
  return candidates.sort((first, second) => first.width - second.width)[0]?.size;
}

/**
 * Takes small samples without the flash, and full-size photos with or without it.
 *
 * Only Android changes the picture size. The one smaller 4:3 preset of iOS is 640×480, which would
 * blur the preview.
 */
export class FrontCameraSession implements CameraSession {
  // The native camera throws if two captures overlap.
  private readonly enqueueTask = createSerialQueue();
  private view: CameraView | null = null;
  private settings = INITIAL_SETTINGS;
  private optics: CameraOptics | null;
  private sampleSize: string | undefined;
  private settledAtMs = 0;
  private resolveRebind: ((isReady: boolean) => void) | null = null;

  constructor(private readonly options: SessionOptions) {
    this.optics = options.profile.optics;
  }

  attachView(view: CameraView | null): void {
    this.view = view;
  }

  /** Android fires this several times for each rebind, and only the last means that it has ended. */
  handleReady(): void {
    this.restartSettling();
    this.resolveRebind?.(true);
  }

  /** Returns true if the error belongs to a rebind, from which the session recovers. */
  handleError(): boolean {
    this.resolveRebind?.(false);
    return this.resolveRebind !== null;
  }

  /** Measures an unknown camera, and selects the sample size. Requires a ready camera. */
  async prepareSampling(): Promise<void> {
    this.optics ??= await this.measureOptics().catch(() => null);
    if (Platform.OS !== 'android' || !this.optics || !this.options.profile.canChangeSize) return;
    const sizes = await this.getView().getAvailablePictureSizesAsync();
    this.sampleSize = chooseSampleSize(sizes, this.optics);
    await this.changeSize(this.sampleSize);
  }

  async sampleFrame(): Promise<Frame> {
    const { picture, capturedAtMs } = await this.enqueueTask(async () => {
      this.changeFlash('off');
      await this.changeSize(this.sampleSize);
      await this.waitUntilSettled();
      const capturedAtMs = performance.now();
      const capture = this.getView().takePictureAsync(SAMPLE_OPTIONS);
      return {
        capturedAtMs,
        picture: await this.awaitCapture(capture, (late) => late.release()),
      };
    });
    return saveFrame(picture, capturedAtMs);
  }

  takePhoto(isFlashEnabled: boolean): Promise<CapturedPhoto> {
    return this.enqueueTask(async () => {
      await this.changeSize(undefined);
      const photo = await this.capturePhoto(isFlashEnabled);
      if (!this.sampleSize || !this.optics || isFullSize(photo.width, this.optics)) return photo;
      await this.options.deleteFile(photo.uri);
      await this.disableSizeChanges();
      return this.capturePhoto(photo.isFlashUsed);
    });
  }

  private async measureOptics(): Promise<CameraOptics> {
    const picture = await this.capturePicture();
    await this.options.deleteFile(picture.uri);
    const optics = readOptics(picture);
    this.options.onProfileChange({ optics });
    return optics;
  }

  private async capturePhoto(isFlashUsed: boolean): Promise<CapturedPhoto & { width: number }> {
    this.changeFlash(isFlashUsed ? 'screen' : 'off');
    this.restartSettling();
    await this.waitUntilSettled();
    try {
      const picture = await this.capturePicture();
      return { uri: picture.uri, width: readOptics(picture).photoWidth, isFlashUsed };
    } catch (error) {
      if (!isFlashUsed) throw error;
      return this.capturePhoto(false);
    }
  }

  private async capturePicture(): Promise<CameraCapturedPicture> {
    const capture = this.getView().takePictureAsync(PHOTO_OPTIONS);
    return this.awaitCapture(capture, (late) => this.options.deleteFile(late.uri));
  }

  /**
   * A capture that never ends blocks every later one, so a timeout replaces the native view.
   * `disposeResult` receives a result that arrives after the timeout.
   */
  private async awaitCapture<Result extends object>(
    capture: Promise<Result>,
    disposeResult: (result: Result) => unknown,
  ): Promise<Result> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), CAPTURE_TIMEOUT_MS);
    });
    const result = await Promise.race([capture, timeout]).finally(() => clearTimeout(timer));
    if (result !== null) return result;
    capture.then(disposeResult).catch(() => undefined);
    await (this.settings.pictureSize ? this.disableSizeChanges() : this.remountView());
    throw new Error(`takePictureAsync did not settle within ${CAPTURE_TIMEOUT_MS} ms.`);
  }

  /** Neither platform reports a flash change, so the settling time also covers its delivery. */
  private changeFlash(flash: CameraSettings['flash']): void {
    if (flash !== this.settings.flash) this.applySettings({ ...this.settings, flash });
  }

  private async changeSize(pictureSize: string | undefined): Promise<void> {
    if (pictureSize === this.settings.pictureSize) return;
    const isReady = await this.rebindCamera({ ...this.settings, pictureSize });
    if (!isReady) await this.disableSizeChanges();
  }

  private async disableSizeChanges(): Promise<void> {
    // A view that the user closed during the change does not answer either.
    if (!this.view) throw new Error('The camera view was unmounted during a size change.');
    this.sampleSize = undefined;
    this.options.onProfileChange({ canChangeSize: false });
    await this.remountView();
  }

  private async remountView(): Promise<void> {
    this.options.renderView(null);
    await waitForDuration(REMOUNT_DELAY_MS);
    const isReady = await this.rebindCamera(INITIAL_SETTINGS);
    if (!isReady) throw new Error('The remounted camera view did not become ready.');
  }

  private async rebindCamera(settings: CameraSettings): Promise<boolean> {
    const timer = setTimeout(() => this.resolveRebind?.(false), READY_TIMEOUT_MS);
    const isReady = await new Promise<boolean>((resolve) => {
      this.resolveRebind = resolve;
      this.applySettings(settings);
    });
    clearTimeout(timer);
    this.resolveRebind = null;
    return isReady;
  }

  private applySettings(settings: CameraSettings): void {
    this.settings = settings;
    this.options.renderView(settings);
    this.restartSettling();
  }

  private restartSettling(): void {
    this.settledAtMs = performance.now() + SETTLE_DURATION_MS;
  }

  private async waitUntilSettled(): Promise<void> {
    while (performance.now() < this.settledAtMs) {
      await waitForDuration(this.settledAtMs - performance.now());
    }
  }

  private getView(): CameraView {
    if (!this.view) throw new Error('The camera view is not mounted.');
    return this.view;
  }
}

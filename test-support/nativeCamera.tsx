/** A `CameraView` that follows the order of events of expo-camera's Swift and Kotlin. */
import type { CameraPictureOptions, CameraViewProps } from 'expo-camera';
import { Component } from 'react';
import { Platform } from 'react-native';

export const FULL_SIZE = '4032x3024';

const AVAILABLE_SIZES = [FULL_SIZE, '3840x2160', '2048x1536', '1920x1080', '1440x1080', '640x480'];
const OPEN_DURATION_MS = 400;
const CAPTURE_DURATION_MS = 200;

export type CameraFault =
  /** A size change fires no event and has no effect. */
  | 'ignoresSize'
  /** Only the change back to the full size does so. */
  | 'ignoresFullSize'
  /** The change back fires its events, but pictures stay small. */
  | 'staysSmall'
  /** The change back fires `onMountError`. */
  | 'failsRebind'
  /** Every capture at a reduced size never ends. */
  | 'hangsWhenSmall'
  /** The next capture never ends, and blocks its view. */
  | 'hangsOnce'
  | 'hangsWithFlash'
  | 'rejectsFlash';

interface CaptureRecord {
  uri: string;
  size: string;
  flash: CameraViewProps['flash'];
  options: CameraPictureOptions;
  /** The time since the camera opened or finished the previous capture. */
  idleDurationMs: number;
}

function createState() {
  return {
    faults: [] as CameraFault[],
    focalLengthMm: 25,
    captures: [] as CaptureRecord[],
    liveObjects: new Set<object>(),
  };
}

export const nativeCamera = createState();

export function resetNativeCamera() {
  Object.assign(nativeCamera, createState());
}

function createNativeObject<Members extends object>(members: Members) {
  const object = { ...members, release: () => void nativeCamera.liveObjects.delete(object) };
  nativeCamera.liveObjects.add(object);
  return object;
}

export const ImageManipulator = {
  manipulate: () =>
    createNativeObject({
      resize: ({ height }: { height: number }) => ({
        renderAsync: async () =>
          createNativeObject({ saveAsync: async () => ({ uri: `${height}.jpg`, height }) }),
      }),
    }),
};

const hasFault = (fault: CameraFault) => nativeCamera.faults.includes(fault);

export class CameraView extends Component<CameraViewProps> {
  private size = this.props.pictureSize ?? FULL_SIZE;
  private bindCount = 0;
  private idleSinceMs = Infinity;
  private isCapturing = false;
  private openTimer: ReturnType<typeof setTimeout> | undefined;

  override componentDidMount() {
    this.openCamera();
  }

  override componentWillUnmount() {
    clearTimeout(this.openTimer);
  }

  override componentDidUpdate(previousProps: CameraViewProps) {
    if (previousProps.pictureSize === this.props.pictureSize) return;
    const { pictureSize = FULL_SIZE, onCameraReady, onMountError } = this.props;
    const isFullSize = pictureSize === FULL_SIZE;
    if (hasFault('ignoresSize') || (isFullSize && hasFault('ignoresFullSize'))) return;
    if (isFullSize && hasFault('failsRebind')) return onMountError?.({ message: 'Bind failed.' });
    if (!(isFullSize && hasFault('staysSmall'))) this.size = pictureSize;
    // iOS changes the session preset without an event.
    if (Platform.OS === 'ios') return;
    // Android's new observer first receives the OPEN state of the previous binding.
    onCameraReady?.();
    this.openCamera();
  }

  /** Every observer that a binding has added reports the camera as open. */
  private openCamera() {
    this.bindCount++;
    this.idleSinceMs = performance.now() + OPEN_DURATION_MS;
    this.openTimer = setTimeout(() => {
      for (let index = 0; index < this.bindCount; index++) this.props.onCameraReady?.();
    }, OPEN_DURATION_MS);
  }

  async getAvailablePictureSizesAsync() {
    return Platform.OS === 'ios' ? ['1920x1080', '640x480', 'Photo', 'High'] : AVAILABLE_SIZES;
  }

  async takePictureAsync(options: CameraPictureOptions) {
    if (this.isCapturing) throw new Error('Camera is not ready yet.');
    const {
      size,
      props: { flash },
    } = this;
    if (flash === 'screen' && hasFault('rejectsFlash')) throw new Error('Failed to capture image.');
    this.isCapturing = true;
    const isHanging =
      hasFault('hangsOnce') ||
      (hasFault('hangsWithFlash') && flash === 'screen') ||
      (hasFault('hangsWhenSmall') && size !== FULL_SIZE);
    nativeCamera.faults = nativeCamera.faults.filter((fault) => fault !== 'hangsOnce');
    if (isHanging) return new Promise(() => undefined);

    const uri = `capture-${nativeCamera.captures.length}.jpg`;
    const idleDurationMs = performance.now() - this.idleSinceMs;
    nativeCamera.captures.push({ uri, size, flash, options, idleDurationMs });
    await new Promise((resolve) => setTimeout(resolve, CAPTURE_DURATION_MS));
    this.isCapturing = false;
    this.idleSinceMs = performance.now();
    if (options.pictureRef) return createNativeObject({});

    // With `skipProcessing`, Android reports the sensor's orientation.
    const [longSide, shortSide] = size.split('x').map(Number);
    const { focalLengthMm } = nativeCamera;
    return Platform.OS === 'ios'
      ? { uri, width: shortSide, height: longSide, exif: { FocalLenIn35mmFilm: focalLengthMm } }
      : { uri, width: longSide, height: shortSide, exif: { FocalLengthIn35mmFilm: focalLengthMm } };
  }

  override render() {
    return null;
  }
}

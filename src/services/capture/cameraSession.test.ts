import { createCameraSession } from './cameraSession';

const mockLiveObjects = new Set<object>();

function mockCreateNativeObject<Members extends object>(members: Members) {
  const object = { ...members, release: () => void mockLiveObjects.delete(object) };
  mockLiveObjects.add(object);
  return object;
}

jest.mock('expo-image-manipulator', () => {
  const renderImage = async (height: number) =>
    mockCreateNativeObject({ saveAsync: async () => ({ uri: `${height}.jpg`, height }) });
  const resize = ({ height }: { height: number }) => ({ renderAsync: () => renderImage(height) });
  return { ImageManipulator: { manipulate: () => mockCreateNativeObject({ resize }) } };
});

/** Throws on an overlapping capture, as the native camera does. */
function createNativeCamera() {
  let isCapturing = false;
  const takePictureAsync = jest.fn().mockImplementation(async ({ pictureRef }) => {
    if (isCapturing) throw new Error('Camera is not ready yet.');
    isCapturing = true;
    await new Promise((resolve) => setTimeout(resolve));
    isCapturing = false;
    return pictureRef ? mockCreateNativeObject({}) : { uri: 'photo.jpg' };
  });
  return { takePictureAsync };
}

it('takes a photo that is requested during a sample', async () => {
  const session = createCameraSession(createNativeCamera());

  const [, photoUri] = await Promise.all([session.sampleFrame(), session.takePhoto()]);

  expect(photoUri).toBe('photo.jpg');
});

it('takes a photo after a failed sample', async () => {
  const camera = createNativeCamera();
  camera.takePictureAsync.mockRejectedValueOnce(new Error());
  const session = createCameraSession(camera);

  await expect(session.sampleFrame()).rejects.toThrow();

  expect(await session.takePhoto()).toBe('photo.jpg');
});

it('samples without a shutter sound', async () => {
  const camera = createNativeCamera();

  await createCameraSession(camera).sampleFrame();

  expect(camera.takePictureAsync).toHaveBeenCalledWith(
    expect.objectContaining({ shutterSound: false }),
  );
});

it('releases every native object of a sample', async () => {
  await createCameraSession(createNativeCamera()).sampleFrame();

  expect(mockLiveObjects.size).toBe(0);
});

import { createFace, createFakeCapture } from '@test-support/capture';

import { chooseFraming } from './framing';
import { startSamplingLoop, takeSample } from './samplingLoop';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function createLoop() {
  const { session: camera, faceDetector } = createFakeCapture();
  const options = {
    camera,
    faceDetector,
    fileStore: { deleteTemporaryFile: jest.fn(async () => undefined) },
    onChange: jest.fn(),
  };
  const getSample = () => takeSample(options, chooseFraming(null, 0));
  const { onChange } = options;
  return {
    ...options,
    start: () => startSamplingLoop({ getSample, isLightIgnored: false, onChange }),
  };
}

it('deletes the files of a sample even if detection fails', async () => {
  const loop = createLoop();
  loop.faceDetector.detectFaces.mockRejectedValue(new Error());

  loop.start();
  await jest.advanceTimersByTimeAsync(0);

  expect(loop.fileStore.deleteTemporaryFile.mock.calls).toEqual([['frame.jpg'], ['thumbnail.jpg']]);
});

it('takes no sample while the previous one is being processed', async () => {
  const loop = createLoop();
  loop.faceDetector.detectFaces.mockReturnValue(new Promise(() => undefined));

  loop.start();
  await jest.advanceTimersByTimeAsync(1000);

  expect(loop.camera.sampleFrame).toHaveBeenCalledTimes(1);
});

it('reports a detector that never answers', async () => {
  const loop = createLoop();
  loop.faceDetector.detectFaces.mockReturnValue(new Promise(() => undefined));

  loop.start();
  await jest.advanceTimersByTimeAsync(5000);

  expect(loop.onChange.mock.calls).toEqual([[null]]);
});

it('neither reports nor continues after it is stopped', async () => {
  const loop = createLoop();

  const stopLoop = loop.start();
  stopLoop();
  await jest.advanceTimersByTimeAsync(1000);

  expect(loop.onChange).not.toHaveBeenCalled();
  expect(loop.camera.sampleFrame).toHaveBeenCalledTimes(1);
});

it("does not report a camera's first failed frames", async () => {
  const loop = createLoop();
  loop.camera.sampleFrame.mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());

  loop.start();
  await jest.advanceTimersByTimeAsync(1000);

  expect(loop.onChange).not.toHaveBeenCalledWith(null);
  expect(loop.onChange).toHaveBeenLastCalledWith(
    expect.objectContaining({ instruction: 'noFace' }),
  );
});

it('breaks the hold when a sample fails', async () => {
  const loop = createLoop();
  loop.faceDetector.detectFaces.mockResolvedValue([createFace()]);
  loop.start();
  await jest.advanceTimersByTimeAsync(700);

  loop.camera.sampleFrame.mockRejectedValueOnce(new Error());
  await jest.advanceTimersByTimeAsync(700);

  expect(loop.onChange).not.toHaveBeenCalledWith(expect.objectContaining({ shouldCapture: true }));
});

it('resumes guidance when a failing detector recovers', async () => {
  const loop = createLoop();
  loop.faceDetector.detectFaces.mockRejectedValue(new Error());
  loop.start();
  await jest.advanceTimersByTimeAsync(3000);
  expect(loop.onChange).toHaveBeenLastCalledWith(null);

  loop.faceDetector.detectFaces.mockResolvedValue([]);
  await jest.advanceTimersByTimeAsync(500);

  expect(loop.onChange).toHaveBeenLastCalledWith(
    expect.objectContaining({ instruction: 'noFace' }),
  );
});

it('gives no instruction from a sample that arrives after more than 3 s', async () => {
  const loop = createLoop();
  loop.faceDetector.detectFaces.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 3100, [createFace({ x: 100 })])),
  );

  loop.start();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(loop.onChange.mock.calls).toEqual([[null]]);
});

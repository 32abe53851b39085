export type CaptureServices = object;

export function createCaptureServices(): CaptureServices {
  return {};
}

import type { CaptureServices } from '@/services/capture';

export function createDevCaptureServices(): CaptureServices {
  return {};
}

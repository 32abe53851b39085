export function CaptureQueueSync() {
  return null;
}

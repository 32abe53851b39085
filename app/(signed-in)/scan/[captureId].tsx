export { CaptureStatusScreen as default } from '@/features/scan/status/CaptureStatusScreen';

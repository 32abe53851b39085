import { useSelector } from 'react-redux';

import { useIsOnline } from '@/state/device';

import { selectNextUnsynced, type CaptureState, type VisibleCapture } from '../captureQueueSlice';
import { selectUploadProgress } from '../uploadProgressSlice';

export type WaitReason = 'offline' | 'unreachable' | 'busy' | 'rateLimited' | 'behindAnother';

/** A capture's stored state, with `queued` split by whether it is being sent. */
export type CapturePhase =
  | { status: 'waiting'; reason: WaitReason }
  | { status: 'uploading'; fraction: number }
  | Exclude<CaptureState, { status: 'queued' | 'discarded' }>;

const WAIT_REASON_BY_CODE: Record<string, WaitReason> = {
  unreachable: 'unreachable',
  timeout: 'unreachable',
  rate_limited: 'rateLimited',
  scan_in_progress: 'behindAnother',
};

export function useCapturePhase({ id, state }: VisibleCapture): CapturePhase {
  const isOnline = useIsOnline();
  const upload = useSelector(selectUploadProgress);
  const nextCapture = useSelector(selectNextUnsynced);

  if (state.status !== 'queued') return state;
  if (upload?.captureId === id) return { status: 'uploading', fraction: upload.fraction };
  if (!isOnline) return { status: 'waiting', reason: 'offline' };
  if (nextCapture?.id !== id) return { status: 'waiting', reason: 'behindAnother' };
  if (state.delayCode === null) return { status: 'uploading', fraction: 0 };
  return { status: 'waiting', reason: WAIT_REASON_BY_CODE[state.delayCode] ?? 'busy' };
}

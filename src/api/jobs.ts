import type { JobStatus } from './generated/api';

const POLLING_INTERVAL_MS = 800;

export function isUnfinished(job: { status: JobStatus } | undefined): boolean {
  return job?.status === 'queued' || job?.status === 'analysing';
}

export function getPollingOptions(shouldPoll: boolean) {
  return { pollingInterval: shouldPoll ? POLLING_INTERVAL_MS : 0, skipPollingIfUnfocused: true };
}

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api } from '@/api/generated/api';
import { isHistoryDeleted } from '@/features/settings/historyErasureSlice';

import type { LightSummary } from '../positioning/lighting';

const MAX_RECORD_COUNT = 7;

interface LightRecord {
  scanId: string;
  light: LightSummary;
}

/** The room's light at the latest accepted camera scans, oldest first. It is never uploaded. */
export const usualLightSlice = createSlice({
  name: 'usualLight',
  initialState: [] as LightRecord[],
  reducers: {
    lightRecorded: (records, { payload }: PayloadAction<LightRecord>) =>
      [...records, payload].slice(-MAX_RECORD_COUNT),
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(isHistoryDeleted, () => [])
      .addMatcher(api.endpoints.deleteScan.matchFulfilled, (records, { meta }) =>
        records.filter(({ scanId }) => scanId !== meta.arg.originalArgs.scanId),
      ),
  selectors: { selectLightRecords: (records) => records },
});

export const { lightRecorded } = usualLightSlice.actions;
export const { selectLightRecords } = usualLightSlice.selectors;

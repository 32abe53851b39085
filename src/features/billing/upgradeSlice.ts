import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '@/api/errors';

export const upgradeSlice = createSlice({
  name: 'upgrade',
  initialState: null as ApiError | null,
  reducers: { quotaExceeded: (_, { payload }: PayloadAction<ApiError>) => payload },
});

export const { quotaExceeded } = upgradeSlice.actions;

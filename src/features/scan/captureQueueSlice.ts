import { createSlice } from '@reduxjs/toolkit';

export const captureQueueSlice = createSlice({
  name: 'captureQueue',
  initialState: {},
  reducers: {},
});

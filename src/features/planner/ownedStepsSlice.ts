import { createSlice } from '@reduxjs/toolkit';

export const ownedStepsSlice = createSlice({ name: 'ownedSteps', initialState: {}, reducers: {} });

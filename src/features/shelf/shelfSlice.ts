import { createSlice } from '@reduxjs/toolkit';

export const shelfSlice = createSlice({ name: 'shelf', initialState: {}, reducers: {} });

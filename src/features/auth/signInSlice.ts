import { createSlice } from '@reduxjs/toolkit';

export const signInSlice = createSlice({ name: 'signIn', initialState: {}, reducers: {} });

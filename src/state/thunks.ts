import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';

import type { QueryExtra } from '@/api/offlineQuery';
import type { Services } from '@/services/context';

import type { AppStorage } from './storage/AppStorage';

export interface ThunkExtra extends QueryExtra {
  services: Services;
  storage: AppStorage;
}

// The root state is composed above the features. `never` lets a thunk pass it to any slice's
// selector and keeps the thunk from reading it directly.
export type AppThunk<Result = void> = ThunkAction<Result, never, ThunkExtra, UnknownAction>;
export type AppDispatch = ThunkDispatch<never, ThunkExtra, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

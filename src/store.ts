import { combineSlices, configureStore, createAction, type UnknownAction } from '@reduxjs/toolkit';

import { baseApi } from '@/api/baseApi';
import { createApiClient } from '@/api/client';
import { signInSlice } from '@/features/auth/signInSlice';
import { entitlementMigration } from '@/features/billing/entitlementMigration';
import { transactionSyncSlice } from '@/features/billing/transactionSyncSlice';
import { quotaExceeded, upgradeSlice } from '@/features/billing/upgradeSlice';
import { onboardingSlice } from '@/features/onboarding/onboardingSlice';
import { photoRecoverySlice } from '@/features/photoRecovery/photoRecoverySlice';
import { ownedStepsSlice } from '@/features/planner/ownedStepsSlice';
import { PLAN_RESPONSE_MIGRATIONS } from '@/features/planner/responseMigrations';
import { productMigrations } from '@/features/products/productMigrations';
import { pregnancySlice } from '@/features/profile/pregnancy/pregnancySlice';
import { profileMigration } from '@/features/profile/profileMigration';
import { progressMigration } from '@/features/progress/progressApi';
import { scanPhotosSlice } from '@/features/report/photos/scanPhotosSlice';
import { SCAN_RESPONSE_MIGRATIONS } from '@/features/report/responseMigrations';
import { routineSlice } from '@/features/routine/routineSlice';
import { cameraSlice } from '@/features/scan/camera/cameraSlice';
import { captureQueueSlice } from '@/features/scan/captureQueueSlice';
import { scanPreferencesSlice } from '@/features/scan/scanPreferencesSlice';
import { uploadProgressSlice } from '@/features/scan/uploadProgressSlice';
import { usualLightSlice } from '@/features/scan/usualLight/usualLightSlice';
import { historyErasureSlice } from '@/features/settings/historyErasureSlice';
import { restoreShelfState, shelfSlice } from '@/features/shelf/shelfSlice';
import type { Services } from '@/services/context';
import { appearanceSlice } from '@/state/appearance';
import {
  connectivityChanged,
  deviceSlice,
  saveFinished,
  selectHasUnsavedChanges,
} from '@/state/device';
import { unsaveUndoListener } from '@/state/savedResources';
import { endRefusedSession, selectToken, sessionSlice } from '@/state/session';
import { AppStorage } from '@/state/storage/AppStorage';
import type { ResponseMigration } from '@/state/storage/responseMigration';
import type { SliceRestorers, SliceStates } from '@/state/storage/SliceStorage';
import type { AppDispatch, ThunkExtra } from '@/state/thunks';
import { toastSlice } from '@/state/toast';

const DEVICE_SLICES = [appearanceSlice, signInSlice, cameraSlice] as const;
const USER_SLICES = [
  captureQueueSlice,
  scanPreferencesSlice,
  shelfSlice,
  ownedStepsSlice,
  routineSlice,
  usualLightSlice,
  photoRecoverySlice,
  scanPhotosSlice,
  onboardingSlice,
  pregnancySlice,
  historyErasureSlice,
] as const;
const MEMORY_SLICES = [
  baseApi,
  deviceSlice,
  sessionSlice,
  toastSlice,
  transactionSyncSlice,
  upgradeSlice,
  uploadProgressSlice,
] as const;

const SLICE_RESTORERS: SliceRestorers = { [shelfSlice.name]: restoreShelfState };
const RESPONSE_MIGRATIONS: ResponseMigration[] = [
  ...PLAN_RESPONSE_MIGRATIONS,
  ...SCAN_RESPONSE_MIGRATIONS,
  ...productMigrations,
  entitlementMigration,
  profileMigration,
  progressMigration,
];

const reduceSlices = combineSlices(...DEVICE_SLICES, ...USER_SLICES, ...MEMORY_SLICES);
const statesReplaced = createAction<SliceStates>('storage/statesReplaced');

type RootState = ReturnType<typeof reduceSlices>;

function reduceRoot(state: RootState | undefined, action: UnknownAction): RootState {
  const nextState = reduceSlices(state, action);
  return statesReplaced.match(action) ? { ...nextState, ...action.payload } : nextState;
}

function getInitialStates(slices: typeof DEVICE_SLICES | typeof USER_SLICES): SliceStates {
  return Object.fromEntries(slices.map((slice) => [slice.name, slice.getInitialState()]));
}

export function createStore(services: Services) {
  const extra: ThunkExtra = {
    services,
    apiClient: createApiClient({
      apiUrl: services.apiUrl,
      getToken: () => selectToken(store.getState()),
      onResponse: () => dispatch(connectivityChanged(true)),
      onUnauthorized: (error) => void dispatch(endRefusedSession(error)),
      onQuotaExceeded: (error) => dispatch(quotaExceeded(error)),
    }),
    storage: new AppStorage({
      deviceStates: getInitialStates(DEVICE_SLICES),
      userStates: getInitialStates(USER_SLICES),
      restorers: SLICE_RESTORERS,
      responseStore: services.responseStore,
      responseMigrations: RESPONSE_MIGRATIONS,
      getStates: () => store.getState(),
      replaceStates: (states) => dispatch(statesReplaced(states)),
      onSaveFinished(isSaved) {
        // Every dispatch starts a save, so only a change is dispatched.
        if (isSaved === selectHasUnsavedChanges(store.getState())) dispatch(saveFinished(isSaved));
      },
    }),
  };

  const store = configureStore({
    reducer: reduceRoot,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: { ignoredPaths: [baseApi.reducerPath] },
        serializableCheck: { ignoredPaths: [baseApi.reducerPath] },
      })
        .prepend(unsaveUndoListener.middleware)
        .concat(baseApi.middleware),
  });
  const dispatch = store.dispatch as AppDispatch;

  store.subscribe(() => void extra.storage.saveChanges());
  return { ...store, dispatch };
}

export type AppStore = ReturnType<typeof createStore>;

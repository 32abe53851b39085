import { formatISO } from 'date-fns/formatISO';

import { TRANSFER_TIMEOUT_MS } from '@/api/client';
import { isApiError } from '@/api/errors';
import { addTagTypes, api, type UserDataExport } from '@/api/generated/api';
import { accountDeleted } from '@/features/auth/signInSlice';
import { ownedStepsSlice } from '@/features/planner/ownedStepsSlice';
import { selectPregnancyChoice } from '@/features/profile/pregnancy/pregnancySlice';
import { selectRoutineExport } from '@/features/routine/routineSlice';
import { discardAllCaptures } from '@/features/scan/queue/captureFiles';
import { selectLightRecords } from '@/features/scan/usualLight/usualLightSlice';
import { selectShelfExport } from '@/features/shelf/shelfSlice';
import { eraseDeviceData, selectUserId } from '@/state/session';
import type { AppThunk } from '@/state/thunks';

/** Shares the server's export, extended with the data that only this device holds. */
export function shareDataExport(): AppThunk<Promise<void>> {
  return async (_, getState, { apiClient, services }) => {
    // A query would put the export in the offline cache, and could return a stale one.
    const result = await apiClient.sendRequest({
      url: '/account/export',
      timeout: TRANSFER_TIMEOUT_MS,
    });
    if (result.error) throw result.error;
    const userData = {
      ...(result.data as UserDataExport),
      shelf: selectShelfExport(getState()),
      ownedPlanSteps: ownedStepsSlice.selectSlice(getState()),
      routine: selectRoutineExport(getState()),
      scanLight: selectLightRecords(getState()),
      pregnancyChoice: selectPregnancyChoice(getState()),
    };
    const fileName = `stipple-${formatISO(Date.now(), { representation: 'date' })}.json`;
    await services.fileSharer.shareJson(fileName, JSON.stringify(userData));
  };
}

/** Deletes this device's copies of the reports and plans that the server has deleted. */
export function eraseLocalHistory(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services, storage }) => {
    await storage.user?.responses.deleteResponses('/');
    services.fileSharer.deleteSharedFiles();
    // Drops the reports in memory, and stores the responses that are still in use again.
    dispatch(api.util.invalidateTags([...addTagTypes]));
  };
}

export function deleteHistory(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(api.endpoints.deleteHistory.initiate()).unwrap();
    await dispatch(eraseLocalHistory());
    await dispatch(discardAllCaptures());
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId) throw new Error('deleteAccount requires a signed-in user.');
    const { error } = await dispatch(api.endpoints.deleteAccount.initiate());
    // The retry of a request that timed out finds the account already deleted.
    if (error && !(isApiError(error) && error.code === 'account_deleted')) throw error;
    await dispatch(eraseDeviceData(userId));
    dispatch(accountDeleted());
  };
}

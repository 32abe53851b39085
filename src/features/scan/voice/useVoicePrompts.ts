import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { api, useGetProfileQuery } from '@/api/generated/api';
import { useIsOnline } from '@/state/device';
import { useAppDispatch, type AppThunk } from '@/state/thunks';

import {
  selectUnsyncedVoicePrompts,
  voicePromptsChanged,
  voicePromptsSynced,
} from '../scanPreferencesSlice';

/** `Profile.voicePrompts`. A change applies at once and survives a restart, offline too. */
export function useVoicePrompts() {
  const dispatch = useAppDispatch();
  const unsyncedValue = useSelector(selectUnsyncedVoicePrompts);
  const { data: profile } = useGetProfileQuery();
  return {
    isEnabled: unsyncedValue ?? profile?.voicePrompts ?? false,
    setIsEnabled: (isEnabled: boolean) => void dispatch(voicePromptsChanged(isEnabled)),
  };
}

function saveVoicePrompts(voicePrompts: boolean): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { error } = await dispatch(
      api.endpoints.updateProfile.initiate({ profileUpdate: { voicePrompts } }, { track: false }),
    );
    if (error) return;
    dispatch(
      api.util.updateQueryData('getProfile', undefined, (profile) => {
        profile.voicePrompts = voicePrompts;
      }),
    );
    dispatch(voicePromptsSynced(voicePrompts));
  };
}

/** Sends an unsynced choice to the server, and tries again when the network returns. */
export function useVoicePromptsSync(): void {
  const dispatch = useAppDispatch();
  const unsyncedValue = useSelector(selectUnsyncedVoicePrompts);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (unsyncedValue !== null && isOnline) void dispatch(saveVoicePrompts(unsyncedValue));
  }, [dispatch, unsyncedValue, isOnline]);
}

import {
  api,
  useUpdateProfileMutation,
  type ProfileUpdate,
  type UserProfile,
} from '@/api/generated/api';
import { useAppDispatch } from '@/state/thunks';

export type ProfileChanges = Partial<Pick<UserProfile, keyof ProfileUpdate>>;

export function useSaveProfile() {
  const dispatch = useAppDispatch();
  const [updateProfile, { isLoading, error }] = useUpdateProfileMutation();

  /** Applies `changes` optimistically. Reverts them and resolves to false if the request fails. */
  async function saveProfile(changes: ProfileChanges): Promise<boolean> {
    const patch = dispatch(
      api.util.updateQueryData('getProfile', undefined, (profile) => {
        Object.assign(profile, changes);
      }),
    );
    const result = await updateProfile({ profileUpdate: changes });
    if (result.error) patch.undo();
    return !result.error;
  }

  return { saveProfile, isSaving: isLoading, error };
}

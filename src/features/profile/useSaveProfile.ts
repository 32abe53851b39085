import {
  api,
  useUpdateProfileMutation,
  type ProfileLists,
  type ProfileUpdate,
  type UserProfile,
} from '@/api/generated/api';
import { useAppDispatch } from '@/state/thunks';

export type ProfileChanges = Partial<Pick<UserProfile, keyof ProfileUpdate & keyof UserProfile>>;

export function useSaveProfile() {
  const dispatch = useAppDispatch();
  const [updateProfile, { isLoading, error }] = useUpdateProfileMutation();

  function updateCachedProfile(changes: ProfileChanges) {
    return dispatch(
      api.util.updateQueryData('getProfile', undefined, (profile) => {
        Object.assign(profile, changes);
      }),
    );
  }

  async function sendUpdate(profileUpdate: ProfileUpdate): Promise<boolean> {
    const { data: profile } = await updateProfile({ profileUpdate });
    if (profile) updateCachedProfile(profile);
    return profile !== undefined;
  }

  /**
   * Applies `changes` optimistically. Reverts them and resolves to false if the request fails.
   * `baseLists` holds each changed list as the user first saw it, so that the server can merge.
   */
  async function saveProfile(changes: ProfileChanges, baseLists?: ProfileLists): Promise<boolean> {
    const patch = updateCachedProfile(changes);
    const isSaved = await sendUpdate({ ...changes, baseLists });
    if (!isSaved) patch.undo();
    return isSaved;
  }

  /** Adds `terms` to the stored avoid list, whatever it holds. Resolves to false on failure. */
  function addAvoidTerms(terms: readonly string[]): Promise<boolean> {
    return sendUpdate({ avoidIngredients: [...terms], baseLists: { avoidIngredients: [] } });
  }

  return { saveProfile, addAvoidTerms, isSaving: isLoading, error };
}

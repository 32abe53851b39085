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

  /** Resolves to the stored profile, or to undefined if the request fails. */
  async function sendUpdate(profileUpdate: ProfileUpdate): Promise<UserProfile | undefined> {
    const { data: profile } = await updateProfile({ profileUpdate });
    if (profile) updateCachedProfile(profile);
    return profile;
  }

  /**
   * Applies `changes` optimistically. Reverts them and resolves to false if the request fails.
   * `baseLists` holds each changed list as the user first saw it, so that the server can merge.
   */
  async function saveProfile(changes: ProfileChanges, baseLists?: ProfileLists): Promise<boolean> {
    const patch = updateCachedProfile(changes);
    const isSaved = Boolean(await sendUpdate({ ...changes, baseLists }));
    if (!isSaved) patch.undo();
    return isSaved;
  }

  /** Adds `terms` to the stored avoid list, whatever it holds. Resolves to false on failure. */
  async function addAvoidTerms(terms: readonly string[]): Promise<boolean> {
    const baseLists = { avoidIngredients: [] };
    return Boolean(await sendUpdate({ avoidIngredients: [...terms], baseLists }));
  }

  return { sendUpdate, saveProfile, addAvoidTerms, isSaving: isLoading, error };
}

import { useEffect, useState, type ComponentType, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetProfileQuery, type ProfileLists, type UserProfile } from '@/api/generated/api';
import { ErrorState, OfflineBanner } from '@/components/connected';
import {
  Button,
  DiscardGuard,
  ErrorBanner,
  LoadingState,
  navigateBack,
  Screen,
  StackHeader,
  Text,
} from '@/components/ui';
import { useSaveProfile, type ProfileChanges } from '@/features/profile/useSaveProfile';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

export interface ProfileFormProps {
  profile: UserProfile;
}

/** Mounts `form` once the profile has loaded. A later refetch does not change the form's copy. */
export function ProfileLoader({ form: Form }: { form: ComponentType<ProfileFormProps> }) {
  const { data: profile, error, refetch } = useGetProfileQuery();
  const [baseProfile, setBaseProfile] = useState(profile);
  if (profile && !baseProfile) setBaseProfile(profile);
  if (baseProfile) return <Form profile={baseProfile} />;
  return (
    <Screen header={<StackHeader />}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <LoadingState cardHeights={[240]} />
      )}
    </Screen>
  );
}

interface ProfileEditorProps extends PropsWithChildren {
  topic: 'goals' | 'budget' | 'avoid';
  hasChanges: boolean;
  /** The list that the form started from. */
  baseLists?: ProfileLists;
  /** Returns null if the input is invalid. */
  commitChanges: () => ProfileChanges | null;
}

export function ProfileEditor({
  topic,
  hasChanges,
  baseLists,
  commitChanges,
  children,
}: ProfileEditorProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { saveProfile, isSaving, error } = useSaveProfile();
  const [isSaved, setIsSaved] = useState(false);

  // Navigating in an effect lets DiscardGuard see `isSaved` first.
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  async function saveChanges() {
    // Unchanged values can be older than the server's, so they are not sent.
    if (hasChanges) {
      const changes = commitChanges();
      if (!changes || !(await saveProfile(changes, baseLists))) return;
    }
    setIsSaved(true);
    dispatch(showToast({ message: t('account.settings.saved') }));
  }

  return (
    <Screen
      header={<StackHeader title={t(`account.profile.${topic}.title`)} />}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t('common.save')} isLoading={isSaving} onPress={saveChanges} />
        </>
      }
    >
      <OfflineBanner message={t('account.settings.offline')} />
      <Text color="textSecondary" className="pb-1">
        {t(`account.profile.${topic}.explanation`)}
      </Text>
      {children}
      <DiscardGuard hasUnsavedInput={(hasChanges || isSaving) && !isSaved} />
    </Screen>
  );
}

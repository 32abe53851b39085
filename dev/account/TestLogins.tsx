import { randomUUID } from 'expo-crypto';

import { Banner, ListRow, RowGroup } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { startSession } from '@/state/session';
import { useAppDispatch } from '@/state/thunks';

import { createDevSession, type DevSessionRequest } from './devApi';

export function TestLogins() {
  const dispatch = useAppDispatch();
  const signIn = useAsyncAction(async (tier: DevSessionRequest['tier']) => {
    const hasHistory = tier !== 'free';
    const userName = hasHistory ? tier : `free-${randomUUID().slice(0, 6)}`;
    const session = await createDevSession({ email: `${userName}@example.com`, tier, hasHistory });
    await dispatch(startSession(session));
  });

  return (
    <>
      <RowGroup>
        <ListRow
          icon="leaf-outline"
          label="Free"
          description="A new account with no scans"
          onPress={() => signIn.runAction('free')}
        />
        <ListRow
          icon="star-outline"
          label="Pro"
          description="Weeks of scans, products and a plan"
          onPress={() => signIn.runAction('pro')}
        />
        <ListRow
          icon="diamond-outline"
          label="Max"
          description="The same history, and a full shelf"
          onPress={() => signIn.runAction('max')}
        />
      </RowGroup>
      {signIn.isPending && <Banner icon="hourglass-outline" message="Preparing the account…" />}
      {signIn.error !== undefined && (
        <Banner tone="danger" message="The dev server didn't sign you in. Check its terminal." />
      )}
    </>
  );
}

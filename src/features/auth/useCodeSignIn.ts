import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useAppDispatch } from '@/state/thunks';

import { isBirthYearRequired, signInWithCode } from './sessionThunks';

/** Every attempt with one code has the same key, so a lost response does not use the code up. */
export function useCodeSignIn(email: string) {
  const dispatch = useAppDispatch();
  const getIdempotencyKey = useIdempotencyKey();
  const signIn = useAsyncAction((code: string) =>
    dispatch(signInWithCode(email, code, getIdempotencyKey({ email, code }))),
  );
  return { ...signIn, needsBirthYear: isBirthYearRequired(signIn.error) };
}

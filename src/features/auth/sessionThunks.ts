import { t } from 'i18next';

import { isApiError } from '@/api/errors';
import { api, type IssuedSession, type PlatformClient } from '@/api/generated/api';
import { endSession, startSession } from '@/state/session';
import type { AppThunk } from '@/state/thunks';
import { showToast } from '@/state/toast';

import { ageGateReopened, emailSent, onboardingRequired, selectBirthYear } from './signInSlice';

function buildAgeDeclaration(birthYear: number | null) {
  return birthYear === null ? {} : { birthYear, hasTurned18: true };
}

export function isBirthYearRequired(error: unknown): boolean {
  return isApiError(error) && error.code === 'birth_year_required';
}

function acceptSession(session: IssuedSession): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (!session.isOnboarded) dispatch(onboardingRequired(session.userId));
    await dispatch(startSession(session));
  };
}

export function sendSignInEmail(email: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const request = { emailSignInRequest: { email } };
    await dispatch(api.endpoints.startEmailSignIn.initiate(request)).unwrap();
    dispatch(emailSent({ address: email, sentAt: Date.now() }));
  };
}

export function signInWithCode(
  email: string,
  code: string,
  idempotencyKey?: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const age = buildAgeDeclaration(selectBirthYear(getState()));
    const request = {
      emailVerification: { email, code, ...age },
      'Idempotency-Key': idempotencyKey,
    };
    const session = await dispatch(api.endpoints.verifyEmailSignIn.initiate(request)).unwrap();
    await dispatch(acceptSession(session));
  };
}

export function signInWithPlatform(client: PlatformClient): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const credential = await services.platformAuth.requestCredential(client);
    if (!credential) return;
    const age = buildAgeDeclaration(selectBirthYear(getState()));
    const request = { platformSignInRequest: { ...credential, ...age } };
    const result = await dispatch(api.endpoints.verifyPlatformSignIn.initiate(request));
    if (result.data) return dispatch(acceptSession(result.data));
    if (!isBirthYearRequired(result.error)) throw result.error;
    // Apple's credential works once, so the user repeats the sign-in after the age gate.
    dispatch(ageGateReopened());
    dispatch(showToast({ message: t('account.welcome.newAccount') }));
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _, { apiClient }) => {
    // Not awaited: signing out must also work while the server is unreachable.
    void apiClient.sendRequest({ url: '/auth/session', method: 'DELETE' });
    await dispatch(endSession());
  };
}

import { api, type IssuedSession, type PlatformClient } from '@/api/generated/api';
import { endSession, startSession } from '@/state/session';
import type { AppThunk } from '@/state/thunks';

import { emailSent, onboardingRequired, selectBirthYear } from './signInSlice';

function buildAgeDeclaration(birthYear: number | null) {
  if (birthYear === null) throw new Error('birthYear is null: the age gate has not been passed.');
  return { birthYear, hasTurned18: true };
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

export function signInWithCode(email: string, code: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const age = buildAgeDeclaration(selectBirthYear(getState()));
    const request = { emailVerification: { email, code, ...age } };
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
    const session = await dispatch(api.endpoints.verifyPlatformSignIn.initiate(request)).unwrap();
    await dispatch(acceptSession(session));
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _, { apiClient }) => {
    // Not awaited: signing out must also work while the server is unreachable.
    void apiClient.sendRequest({ url: '/auth/session', method: 'DELETE' });
    await dispatch(endSession());
  };
}

import { t } from 'i18next';

import { en } from './en';

function isKnownCode(code: unknown): code is keyof typeof en.errors {
  return typeof code === 'string' && Object.hasOwn(en.errors, code);
}

/** Returns the text for an `ApiError`, a job's `errorCode` or any other thrown value. */
export function getErrorMessage(error: unknown): string {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : error;
  return t(`errors.${isKnownCode(code) ? code : 'unknown'}`);
}

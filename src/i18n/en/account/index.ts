import { signIn, welcome } from './auth';
import { onboarding, profile } from './profile';
import { disclaimer, privacy, settings } from './settings';

export const account = {
  disclaimer,
  onboarding,
  privacy,
  profile,
  settings,
  signIn,
  welcome,
} as const;

export const accountErrors = {
  account_deleted: 'This account has been deleted.',
  avoid_list_full: 'Your avoid list is full. Remove some ingredients first.',
  email_refused: "We can't deliver mail to that address. Check it for typos.",
  invalid_code: "That code isn't right, or it has expired. Check it, or send a new one.",
  invalid_id_token: "We couldn't confirm that sign-in. Try again, or use your e-mail address.",
  mail_unavailable: "We can't send e-mail right now. Try again in a few minutes.",
  provider_unavailable: "That way of signing in isn't available now. Use your e-mail address.",
  too_many_attempts: 'Too many wrong codes. Open the link in the e-mail, or send a new code.',
  underage: 'You need to be 18 or older to use Stipple.',
} as const;

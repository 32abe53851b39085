export { redirectSystemPath } from '@/features/auth/redirectSystemPath';

export { AuthNavigator as default } from '@/features/auth/AuthNavigator';

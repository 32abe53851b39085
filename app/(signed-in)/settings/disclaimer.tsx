export { DisclaimerScreen as default } from '@/features/settings/NoticeScreens';

export { AvoidListScreen as default } from '@/features/settings/ProfileScreens';

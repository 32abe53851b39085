export { GoalsScreen as default } from '@/features/settings/ProfileScreens';

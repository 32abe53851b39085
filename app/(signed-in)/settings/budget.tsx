export { BudgetScreen as default } from '@/features/settings/ProfileScreens';

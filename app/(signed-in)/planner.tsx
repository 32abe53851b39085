export { PlannerScreen as default } from '@/features/planner/form/PlannerScreen';

export { RoutineScreen as default } from '@/features/planner/list/RoutineScreen';

export { PlanScreen as default } from '@/features/planner/result/PlanScreen';

export { CompareScreen as default } from '@/features/comparison/CompareScreen';

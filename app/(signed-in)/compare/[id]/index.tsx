export { ComparePickerScreen as default } from '@/features/comparison/ComparePickerScreen';

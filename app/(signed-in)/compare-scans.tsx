export { ScanComparisonScreen as default } from '@/features/report/ScanComparisonScreen';

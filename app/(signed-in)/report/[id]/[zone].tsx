export { ZoneDetailScreen as default } from '@/features/report/ZoneDetailScreen';

export { ProductReportScreen as default } from '@/features/products/ProductReportScreen';

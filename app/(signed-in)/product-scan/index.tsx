export { ProductScanScreen as default } from '@/features/products/input/ProductScanScreen';

export { ProductsScreen as default } from '@/features/products/history/ProductsScreen';

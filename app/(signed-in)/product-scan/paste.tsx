export { PasteScreen as default } from '@/features/products/input/PasteScreen';

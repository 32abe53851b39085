export { NameScreen as default } from '@/features/products/input/NameScreen';

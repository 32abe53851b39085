export { RenameScreen as default } from '@/features/products/editing/RenameScreen';

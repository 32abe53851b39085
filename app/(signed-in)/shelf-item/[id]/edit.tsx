export { EditItemScreen as default } from '@/features/shelf/form/EditItemScreen';

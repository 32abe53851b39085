export { NewItemScreen as default } from '@/features/shelf/form/NewItemScreen';

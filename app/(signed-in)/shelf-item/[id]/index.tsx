export { ItemScreen as default } from '@/features/shelf/item/ItemScreen';

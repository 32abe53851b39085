export { ShelfScreen as default } from '@/features/shelf/list/ShelfScreen';

export { CorrectionScreen as default } from '@/features/products/editing/CorrectionScreen';

export { BillingScreen as default } from '@/features/billing/screen/BillingScreen';

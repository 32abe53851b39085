export { EmailLinkScreen as default } from '@/features/auth/EmailLinkScreen';

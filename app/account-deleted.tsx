export { AccountDeletedScreen as default } from '@/components/auth/AccountDeletedScreen';

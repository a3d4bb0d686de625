export { CheckInboxScreen as default } from '@/components/auth/CheckInboxScreen';

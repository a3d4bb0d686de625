export { PendingScreen as default } from '@/components/pending/PendingScreen';

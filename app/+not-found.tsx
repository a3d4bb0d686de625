export { NotFoundScreen as default } from '@/components/auth/NotFoundScreen';

export { PageScreen as default } from '@/components/page/PageScreen';

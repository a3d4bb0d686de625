export { PageImageScreen as default } from '@/components/page/PageImageScreen';

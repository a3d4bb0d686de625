export { AddPageScreen as default } from '@/components/capture/AddPageScreen';

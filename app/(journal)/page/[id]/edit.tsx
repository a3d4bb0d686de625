export { EditTextScreen as default } from '@/components/page/EditTextScreen';

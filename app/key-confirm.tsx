export { KeyConfirmScreen as default } from '@/components/keys/KeyConfirmScreen';

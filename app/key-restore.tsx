export { KeyRestoreScreen as default } from '@/components/keys/KeyRestoreScreen';

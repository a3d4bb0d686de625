export { KeySetupScreen as default } from '@/components/keys/KeySetupScreen';

export { ConnectScreen as default } from '@/components/sources/ConnectScreen';

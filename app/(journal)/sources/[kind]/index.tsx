export { TabletScreen as default } from '@/components/sources/TabletScreen';

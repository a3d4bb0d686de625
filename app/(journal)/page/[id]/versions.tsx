export { VersionsScreen as default } from '@/components/page/VersionsScreen';

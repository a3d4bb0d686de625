export { DailyMirrorScreen as default } from '@/components/mirror/DailyMirrorScreen';

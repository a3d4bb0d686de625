export { HelpScreen as default } from '@/components/help/HelpScreen';

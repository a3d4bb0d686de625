export { ThemeScreen as default } from '@/components/reports/ThemeScreen';

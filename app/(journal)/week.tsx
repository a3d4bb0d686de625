export { WeekScreen as default } from '@/components/reports/WeekScreen';

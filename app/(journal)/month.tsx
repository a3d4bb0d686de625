export { MonthScreen as default } from '@/components/reports/MonthScreen';

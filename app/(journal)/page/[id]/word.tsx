export { CorrectWordScreen as default } from '@/components/page/CorrectWordScreen';

export { RestoringScreen as default } from '@/components/keys/RestoringScreen';

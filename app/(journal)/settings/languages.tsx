export { LanguagesScreen as default } from '@/components/settings/LanguagesScreen';

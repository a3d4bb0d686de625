export { LostPhraseScreen as default } from '@/components/keys/LostPhraseScreen';

export { RecoveryPhraseScreen as default } from '@/components/keys/RecoveryPhraseScreen';

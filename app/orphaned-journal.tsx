export { OrphanedJournalScreen as default } from '@/components/auth/OrphanedJournalScreen';

export { NotebooksScreen as default } from '@/components/sources/NotebooksScreen';

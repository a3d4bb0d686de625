import type { ReactNode } from 'react';
import { useJournalQuery } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { listQueuedPdfs } from '@/services/imports/pdfQueue';
import { ErrorNotice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { PendingPdfCard } from './PendingPdfCard';

/** The PDFs that wait to be split or have failed. Renders nothing when there are none. */
export function PendingPdfList(): ReactNode {
  const { data: pdfs, error } = useJournalQuery(['queuedPdfs'], listQueuedPdfs);
  if (!pdfs?.length) return <ErrorNotice error={error} />;
  return (
    <Section title={translate('capture.pendingPdf.title')}>
      {pdfs.map((pdf) => (
        <PendingPdfCard key={pdf.id} pdf={pdf} />
      ))}
    </Section>
  );
}

import type { ReactNode } from 'react';
import { useJournalQuery } from '@/hooks/useJournalQuery';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import { listChangedInkPages } from '@/services/sources/changedInk';
import { formatDateWithOptionalYear } from '@/utils/formatDate';
import { openPage } from '../page/openPage';
import { PageThumbnail } from '../page/PageThumbnail';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function ChangedInkList(): ReactNode {
  const today = useToday();
  const { data: pages = [] } = useJournalQuery(['changedInkPages'], listChangedInkPages);
  if (pages.length === 0) return null;
  return (
    <Section title={translate('sources.changedInk.listTitle')}>
      {pages.map((page) => (
        <ListRow
          key={page.id}
          leading={<PageThumbnail page={page} width={36} />}
          title={formatDateWithOptionalYear(page.entryDate, 'weekdayDayMonth', today)}
          subtitle={translate('sources.changedInk.listDetail')}
          onPress={() => openPage(page.id)}
        />
      ))}
    </Section>
  );
}

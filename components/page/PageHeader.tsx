import type { ReactNode } from 'react';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import type { PageDetails } from '@/services/pages/pageDetails';
import { Header } from '../ui/Header';
import { describePageDate } from './describePageDate';

export function PageHeader({ page }: { page: PageDetails }): ReactNode {
  const date = describePageDate(page, 'dayMonth', useToday());
  const { position } = page;
  const title = position
    ? translate('page.numberedTitle', { date, number: position.number })
    : date;
  return <Header title={title} />;
}

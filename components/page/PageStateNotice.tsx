import type { ReactNode } from 'react';
import type { PageSummary } from '@/services/pages/pageViews';
import { Notice } from '../ui/Notice';
import { PageStateActions } from './PageStateActions';
import { useStateDescription } from './useStateDescription';

export function PageStateNotice({ page }: { page: PageSummary }): ReactNode {
  const { hasActions, ...noticeProps } = useStateDescription(page);
  if (page.state === 'done') return null;
  return <Notice {...noticeProps}>{hasActions && <PageStateActions page={page} />}</Notice>;
}

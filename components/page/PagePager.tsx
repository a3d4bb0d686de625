import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { translate } from '@/locales';
import type { PageDetails } from '@/services/pages/pageDetails';
import { Pager } from '../calendar/Pager';
import { Text } from '../ui/Text';

function showPage(id: string): void {
  router.setParams({ id, quote: undefined });
}

/** Moves between the pages of a day that has several. */
export function PagePager({ page }: { page: PageDetails }): ReactNode {
  const { position } = page;
  if (!position || position.pageCount === 1) return null;
  const { number, pageCount, previousId, nextId } = position;
  return (
    <Pager
      previousLabel={translate('page.previousPage')}
      nextLabel={translate('page.nextPage')}
      onPrevious={previousId ? () => showPage(previousId) : undefined}
      onNext={nextId ? () => showPage(nextId) : undefined}
    >
      <Text variant="bodySmall" color="textSecondary" isCentered>
        {translate('page.position', { number, pageCount })}
      </Text>
    </Pager>
  );
}

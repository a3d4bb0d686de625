import { memo, type ReactNode } from 'react';
import { useToday } from '@/hooks/useToday';
import type { SearchMatch } from '@/services/search/searchPages';
import { findMatch } from '@/utils/textSearch';
import { describePageDate } from '../page/describePageDate';
import { openPage } from '../page/openPage';
import { TextExcerpt } from '../page/TextExcerpt';
import { ThumbnailRow } from '../page/ThumbnailRow';

const CONTEXT_LENGTHS = { prefixLength: 28, suffixLength: 44 };

interface Props {
  match: SearchMatch;
  query: string;
}

export const SearchMatchRow = memo(function SearchMatchRow({ match, query }: Props): ReactNode {
  const today = useToday();
  const span = findMatch(match.text, query);
  if (!span) return null;
  return (
    <ThumbnailRow
      page={match}
      title={describePageDate(match, 'weekdayDayMonth', today)}
      onPress={() => openPage(match.id, match.text.slice(span.start, span.end))}
    >
      <TextExcerpt
        variant="bodySmall"
        text={match.text}
        span={span}
        contextLengths={CONTEXT_LENGTHS}
      />
    </ThumbnailRow>
  );
});

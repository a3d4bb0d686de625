import type { ReactNode } from 'react';
import { translate } from '@/locales';
import type { MonthView } from '@/services/reflections/reportViews';
import type { Citation } from '@/services/reflections/schemas';
import { QuestionCard } from '../statements/QuestionCard';
import { StatementView } from '../statements/StatementView';
import { Text } from '../ui/Text';
import { describeCitationDate } from './citationText';
import { ProseNotice } from './ProseNotice';
import { ProseSection } from './ProseSection';

export function MonthProse({ view }: { view: MonthView }): ReactNode {
  const { growthNotes = [], perspectiveChecks = [] } = view.reflection ?? {};
  const getDateLabel = (citation: Citation): string =>
    describeCitationDate(view, citation, 'dayMonth');
  const getGrowthLabel = (citation: Citation, index: number): string =>
    translate(index === 0 ? 'reports.month.earlierQuote' : 'reports.month.laterQuote', {
      date: getDateLabel(citation),
    });

  return (
    <>
      <ProseSection
        title={translate('reports.month.growth')}
        state={view}
        hasProse={growthNotes.length > 0}
      >
        <ProseNotice state={view} />
        {growthNotes.map((note, index) => (
          <StatementView key={index} statement={note} getCitationLabel={getGrowthLabel} />
        ))}
        {growthNotes.length === 0 && view.status === 'current' && (
          <Text color="textSecondary">{translate('reports.month.noGrowth')}</Text>
        )}
      </ProseSection>
      {(perspectiveChecks.length > 0 || view.status === 'generating') && (
        <ProseSection
          title={translate('reports.month.perspectiveChecks')}
          state={view}
          hasProse={perspectiveChecks.length > 0}
        >
          {perspectiveChecks.map((check, index) => (
            <QuestionCard key={index} statement={check} getCitationLabel={getDateLabel} />
          ))}
        </ProseSection>
      )}
    </>
  );
}

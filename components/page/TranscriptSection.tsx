import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { translate } from '@/locales';
import { isReadable } from '@/services/crypto/envelope';
import type { Page } from '@/services/pages/pageViews';
import { getLanguageName } from '@/utils/languages';
import { findQuote } from '@/utils/textSearch';
import { ProsePlaceholder } from '../statements/ProsePlaceholder';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MarkedText } from './MarkedText';
import { QuoteScroller, type ScrollTarget } from './QuoteScroller';

interface Props {
  page: Page;
  quote: string;
  scrollTarget: ScrollTarget;
}

export function TranscriptSection({
  page: { id, state, transcript },
  quote,
  scrollTarget,
}: Props): ReactNode {
  const runIfEntitled = useEntitlementGuard();
  if (transcript === null && (state === 'uploading' || state === 'recognising'))
    return <TranscriptPlaceholder />;
  if (!isReadable(transcript) || transcript.text.trim() === '') return null;

  const { text, languages, lowConfidenceSpans, editedByUser } = transcript;
  const quoteSpan = findQuote(text, quote);

  function openWord(index: number): void {
    runIfEntitled(() => router.push({ pathname: '/page/[id]/word', params: { id, index } }));
  }

  return (
    <Section
      title={translate('page.transcript')}
      detail={languages.map(getLanguageName).join(' · ')}
    >
      <View>
        <MarkedText
          text={text}
          highlightedSpans={quoteSpan ? [quoteSpan] : []}
          uncertainSpans={lowConfidenceSpans}
          onUncertainSpanPress={openWord}
        />
        {quoteSpan && <QuoteScroller text={text} quoteStart={quoteSpan.start} {...scrollTarget} />}
      </View>
      {lowConfidenceSpans.length > 0 && (
        <Touchable onPress={() => openWord(0)}>
          <Text variant="caption" color="textTertiary">
            {translate('page.uncertainWords', { count: lowConfidenceSpans.length })}
          </Text>
        </Touchable>
      )}
      {editedByUser && lowConfidenceSpans.length === 0 && (
        <Text variant="caption" color="textTertiary">
          {translate('page.editedByUser')}
        </Text>
      )}
    </Section>
  );
}

function TranscriptPlaceholder(): ReactNode {
  return (
    <Section title={translate('page.transcript')}>
      <ProsePlaceholder />
    </Section>
  );
}

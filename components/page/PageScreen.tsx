import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { translate } from '@/locales';
import type { PageDetails } from '@/services/pages/pageDetails';
import { openDay } from '../mirror/openDay';
import { ChangedInkNotice } from '../sources/ChangedInkNotice';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { DateSuggestion } from './DateSuggestion';
import { PageFooter } from './PageFooter';
import { PageHeader } from './PageHeader';
import { PagePager } from './PagePager';
import { PagePreview } from './PagePreview';
import { PageRoute } from './PageRoute';
import { PageStateNotice } from './PageStateNotice';
import { TranscriptNotices } from './TranscriptNotices';
import { TranscriptSection } from './TranscriptSection';

export function PageScreen(): ReactNode {
  const { quote } = useLocalSearchParams();
  return (
    <PageRoute>
      {(page) => (
        <PageContent key={page.id} page={page} quote={typeof quote === 'string' ? quote : ''} />
      )}
    </PageRoute>
  );
}

function PageContent({ page, quote }: { page: PageDetails; quote: string }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  return (
    <Screen
      header={<PageHeader page={page} />}
      footer={<PageFooter page={page} />}
      scrollViewRef={scrollViewRef}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <View>
          <PagePreview page={page} />
          <PagePager page={page} />
        </View>
        <PageStateNotice page={page} />
        <ChangedInkNotice pageId={page.id} />
        <TranscriptNotices page={page} />
        <DateSuggestion page={page} />
        <TranscriptSection page={page} quote={quote} scrollTarget={{ scrollViewRef, contentRef }} />
      </View>
      {page.position && (
        <ListRow
          icon="sunny-outline"
          title={translate('page.openDay')}
          onPress={() => openDay(page.entryDate)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
});

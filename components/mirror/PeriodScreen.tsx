import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { FadeInView } from '../ui/FadeInView';
import { Header } from '../ui/Header';
import { QueryResult } from '../ui/QueryResult';
import { Screen } from '../ui/Screen';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

interface Props<View> {
  title: string;
  query: UseQueryResult<View>;
  children: (view: View) => ReactNode;
}

/** The frame, loading state and error state that the day, week, month and theme screens share. */
export function PeriodScreen<View>({ title, query, children }: Props<View>): ReactNode {
  return (
    <Screen header={<Header title={title} />}>
      <QueryResult
        query={query}
        placeholder={
          <Skeleton style={styles.placeholder}>
            <SkeletonBlock height={30} width="64%" />
            <SkeletonBlock height={15} width="32%" />
            <SkeletonBlock height={96} />
            <SkeletonBlock height={200} />
            <SkeletonBlock height={140} />
          </Skeleton>
        }
      >
        {(view) => <FadeInView style={styles.content}>{children(view)}</FadeInView>}
      </QueryResult>
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center' },
  content: { flexGrow: 1, gap: spacing.md },
});

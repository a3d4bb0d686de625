import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useSource } from '@/hooks/useSources';
import { TABLET_KINDS, type TabletKind } from '@/services/sources/sourceRecord';
import { ErrorNotice } from '../ui/Notice';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { TabletRow } from './TabletRow';

const ROW_HEIGHT = 72;

export function TabletList(): ReactNode {
  return (
    <View style={styles.list}>
      {TABLET_KINDS.map((kind) => (
        <TabletListItem key={kind} kind={kind} />
      ))}
    </View>
  );
}

function TabletListItem({ kind }: { kind: TabletKind }): ReactNode {
  const { data: source, error } = useSource(kind);
  if (source) return <TabletRow source={source} />;
  if (error) return <ErrorNotice error={error} />;
  return (
    <Skeleton>
      <SkeletonBlock height={ROW_HEIGHT} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});

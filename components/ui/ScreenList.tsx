import type { ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@/constants/theme';
import { Skeleton, SkeletonBlock } from './Skeleton';

/** In screen heights. Each mounted row decrypts an image, so the default of 21 is too many. */
const WINDOW_SIZE = 5;
const ROW_HEIGHT = 84;

/** A virtualised list that fills a `Screen` whose `isScrollable` is false. */
export function ScreenList<Item>({
  contentContainerStyle,
  ...listProps
}: FlatListProps<Item>): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <FlatList
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...listProps}
    />
  );
}

export function ListSkeleton({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonBlock key={index} height={ROW_HEIGHT} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: sizes.screenPadding, paddingTop: spacing.sm },
  skeleton: { gap: spacing.sm, marginBottom: spacing.sm },
});

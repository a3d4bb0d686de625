import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

/** Pulsing lines in the shape of a paragraph that is being generated. */
export function ProsePlaceholder(): ReactNode {
  return (
    <Skeleton style={styles.lines}>
      <SkeletonBlock height={12} />
      <SkeletonBlock height={12} width="92%" />
      <SkeletonBlock height={12} width="58%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 12, paddingVertical: 6 },
});

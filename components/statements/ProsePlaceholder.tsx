import type { ReactNode } from 'react';
import { Skeleton, SkeletonLines } from '../ui/Skeleton';

/** Pulsing lines in the shape of a paragraph that is being generated. */
export function ProsePlaceholder(): ReactNode {
  return (
    <Skeleton>
      <SkeletonLines />
    </Skeleton>
  );
}

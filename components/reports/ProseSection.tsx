import type { ReactNode } from 'react';
import type { ReflectionState } from '@/services/reflections/reflectionState';
import { describeFreshness } from '../mirror/mirrorText';
import { ProsePlaceholder } from '../statements/ProsePlaceholder';
import { Section } from '../ui/Section';

interface Props {
  title: string;
  state: ReflectionState;
  hasProse: boolean;
  children: ReactNode;
}

/** Marks stale prose in its title, and shows a placeholder while missing prose is generated. */
export function ProseSection({ title, state: { status }, hasProse, children }: Props): ReactNode {
  return (
    <Section title={title} detail={hasProse ? describeFreshness(status) : undefined}>
      {!hasProse && status === 'generating' && <ProsePlaceholder />}
      {children}
    </Section>
  );
}

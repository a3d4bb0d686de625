import type { ReactNode } from 'react';
import { translate } from '@/locales';
import { Section } from '../ui/Section';
import { TabletList } from './TabletList';

export function TabletSection(): ReactNode {
  return (
    <Section title={translate('sources.tablets')}>
      <TabletList />
    </Section>
  );
}

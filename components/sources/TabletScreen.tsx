import type { ReactNode } from 'react';
import { TabletOverview } from './TabletOverview';
import { TabletRoute } from './TabletRoute';

export function TabletScreen(): ReactNode {
  return <TabletRoute>{(source) => <TabletOverview source={source} />}</TabletRoute>;
}

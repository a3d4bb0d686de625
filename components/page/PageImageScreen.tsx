import type { ReactNode } from 'react';
import { translate } from '@/locales';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { PageHeader } from './PageHeader';
import { PageRoute } from './PageRoute';
import { PageViewer } from './PageViewer';

export function PageImageScreen(): ReactNode {
  const hint = (
    <Text variant="caption" color="textTertiary" isCentered>
      {translate('page.image.zoomHint')}
    </Text>
  );
  return (
    <PageRoute>
      {(page) => (
        <Screen header={<PageHeader page={page} />} footer={hint} isScrollable={false}>
          <PageViewer page={page} />
        </Screen>
      )}
    </PageRoute>
  );
}

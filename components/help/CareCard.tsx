import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { translate } from '@/locales';
import { ListRow } from '../ui/ListRow';

/** Shown above a mirror that has crisis indicators. */
export function CareCard(): ReactNode {
  return (
    <ListRow
      icon="heart-outline"
      title={translate('help.card.title')}
      subtitle={translate('help.card.message')}
      onPress={() => router.push('/help')}
    />
  );
}

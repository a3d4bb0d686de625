import type { ReactNode } from 'react';
import { useOpenAddPage } from '@/hooks/useOpenAddPage';
import { translate } from '@/locales';
import type { IsoDate } from '@/utils/dates';
import { Button } from '../ui/Button';

export function AddPageButton({ date }: { date?: IsoDate }): ReactNode {
  const openAddPage = useOpenAddPage(date);
  return <Button label={translate('home.addPage')} icon="camera-outline" onPress={openAddPage} />;
}

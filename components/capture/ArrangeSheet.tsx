import type { ReactNode } from 'react';
import { translate } from '@/locales';
import type { DraftBatch } from '@/services/imports/draftBatch';
import { rotateDrafts, type Draft } from '@/services/imports/drafts';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  batch: DraftBatch;
  selectedIndex: number;
  lastIndex: number;
  onMove: (fromIndex: number, toIndex: number) => void;
  onClose: () => void;
}

export function ArrangeSheet({
  batch,
  selectedIndex,
  lastIndex,
  onMove,
  onClose,
}: Props): ReactNode {
  const moves = [
    { name: 'first', icon: 'play-skip-back-outline', toIndex: 0, isOffered: selectedIndex > 1 },
    {
      name: 'earlier',
      icon: 'arrow-back-outline',
      toIndex: selectedIndex - 1,
      isOffered: selectedIndex > 0,
    },
    {
      name: 'later',
      icon: 'arrow-forward-outline',
      toIndex: selectedIndex + 1,
      isOffered: selectedIndex < lastIndex,
    },
    {
      name: 'last',
      icon: 'play-skip-forward-outline',
      toIndex: lastIndex,
      isOffered: selectedIndex < lastIndex - 1,
    },
  ] as const;

  function moveSelected(toIndex: number): void {
    onMove(selectedIndex, toIndex);
    onClose();
  }

  function updateDrafts(update: (drafts: Draft[]) => Draft[]): void {
    void batch.updateDrafts(update);
    onClose();
  }

  return (
    <Sheet isOpen title={translate('capture.arrange.title')} onClose={onClose}>
      <Text color="textSecondary">{translate('capture.arrange.hint')}</Text>
      {moves
        .filter(({ isOffered }) => isOffered)
        .map(({ name, icon, toIndex }) => (
          <ListRow
            key={name}
            icon={icon}
            title={translate(`capture.arrange.${name}`)}
            trailing={false}
            onPress={() => moveSelected(toIndex)}
          />
        ))}
      <ListRow
        icon="swap-horizontal-outline"
        title={translate('capture.arrange.reverse')}
        trailing={false}
        onPress={() => updateDrafts((drafts) => [...drafts].reverse())}
      />
      <ListRow
        icon="refresh-outline"
        title={translate('capture.arrange.rotateAll')}
        trailing={false}
        onPress={() => updateDrafts(rotateDrafts)}
      />
    </Sheet>
  );
}

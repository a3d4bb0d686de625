import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { translate } from '@/locales';
import type { Draft } from '@/services/imports/drafts';
import { IconButton } from '../ui/IconButton';
import { DraftStripItem, STRIP_ITEM_WIDTH, type StripDrag } from './DraftStripItem';
import { THUMBNAIL_SIZE } from './DraftThumbnail';

/** How many items stay visible before the selected one. */
const LEADING_ITEM_COUNT = 2;

interface Props {
  drafts: Draft[];
  selectedIndex: number;
  isBusy: boolean;
  onSelect: (index: number) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
  onAdd: () => void;
}

/** Only the thumbnails near the viewport are mounted, so a long batch decodes few images. */
export function DraftStrip({
  drafts,
  selectedIndex,
  isBusy,
  onSelect,
  onMove,
  onAdd,
}: Props): ReactNode {
  const listRef = useRef<FlatList<Draft>>(null);
  const drag = useSharedValue<StripDrag | null>(null);
  useEffect(() => {
    const offset = Math.max(0, selectedIndex - LEADING_ITEM_COUNT) * STRIP_ITEM_WIDTH;
    listRef.current?.scrollToOffset({ offset });
  }, [selectedIndex]);

  return (
    <View style={styles.strip}>
      <FlatList
        ref={listRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={drafts}
        windowSize={3}
        getItemLayout={(_data, index) => ({
          index,
          length: STRIP_ITEM_WIDTH,
          offset: index * STRIP_ITEM_WIDTH,
        })}
        renderItem={({ item, index }) => (
          <DraftStripItem
            draft={item}
            index={index}
            lastIndex={drafts.length - 1}
            isSelected={index === selectedIndex}
            drag={drag}
            onSelect={onSelect}
            onMove={onMove}
          />
        )}
        style={styles.list}
      />
      <IconButton
        icon="add"
        label={translate('capture.review.addMore')}
        isDisabled={isBusy}
        onPress={onAdd}
        style={styles.addButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  list: { flexGrow: 0 },
  addButton: {
    width: sizes.touchTarget,
    height: THUMBNAIL_SIZE.height,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textTertiary,
  },
});

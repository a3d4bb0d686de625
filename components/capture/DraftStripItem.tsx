import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors } from '@/constants/theme';
import { translate } from '@/locales';
import type { Draft } from '@/services/imports/drafts';
import { Touchable } from '../ui/Touchable';
import { DraftThumbnail, THUMBNAIL_SIZE } from './DraftThumbnail';

const LONG_PRESS_MS = 300;
const DRAGGED_OPACITY = 0.7;
export const STRIP_ITEM_WIDTH = THUMBNAIL_SIZE.width + 8;

export interface StripDrag {
  fromIndex: number;
  toIndex: number;
  translationX: number;
}

function getDragOffset(drag: StripDrag | null, index: number): number {
  'worklet';
  if (!drag) return 0;
  if (index === drag.fromIndex) return drag.translationX;
  if (index > drag.fromIndex && index <= drag.toIndex) return -STRIP_ITEM_WIDTH;
  if (index < drag.fromIndex && index >= drag.toIndex) return STRIP_ITEM_WIDTH;
  return 0;
}

interface Props {
  draft: Draft;
  index: number;
  lastIndex: number;
  isSelected: boolean;
  /** Shared by all items, so the others make room for the dragged one. */
  drag: SharedValue<StripDrag | null>;
  onSelect: (index: number) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function DraftStripItem({
  draft,
  index,
  lastIndex,
  isSelected,
  drag,
  onSelect,
  onMove,
}: Props): ReactNode {
  const dragGesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => scheduleOnRN(selectionAsync))
    .onUpdate(({ translationX }) => {
      const toIndex = clamp(index + Math.round(translationX / STRIP_ITEM_WIDTH), 0, lastIndex);
      drag.set({ fromIndex: index, toIndex, translationX });
    })
    .onEnd(() => {
      scheduleOnRN(onMove, index, drag.get()?.toIndex ?? index);
      drag.set(null);
    });

  const dragStyle = useAnimatedStyle(() => ({
    opacity: drag.get()?.fromIndex === index ? DRAGGED_OPACITY : 1,
    transform: [{ translateX: getDragOffset(drag.get(), index) }],
  }));

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={dragStyle}>
        <Touchable
          role="radio"
          aria-checked={isSelected}
          aria-label={translate('common.pageNumber', { number: index + 1 })}
          onPress={() => onSelect(index)}
          style={[styles.item, isSelected && styles.selected]}
        >
          <DraftThumbnail draft={draft} />
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  item: { padding: 2, borderWidth: 2, borderRadius: 10, borderColor: colors.transparent },
  selected: { borderColor: colors.accent },
});
